import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAccount} from '../contexts/account-context';
import {useIsOnline} from './connectivity';
import {useIsPaid} from './profile';

/** Refreshes the account at launch, on foreground, and when connectivity or tier changes. */
export function useAutomaticRefresh(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const isPaid = useIsPaid();

  useEffect(() => {
    void account.refreshData();
  }, [account, isOnline, isPaid]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      // Suspends interval refetches in the background.
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        void account.refreshData();
      }
    });
    return () => subscription.remove();
  }, [account]);
}
