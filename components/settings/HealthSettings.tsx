import {useMutation} from '@tanstack/react-query';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useServices} from '../../services/contexts/services-context';
import {useUser} from '../../services/hooks/profile';
import {useStore, useStoreField} from '../../services/hooks/store';
import {layout} from '../../stylesheets';
import {ListRow} from '../common/ListRow';
import {ErrorNotice, Notice} from '../common/Notice';
import {SwitchRow} from '../common/SwitchRow';

export function HealthSettings() {
  const {t} = useTranslation();
  const {healthStore} = useServices();
  const {healthSync, profile} = useAccount();
  const user = useUser();
  const mode = useStoreField(healthSync.settings, 'mode');
  const {permission, writtenCount, pendingCount, failedCount, earlierCount} =
    useStore(healthSync.status);
  const toggleMutation = useMutation({
    // Serializes toggles, so that two permission prompts never overlap.
    scope: {id: 'health-sync'},
    mutationFn: (isOn: boolean) =>
      isOn ? healthSync.enableSync() : healthSync.disableSync(),
    onSuccess() {
      // Only a record of the choice: this device's own setting controls the export.
      profile
        .updateUser({healthSync: healthSync.settings.getState().mode === 'on'})
        .catch(() => {});
    },
  });
  const isOn = mode === 'on';

  function describeStatus(): string {
    if (!isOn) {
      return t(
        user.healthSync && mode === 'off' && toggleMutation.isIdle
          ? 'health.offOnThisPhone'
          : 'health.off',
      );
    }
    return pendingCount > 0
      ? t('health.pending', {count: pendingCount})
      : t('health.written', {count: writtenCount});
  }

  if (permission === 'unavailable') {
    return (
      <ListRow
        icon={HeartPulse}
        title={t('health.title')}
        subtitle={t('health.unavailable')}
      />
    );
  }
  return (
    <View style={layout.stack}>
      <SwitchRow
        icon={HeartPulse}
        title={t('health.title')}
        subtitle={describeStatus()}
        isOn={isOn}
        onChange={toggleMutation.mutate}
      />
      <ErrorNotice error={toggleMutation.error} />
      {mode === 'denied' && permission !== 'granted' && (
        <Notice
          tone="warning"
          text={t('health.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: healthStore.openPermissionSettings,
          }}
        />
      )}
      {isOn && permission === 'undetermined' && (
        <Notice
          tone="warning"
          text={t('health.undetermined')}
          action={{
            label: t('health.allow'),
            onPress: () => toggleMutation.mutate(true),
          }}
        />
      )}
      {isOn && failedCount > 0 && (
        <Notice
          tone="warning"
          text={t('health.failed', {count: failedCount})}
        />
      )}
      {isOn && earlierCount > 0 && (
        <Notice
          text={t('health.earlier', {count: earlierCount})}
          action={{
            label: t('health.addEarlier'),
            onPress: healthSync.exportEarlierDips,
          }}
        />
      )}
    </View>
  );
}
