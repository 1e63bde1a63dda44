import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {groupInputSchema, MAX_GROUP_NAME_LENGTH} from '../../models';
import {useSaveGroup} from '../../services/hooks/groups';
import {FormScreen} from '../common/forms/FormScreen';
import {TextField} from '../common/forms/TextField';
import {Notice} from '../common/Notice';
import type {ScreenProps} from '../routes';

export function GroupFormScreen({
  route: {params},
  navigation,
}: ScreenProps<'GroupForm'>) {
  const {t} = useTranslation();
  const saveMutation = useSaveGroup(params?.groupId);
  const form = useForm({
    resolver: zodResolver(groupInputSchema),
    defaultValues: {name: params?.name ?? ''},
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t(params ? 'common.save' : 'groups.create')}
      onSubmit={({name}) => saveMutation.mutateAsync(name)}
      // After creation no Group screen is on the stack, and popTo replaces this screen with one.
      onSuccess={group => navigation.popTo('Group', {groupId: group.id})}>
      <TextField
        name="name"
        label={t('groups.name')}
        limits={{max: MAX_GROUP_NAME_LENGTH}}
        autoFocus
      />
      {!params && <Notice text={t('groups.privacy')} />}
    </FormScreen>
  );
}
