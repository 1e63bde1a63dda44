import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAccount} from '../../services/contexts/account-context';
import {useStoreField} from '../../services/hooks/store';
import {layout} from '../../stylesheets';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {Spinner} from '../common/Spinner';
import {StorageFailure} from '../common/StorageFailure';
import {useDipSheet} from '../dip-sheet';

/** Says "No dips yet" only when both the storage and the server have been read. */
export function EmptyLog() {
  const {t} = useTranslation();
  const {log, logSync} = useAccount();
  const status = useStoreField(log.dips, 'status');
  const isRestored = useStoreField(logSync, 'isRestored');
  const openDipSheet = useDipSheet();

  if (status === 'failed') {
    return <StorageFailure onRetry={logSync.requestRun} />;
  }
  if (status === 'loading') {
    return (
      <View style={[layout.fill, layout.centered]}>
        <Spinner size="large" />
      </View>
    );
  }
  return (
    <EmptyState
      icon={isRestored ? WavesLadder : CloudDownload}
      title={t(isRestored ? 'log.emptyTitle' : 'log.notRestoredTitle')}
      text={t(isRestored ? 'log.emptyText' : 'log.notRestoredText')}>
      <Button
        size="large"
        label={t('dip.log')}
        onPress={() => openDipSheet({})}
      />
    </EmptyState>
  );
}
