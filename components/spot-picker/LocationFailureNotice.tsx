import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/contexts/services-context';
import type {LocationFailure} from '../../services/interfaces';
import {Notice} from '../common/Notice';

export function LocationFailureNotice({
  failure,
  onRetry,
}: {
  failure: LocationFailure;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const action =
    failure === 'denied'
      ? {label: t('common.openSettings'), onPress: openSystemSettings}
      : {label: t('common.retry'), onPress: onRetry};
  return (
    <Notice tone="warning" text={t(`location.${failure}`)} action={action} />
  );
}
