import type {LucideIcon} from 'lucide-react-native';
import {ListRow} from './ListRow';
import {SwitchIndicator} from './SwitchIndicator';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
