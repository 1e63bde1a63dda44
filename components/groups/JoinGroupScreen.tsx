import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {groupJoinSchema} from '../../models';
import {useJoinGroup} from '../../services/hooks/groups';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Notice} from '../common/Notice';
import type {ScreenProps} from '../routes';

export function JoinGroupScreen({navigation}: ScreenProps<'JoinGroup'>) {
  const {t} = useTranslation();
  const joinMutation = useJoinGroup();
  const form = useForm({
    resolver: zodResolver(groupJoinSchema),
    defaultValues: {code: ''},
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('groups.join')}
      onSubmit={({code}) => joinMutation.mutateAsync(code)}
      onSuccess={group => navigation.replace('Group', {groupId: group.id})}>
      <TextField
        name="code"
        label={t('groups.code')}
        hint={t('groups.codeHint')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
      />
      <Notice text={t('groups.privacy')} />
    </FormScreen>
  );
}
