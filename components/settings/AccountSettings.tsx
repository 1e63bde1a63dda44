import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../services/contexts/account-context';
import {useSession} from '../../services/contexts/session-context';
import {useOpenCheckIn} from '../../services/hooks/check-in';
import {useUser} from '../../services/hooks/profile';
import {useStoreField} from '../../services/hooks/store';
import {useConfirmation} from '../common/confirmation';
import {ListHeading} from '../common/ListHeading';
import {ListRow} from '../common/ListRow';
import {useStackNavigation} from '../routes';

export function AccountSettings() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const account = useAccount();
  const {email} = useUser();
  const openCheckIn = useOpenCheckIn();
  const unsyncedCount = useStoreField(account.log.dips, 'rows').filter(
    dip =>
      dip.syncStatus === 'pending' ||
      (dip.syncStatus === 'rejected' && !dip.deleted),
  ).length;
  const {dialog, requestConfirmation} = useConfirmation();

  const confirmCheckOut = () =>
    requestConfirmation({
      title: t('settings.checkOutFirstTitle'),
      text: t('settings.checkOutFirstText'),
      confirmLabel: t('checkIn.open'),
      isDestructive: false,
      onConfirm: () => navigation.navigate('CheckIn'),
    });
  const confirmSignOut = () =>
    requestConfirmation({
      title: t('settings.signOutTitle'),
      text: t(
        unsyncedCount > 0
          ? 'settings.signOutUnsyncedText'
          : 'settings.signOutText',
      ),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => session.signOut(account),
    });
  const confirmDeletion = () =>
    requestConfirmation({
      title: t('settings.deleteTitle'),
      text: t('settings.deleteText'),
      confirmLabel: t('settings.deleteConfirm'),
      onConfirm: () => session.deleteAccount(account),
    });

  return (
    <>
      <ListHeading title={t('settings.account')} />
      <ListRow
        icon={unsyncedCount > 0 ? CloudOff : CloudCheck}
        title={email}
        subtitle={
          unsyncedCount > 0
            ? t('settings.unsynced', {count: unsyncedCount})
            : t('settings.synced')
        }
      />
      <ListRow
        icon={LogOut}
        title={t('settings.signOut')}
        trailing={null}
        onPress={openCheckIn ? confirmCheckOut : confirmSignOut}
      />
      <ListRow
        isDestructive
        icon={Trash}
        title={t('settings.delete')}
        trailing={null}
        // Only a check-out sends an alerted buddy the follow-up.
        onPress={
          openCheckIn?.checkIn?.state === 'alerted'
            ? confirmCheckOut
            : confirmDeletion
        }
      />
      {dialog}
    </>
  );
}
