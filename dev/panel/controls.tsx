import {useStoreField} from '../../services/hooks/store';
import type {DeviceState} from '../fakes/device-state';
import {device} from '../preview/browser-device';
import {simulateForeground} from './phone-frame';

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<Value, string>;
  onChange(value: NoInfer<Value>): void;
}

export function Select<Value extends string>({
  label,
  value,
  labelsByValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(
          ([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ),
        )}
      </select>
    </label>
  );
}

interface DeviceSelectProps<Field extends keyof DeviceState> {
  label: string;
  field: Field;
  labelsByValue: Record<DeviceState[Field] & string, string>;
  onChanged?(): void;
}

export function DeviceSelect<Field extends keyof DeviceState>({
  field,
  onChanged = simulateForeground,
  ...props
}: DeviceSelectProps<Field>) {
  function changeField(value: string) {
    device.setState({[field]: value});
    onChanged();
  }

  return (
    <Select<string>
      {...props}
      value={String(useStoreField(device, field))}
      onChange={changeField}
    />
  );
}

export function RecordList({title, lines}: {title: string; lines: string[]}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {lines.length === 0 ? (
        <p>None</p>
      ) : (
        <ul tabIndex={0}>
          {lines.map((line, index) => (
            <li key={index}>{line}</li>
          ))}
        </ul>
      )}
    </section>
  );
}
