import {Mutex} from 'async-mutex';
import {
  resolveLanguage,
  type SignInResponse,
  type SignInVerification,
} from '../models';
import {openAccount, type Account} from './account';
import {createApi} from './api/endpoints';
import {createHttpClient, NetworkError} from './api/http-client';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from './credentials';
import type {Services} from './interfaces';
import {removeAccountKeys} from './storage/keys';
import {createStore} from './store';

interface SessionState {
  /** `failed`: local storage could not be read. `expired`: signed out by a 401. */
  status: 'loading' | 'failed' | 'signedOut' | 'expired' | 'signedIn';
  account: Account | null;
}

export function createSession(services: Services) {
  const {storage, transport} = services;
  const anonymousApi = createApi(
    createHttpClient({
      transport,
      language: resolveLanguage(services.languageTags),
    }),
  );
  const {getState, setState, subscribe} = createStore<SessionState>({
    status: 'loading',
    account: null,
  });
  /** A sign-in waits until the previous account's cleanup has finished. */
  const transitionMutex = new Mutex();
  /** After a deletion request without an answer, a 401 means that the deletion took effect. */
  let isDeletionUnconfirmed = false;

  function closeAccount(
    account: Account,
    reason: 'signedOut' | 'expired' | 'deleted',
  ): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      if (getState().account === account) {
        setState({
          status: reason === 'expired' ? 'expired' : 'signedOut',
          account: null,
        });
        await Promise.all([deleteCredentials(services), account.stopTasks()]);
        // What remains after a storage failure stays under this account's keys, where no other account reads it.
        await account.clearCaches().catch(() => {});
      }
      if (reason === 'deleted') {
        await removeAccountKeys(storage, account.userId);
      }
    });
  }

  async function activateAccount(credentials: SignInResponse): Promise<void> {
    isDeletionUnconfirmed = false;
    const account: Account = await openAccount(services, credentials, () => {
      void closeAccount(account, isDeletionUnconfirmed ? 'deleted' : 'expired');
    });
    setState({status: 'signedIn', account});
  }

  return {
    getState,
    subscribe,
    requestSignInCode: anonymousApi.requestSignInCode,

    restoreSession: () =>
      transitionMutex.runExclusive(async () => {
        if (getState().account) {
          return;
        }
        try {
          const credentials = await readCredentials(services);
          await (credentials
            ? activateAccount(credentials)
            : setState({status: 'signedOut'}));
        } catch {
          setState({status: 'failed'});
        }
      }),

    async signIn(verification: SignInVerification): Promise<void> {
      const credentials = await anonymousApi.verifySignInCode(verification);
      await transitionMutex.runExclusive(async () => {
        await writeCredentials(services, credentials);
        await activateAccount(credentials);
      });
    },

    /** Works offline: the device then discards its token without revoking it. */
    async signOut(account: Account): Promise<void> {
      await Promise.allSettled([
        account.revokeToken(),
        closeAccount(account, 'signedOut'),
      ]);
    },

    async deleteAccount(account: Account): Promise<void> {
      try {
        await account.api.deleteUser();
      } catch (error) {
        isDeletionUnconfirmed ||= error instanceof NetworkError;
        throw error;
      }
      await closeAccount(account, 'deleted');
    },
  };
}

export type Session = ReturnType<typeof createSession>;
