import {useController} from 'react-hook-form';
import {useServices} from '../../../services/contexts/services-context';
import {Field} from './Field';

export function TimeField({name, label}: {name: string; label: string}) {
  const {DateField} = useServices();
  const {field, fieldState} = useController({name});
  return (
    <Field label={label} error={fieldState.error}>
      <DateField
        label={label}
        epochMs={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
