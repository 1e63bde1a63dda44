import {useContext} from 'react';
import {useController} from 'react-hook-form';
import {Field, type FieldProps} from './Field';
import {SubmitContext} from './FormScreen';
import {Input, type InputProps} from './Input';

type TextFieldProps = Pick<FieldProps, 'label' | 'hint' | 'limits'> &
  InputProps & {name: string};

export function TextField({
  name,
  label,
  hint,
  limits,
  ...inputProps
}: TextFieldProps) {
  const {field, fieldState} = useController({name});
  const submitForm = useContext(SubmitContext);
  return (
    <Field label={label} hint={hint} limits={limits} error={fieldState.error}>
      <Input
        aria-label={label}
        value={field.value}
        isInvalid={fieldState.invalid}
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
        {...inputProps}
      />
    </Field>
  );
}
