import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInVerificationSchema,
} from '../../models';
import {useSession} from '../../services/contexts/session-context';
import {Button} from '../common/Button';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Text} from '../common/Text';
import {showToast, useErrorToast} from '../common/Toast';
import type {ScreenProps} from '../routes';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {email} = route.params;
  const {t} = useTranslation();
  const session = useSession();
  const showErrorToast = useErrorToast();
  const [isResending, setIsResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInVerificationSchema),
    defaultValues: {email, code: ''},
  });

  async function resendCode() {
    setIsResending(true);
    await session
      .requestSignInCode(email)
      .then(() => showToast({text: t('signIn.codeResent')}), showErrorToast);
    setIsResending(false);
  }

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      submitLabel={t('signIn.title')}
      onSubmit={session.signIn}>
      <Text>
        {t('signIn.codeText', {email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES})}
      </Text>
      <TextField
        name="code"
        label={t('signIn.code')}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <Button
        label={t('signIn.resendCode')}
        variant="secondary"
        isPending={isResending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
