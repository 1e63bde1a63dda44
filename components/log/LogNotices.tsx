import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useStoreField} from '../../services/hooks/store';
import {layout} from '../../stylesheets';
import {Notice} from '../common/Notice';
import {ProgressBar} from '../common/ProgressBar';
import {Caption} from '../common/Text';

export function LogNotices({hasDips}: {hasDips: boolean}) {
  const {t} = useTranslation();
  const {log, logSync, preferences} = useAccount();
  const progress = useStoreField(logSync, 'progress');
  const unreadableKeys = [
    ...useStoreField(log.dips, 'unreadableKeys'),
    ...useStoreField(log.readings, 'unreadableKeys'),
  ];
  const dismissedKeys = useStoreField(preferences, 'dismissedShardKeys');
  const hasWarning = unreadableKeys.some(key => !dismissedKeys.includes(key));
  const isRestored = useStoreField(logSync, 'isRestored');
  // Without dips, the list's empty state reports the unfinished restore.
  const isIncomplete = hasDips && !isRestored && !progress;
  if (!progress && !hasWarning && !isIncomplete) {
    return null;
  }
  return (
    <View style={[layout.section, layout.stack]}>
      {hasWarning && (
        <Notice
          tone="warning"
          text={t('storage.unreadableShard')}
          action={{
            label: t('common.close'),
            onPress: () =>
              preferences.saveState({dismissedShardKeys: unreadableKeys}),
          }}
        />
      )}
      {isIncomplete && (
        <Notice icon={CloudDownload} text={t('log.notRestoredText')} />
      )}
      {progress && (
        <>
          <Caption>{t('log.restoring', progress)}</Caption>
          <ProgressBar
            label={t('log.restoring', progress)}
            fraction={progress.receivedCount / progress.totalCount}
          />
        </>
      )}
    </View>
  );
}
