import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetStore');
