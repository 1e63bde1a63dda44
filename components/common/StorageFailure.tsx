import Database from 'lucide-react-native/icons/database';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function StorageFailure({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Database}
      title={t('storage.readFailedTitle')}
      text={t('storage.readFailedText')}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
