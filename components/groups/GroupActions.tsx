import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Group} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useDeleteGroup, useLeaveGroup} from '../../services/hooks/groups';
import {layout} from '../../stylesheets';
import {useConfirmation} from '../common/confirmation';
import {ListRow} from '../common/ListRow';
import {useStackNavigation} from '../routes';

export function GroupActions({group: {id, name, ownerId}}: {group: Group}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOwner = useAccount().userId === ownerId;
  const leaveMutation = useLeaveGroup();
  const deleteMutation = useDeleteGroup();
  const {dialog, requestConfirmation} = useConfirmation();

  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  const confirmLeaving = () =>
    requestConfirmation({
      title: t('groups.leaveTitle', {name}),
      text: t(isOwner ? 'groups.leaveOwnerText' : 'groups.leaveText'),
      confirmLabel: t('groups.leave'),
      onConfirm: () => leaveMutation.mutateAsync(id).then(closeScreen),
    });
  const confirmDeletion = () =>
    requestConfirmation({
      title: t('groups.deleteTitle', {name}),
      text: t('groups.deleteText'),
      confirmLabel: t('groups.delete'),
      onConfirm: () => deleteMutation.mutateAsync(id).then(closeScreen),
    });

  return (
    <View style={layout.section}>
      <View>
        {isOwner && (
          <ListRow
            icon={Pencil}
            title={t('groups.rename')}
            onPress={() =>
              navigation.navigate('GroupForm', {groupId: id, name})
            }
          />
        )}
        <ListRow
          icon={LogOut}
          title={t('groups.leave')}
          trailing={null}
          onPress={confirmLeaving}
        />
        {isOwner && (
          <ListRow
            isDestructive
            icon={Trash}
            title={t('groups.delete')}
            trailing={null}
            onPress={confirmDeletion}
          />
        )}
      </View>
      {dialog}
    </View>
  );
}
