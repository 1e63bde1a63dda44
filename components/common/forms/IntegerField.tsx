import {useController} from 'react-hook-form';
import {clampNumber, parseDecimal, type NumberRange} from '../../../models';
import {Field} from './Field';
import {NumberInput, Stepper} from './Stepper';

interface IntegerFieldProps {
  name: string;
  label: string;
  hint?: string;
  unit: string;
  range: NumberRange;
  step: number;
}

export function IntegerField({
  name,
  label,
  hint,
  unit,
  range,
  step,
}: IntegerFieldProps) {
  const {field, fieldState} = useController({name});

  function stepValue(direction: number) {
    const value = Math.round(parseDecimal(field.value) ?? 0);
    field.onChange(String(clampNumber(value + direction * step, range)));
  }

  return (
    <Field label={label} hint={hint} limits={range} error={fieldState.error}>
      <Stepper label={label} onStep={stepValue}>
        <NumberInput
          aria-label={label}
          unit={unit}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
        />
      </Stepper>
    </Field>
  );
}
