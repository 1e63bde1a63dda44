import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ApiError,
  MAX_ALERTS_PER_DAY,
  MAX_BUDDIES,
  MAX_FOLLOWED_SPOTS,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
  type ApiErrorCode,
} from '../../models';
import {NetworkError} from '../../services/api/http-client';
import {useServices} from '../../services/contexts/services-context';

const LIMITS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, number>> = {
  alert_limit_reached: MAX_ALERTS_PER_DAY,
  buddy_limit_reached: MAX_BUDDIES,
  group_full: MAX_GROUP_MEMBERS,
  group_limit_reached: MAX_GROUPS_PER_USER,
  spot_limit_reached: MAX_FOLLOWED_SPOTS,
};

/** Returns the function that describes a failed action to the user. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  const {connectivity} = useServices();
  return useCallback(
    error => {
      if (error instanceof NetworkError) {
        return t(
          connectivity.getState().isOnline
            ? 'errors.unreachable'
            : 'errors.offline',
        );
      }
      const defaultValue = t('errors.unknown');
      return error instanceof ApiError
        ? t(`apiErrors.${error.code}`, {
            limit: LIMITS_BY_ERROR_CODE[error.code],
            defaultValue,
          })
        : defaultValue;
    },
    [connectivity, t],
  );
}
