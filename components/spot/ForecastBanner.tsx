import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {FORECAST_REFRESH_INTERVAL_MS, type Forecast} from '../../models';
import {useIsOnline} from '../../services/hooks/connectivity';
import {useFormatter} from '../../services/hooks/formatter';
import {useErrorText} from '../common/error-text';
import {Notice} from '../common/Notice';

/** An older forecast shows its age even while a refresh is pending. */
const MAX_UNMARKED_AGE_MS = 2 * FORECAST_REFRESH_INTERVAL_MS;

export function ForecastBanner({
  query,
  nowEpochMs,
}: {
  query: UseQueryResult<Forecast>;
  nowEpochMs: number;
}) {
  const {t} = useTranslation();
  const {formatAge} = useFormatter();
  const getErrorText = useErrorText();
  const isOnline = useIsOnline();
  const {data: forecast, error, refetch} = query;

  if (!forecast) {
    return (
      error && (
        <Notice
          tone="warning"
          icon={CloudOff}
          text={getErrorText(error)}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )
    );
  }
  const ageMs = nowEpochMs - Date.parse(forecast.fetchedAt);
  const messageKey =
    (!isOnline && 'spot.bannerOffline') ||
    (error && 'spot.bannerUnreachable') ||
    (forecast.isStale && 'spot.bannerStale') ||
    (ageMs > MAX_UNMARKED_AGE_MS && 'spot.bannerOld');
  return (
    messageKey && (
      <Notice
        tone="warning"
        icon={CloudOff}
        text={t(messageKey, {age: formatAge(ageMs)})}
      />
    )
  );
}
