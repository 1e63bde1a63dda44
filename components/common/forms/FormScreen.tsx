import {usePreventRemove} from '@react-navigation/native';
import {createContext, useRef, type PropsWithChildren} from 'react';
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
  Result,
> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  onSubmit(output: Output): Promise<Result>;
  /** Navigates onward. It is skipped when the user has left the screen during `onSubmit`. */
  onSuccess?(result: Result): void;
  /** Replaces the default description of a rejected `onSubmit`. */
  describeFailure?(error: unknown): string;
  confirmsDiscard?: boolean;
  isSubmitDisabled?: boolean;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  submitLabel,
  onSubmit,
  onSuccess,
  describeFailure,
  confirmsDiscard = true,
  isSubmitDisabled,
  children,
}: FormScreenProps<Values, Output, Result>) {
  const navigation = useStackNavigation();
  const getErrorText = useErrorText();
  const {dialog, requestDiscard} = useConfirmation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const isSavedRef = useRef(false);
  const {submitForm, error} = useSubmission(form, async output => {
    const result = await onSubmit(output);
    isSavedRef.current = true;
    if (navigation.isFocused()) {
      onSuccess?.(result);
    }
  });

  usePreventRemove(confirmsDiscard && isDirty, ({data}) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSavedRef.current) {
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
            <Notice
              tone="danger"
              text={(describeFailure ?? getErrorText)(error)}
            />
          ) : null}
          <Button
            label={submitLabel}
            size="large"
            isPending={isSubmitting}
            isDisabled={isSubmitDisabled}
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
