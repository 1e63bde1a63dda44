import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {signInRequestSchema} from '../../models';
import {useSession} from '../../services/contexts/session-context';
import {useStoreField} from '../../services/hooks/store';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Notice} from '../common/Notice';
import {Text} from '../common/Text';
import type {ScreenProps} from '../routes';

export function SignInEmailScreen({navigation}: ScreenProps<'SignInEmail'>) {
  const {t} = useTranslation();
  const session = useSession();
  const status = useStoreField(session, 'status');
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: {email: ''},
  });
  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      submitLabel={t('signIn.sendCode')}
      onSubmit={({email}) => session.requestSignInCode(email).then(() => email)}
      onSuccess={email => navigation.navigate('SignInCode', {email})}>
      {status === 'expired' ? (
        <Notice tone="warning" text={t('signIn.expired')} />
      ) : (
        <Text>{t('signIn.emailText')}</Text>
      )}
      <TextField
        name="email"
        label={t('signIn.email')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        inputMode="email"
      />
    </FormScreen>
  );
}
