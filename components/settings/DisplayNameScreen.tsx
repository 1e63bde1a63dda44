import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {displayNameFormSchema, MAX_PERSON_NAME_LENGTH} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Text} from '../common/Text';
import type {ScreenProps} from '../routes';

export function DisplayNameScreen({
  route,
  navigation,
}: ScreenProps<'DisplayName' | 'FirstDisplayName'>) {
  const {t} = useTranslation();
  const {profile} = useAccount();
  const isOnboarding = route.name === 'FirstDisplayName';
  const form = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: {displayName: profile.getState().displayName ?? ''},
  });

  return (
    <FormScreen
      form={form}
      confirmsDiscard={!isOnboarding}
      submitLabel={t(isOnboarding ? 'common.continue' : 'common.save')}
      onSubmit={profile.updateUser}
      onSuccess={isOnboarding ? undefined : navigation.goBack}>
      <Text>{t('displayName.text')}</Text>
      <TextField
        name="displayName"
        label={t('displayName.label')}
        limits={{max: MAX_PERSON_NAME_LENGTH}}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormScreen>
  );
}
