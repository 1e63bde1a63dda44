import {QueryClientProvider} from '@tanstack/react-query';
import {AccountContext} from '../services/contexts/account-context';
import {useSession} from '../services/contexts/session-context';
import {useAutomaticRefresh} from '../services/hooks/automatic-refresh';
import {useUser} from '../services/hooks/profile';
import {useStore} from '../services/hooks/store';
import {Screen} from './common/Screen';
import {StorageFailure} from './common/StorageFailure';
import {MainStack} from './MainStack';
import {ProfileSetupStack, SignInStack} from './onboarding';

function AccountNavigation() {
  const {displayName, homeSpotId} = useUser();
  useAutomaticRefresh();
  return displayName && homeSpotId ? <MainStack /> : <ProfileSetupStack />;
}

export function RootNavigation() {
  const session = useSession();
  const {status, account} = useStore(session);

  if (account) {
    return (
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>
          <AccountNavigation />
        </QueryClientProvider>
      </AccountContext>
    );
  }
  if (status === 'failed') {
    return (
      <Screen>
        <StorageFailure onRetry={session.restoreSession} />
      </Screen>
    );
  }
  return status === 'loading' ? null : (
    <SignInStack isSessionExpired={status === 'expired'} />
  );
}
