import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType} from 'react';
import type {Clock, Spot} from '../../models';
import type {Api} from '../api/endpoints';
import type {Transport} from '../api/http-client';
import type {ReadableStore} from '../store';
import type {Billing} from './billing';
import type {HealthStore} from './health-store';
import type {LocationProvider} from './location';
import type {Notifier} from './notifier';
import type {DateFieldProps, MapViewProps} from './platform-components';
import type {WidgetStore} from './widget-store';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getItem' | 'setMany' | 'removeMany'
>;

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Everything that the app receives from its entry point. */
export interface Services {
  transport: Transport;
  clock: Clock;
  spots: readonly Spot[];
  /** BCP 47 tags in the user's order of preference. */
  languageTags: readonly string[];
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: ReadableStore<{isOnline: boolean}>;
  healthStore: HealthStore;
  location: LocationProvider;
  notifier: Notifier;
  widgetStore: WidgetStore;
  createBilling(api: Api): Billing;
  triggerSuccessHaptic(): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  DateField: ComponentType<DateFieldProps>;
  /** Null in a build without a map key. */
  MapView: ComponentType<MapViewProps> | null;
}
