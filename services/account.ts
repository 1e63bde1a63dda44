import {resolveLanguage, type SignInResponse} from '../models';
import {getTranslator} from '../translation';
import {trackClockOffset} from './api/clock-offset';
import {createApi} from './api/endpoints';
import {createHttpClient} from './api/http-client';
import {openCheckInClient} from './check-in/check-in-client';
import {openHealthSync} from './health/health-sync';
import type {Services} from './interfaces';
import {createLocalLog} from './log/local-log';
import {openLogSync} from './log/sync';
import {openPreferences} from './preferences';
import {openProfile} from './profile';
import {openQueryClient} from './query-cache';
import {getAccountKey} from './storage/keys';

/** Opens a signed-in account from local storage alone. The dips load later, so they do not delay the launch. */
export async function openAccount(
  services: Services,
  {token, user}: SignInResponse,
  onUnauthorized: () => void,
) {
  const {storage} = services;
  const {getClockOffset, ...transport} = trackClockOffset(
    services.transport,
    services.clock,
  );
  const language = resolveLanguage(services.languageTags);
  const abortController = new AbortController();
  const {signal} = abortController;
  const api = createApi(
    createHttpClient({transport, language, token, signal, onUnauthorized}),
  );

  const log = createLocalLog(services, user.id, () => {
    void logSync.requestRun();
  });
  const [profile, preferences, queryClient, logSync, healthSync] =
    await Promise.all([
      openProfile(storage, api, user),
      openPreferences(storage, user.id),
      openQueryClient(storage, user.id, signal),
      openLogSync(storage, user.id, api, log),
      openHealthSync(services, user.id, log.dips),
      log.readings.loadRows(),
    ]);
  // Opened last, because it starts a timer that a failure above would leak.
  const checkInClient = await openCheckInClient(
    {...services, api, t: getTranslator(language), getClockOffset},
    user.id,
  );
  log.dips.subscribe(() => {
    if (log.dips.getState().status === 'ready') {
      void healthSync.requestRun();
    }
  });

  const billing = services.createBilling(api);

  async function refreshTier(): Promise<void> {
    await profile.refreshUser();
    const {tier, paidUntil} = profile.getState();
    // After an expiry, Billing may have a renewal to report to the server.
    if (
      tier === 'free' &&
      paidUntil !== null &&
      (await billing.currentEntitlement())
    ) {
      await profile.refreshUser();
    }
  }

  return {
    userId: user.id,
    api,
    billing,
    profile,
    preferences,
    queryClient,
    log,
    logSync,
    healthSync,
    checkInClient,

    /** Runs at launch, on foreground and on reconnect. Each part reports its own failure. */
    async refreshData(): Promise<void> {
      await Promise.allSettled([
        checkInClient.syncCheckIn(),
        queryClient.invalidateQueries({}, {cancelRefetch: false}),
        refreshTier(),
        logSync.requestRun(),
        healthSync.requestRun(),
      ]);
    },

    /** Uses its own client, so that `stopTasks` does not abort the request. */
    revokeToken: () =>
      createApi(createHttpClient({transport, language, token})).revokeToken(),

    async stopTasks(): Promise<void> {
      abortController.abort();
      await Promise.all([
        logSync.stopTask(),
        healthSync.stopTask(),
        checkInClient.closeClient(),
      ]);
    },

    async clearCaches(): Promise<void> {
      await storage.removeMany([
        getAccountKey(user.id, 'user'),
        getAccountKey(user.id, 'query-cache'),
      ]);
      await logSync.removeSyncedRecords();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
