import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../services/contexts/account-context';
import {useErrorText} from '../common/error-text';
import {showToast} from '../common/Toast';

/** A retried Start can be refused after the user has left the check-in screen. */
export function useStartRefusalToast(): void {
  const {t} = useTranslation();
  const {startRefusal} = useAccount().checkInClient;
  const getErrorText = useErrorText();
  useEffect(
    () =>
      startRefusal.subscribe(() => {
        const reason = getErrorText(startRefusal.getState().error);
        showToast({text: t('checkIn.refused', {reason}), isError: true});
      }),
    [startRefusal, getErrorText, t],
  );
}
