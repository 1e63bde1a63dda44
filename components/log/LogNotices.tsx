import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useStoreField} from '../../services/hooks/store';
import {layout} from '../../stylesheets';
import {Notice} from '../common/Notice';
import {ProgressBar} from '../common/ProgressBar';
import {Caption} from '../common/Text';

export function LogNotices() {
  const {t} = useTranslation();
  const {log, logSync} = useAccount();
  const progress = useStoreField(logSync, 'progress');
  const unreadableCount =
    useStoreField(log.dips, 'unreadableKeys').length +
    useStoreField(log.readings, 'unreadableKeys').length;
  if (!progress && unreadableCount === 0) {
    return null;
  }
  return (
    <View style={[layout.section, layout.stack]}>
      {unreadableCount > 0 && (
        <Notice tone="warning" text={t('storage.unreadableShard')} />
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
