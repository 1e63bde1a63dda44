import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../services/contexts/account-context';
import {showToast} from '../common/Toast';

/** Tells the user, on whichever screen is open, that a revoked permission has turned health sync off. */
export function useHealthRevocationToast(): void {
  const {t} = useTranslation();
  const {settings} = useAccount().healthSync;
  useEffect(() => {
    let previousMode = settings.getState().mode;
    return settings.subscribe(() => {
      const {mode} = settings.getState();
      if (previousMode === 'on' && mode === 'denied') {
        showToast({text: t('health.denied'), isError: true});
      }
      previousMode = mode;
    });
  }, [settings, t]);
}
