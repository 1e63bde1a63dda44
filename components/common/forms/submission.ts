import {useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';

/** Validates and submits `form`, one submission at a time. A rejection becomes `error`, and the values stay. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (output: Output) => Promise<unknown>,
) {
  const isSubmittingRef = useRef(false);
  const [error, setError] = useState<unknown>(null);

  async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setError(null);
    await form
      .handleSubmit(output => {
        Keyboard.dismiss();
        return onSubmit(output);
      })()
      .catch(setError);
    isSubmittingRef.current = false;
  }

  return {submitForm, error};
}
