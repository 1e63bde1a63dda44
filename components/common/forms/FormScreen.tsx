import {usePreventRemove} from '@react-navigation/native';
import {createContext, type PropsWithChildren} from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useStackNavigation} from '../../routes';
import {Button} from '../Button';
import {useConfirmation} from '../confirmation';
import {useErrorText} from '../error-text';
import {Notice} from '../Notice';
import {Screen} from '../Screen';
import {useSubmission} from './submission';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);

interface FormScreenProps<
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  onSubmit(output: Output): Promise<unknown>;
  /** Replaces the default description of a rejected `onSubmit`. */
  failureText?: string;
  confirmsDiscard?: boolean;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  failureText,
  confirmsDiscard = true,
  children,
}: FormScreenProps<Values, Output>) {
  const navigation = useStackNavigation();
  const getErrorText = useErrorText();
  const {dialog, requestDiscard} = useConfirmation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const {submitForm, error, isSubmittingRef} = useSubmission(form, onSubmit);

  usePreventRemove(confirmsDiscard && isDirty, ({data}) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSubmittingRef.current) {
      leaveScreen();
    } else {
      requestDiscard(leaveScreen);
    }
  });

  return (
    <Screen
      footer={
        <>
          {error ? (
            <Notice tone="danger" text={failureText ?? getErrorText(error)} />
          ) : null}
          <Button
            label={submitLabel}
            size="large"
            isPending={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <FormProvider {...form}>
        <SubmitContext value={submitForm}>{children}</SubmitContext>
      </FormProvider>
      {dialog}
    </Screen>
  );
}
