import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';
import {
  ApiError,
  checkInRequestSchema,
  checkInSchema,
  hasErrorCode,
  isCheckInOpen,
  MINUTE_MS,
  type Buddy,
  type CheckIn,
} from '../../models';
import type {Translator} from '../../translation';
import type {Api} from '../api/endpoints';
import {NetworkError} from '../api/http-client';
import type {Services} from '../interfaces';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';
import {createStore} from '../store';
import {openReminders} from './reminders';

const RETRY_INTERVAL_MS = 5000;
/** A Start that succeeded later than this would arm an alert that the user no longer expects. */
const START_RETRY_PERIOD_MS = 2 * MINUTE_MS;

const stateSchema = z.object({
  /** A Start that the server has not confirmed. */
  pendingStart: checkInSchema
    .pick({buddyName: true, buddyPhoneE164: true})
    .extend({
      request: checkInRequestSchema,
      requestedEpochMs: z.number(),
      retryUntilEpochMs: z.number(),
    })
    .nullable(),
  /** The active or alerted check-in, as last confirmed. */
  checkIn: checkInSchema.nullable(),
  isCheckOutQueued: z.boolean(),
});
type CheckInState = z.infer<typeof stateSchema>;

export interface CheckInInput {
  buddy: Buddy;
  spotId: string;
  durationMinutes: number;
}

const IDLE_STATE: CheckInState = {
  pendingStart: null,
  checkIn: null,
  isCheckOutQueued: false,
};

/** Other errors leave it unknown whether an earlier attempt started the check-in. */
function isStartRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !['internal_error', 'rate_limited', 'unauthorized'].includes(error.code)
  );
}

export async function openCheckInClient(
  services: Pick<Services, 'storage' | 'notifier' | 'clock' | 'connectivity'>,
  userId: string,
  api: Api,
  t: Translator,
) {
  const {storage, notifier, clock, connectivity} = services;
  const document = await openDocument(
    storage,
    getAccountKey(userId, 'check-in'),
    {upgrades: [], parseData: stateSchema.parse},
    IDLE_STATE,
  );
  const {getState, subscribe} = document;
  const startRefusal = createStore<{error: ApiError | null}>({error: null});
  let isClosed = false;
  const reminders = await openReminders(services, userId, t, () => {
    // A queued check-out keeps its reminder, because the alert is still armed.
    const {checkIn} = getState();
    return checkIn?.state === 'active' && !isClosed ? checkIn : null;
  });

  function saveState(patch: Partial<CheckInState>): Promise<boolean> {
    const write = document.saveState(patch);
    void reminders.requestRun();
    return write;
  }

  async function sendPendingRequest({
    pendingStart,
    checkIn,
    isCheckOutQueued,
  }: CheckInState): Promise<CheckIn | null> {
    const id = checkIn?.id ?? pendingStart?.request.id;
    if (id && isCheckOutQueued) {
      // not_found: the Start never arrived, and the server cancels it if it does.
      return api
        .checkOut(id)
        .catch(error =>
          hasErrorCode(error, 'not_found') ? null : Promise.reject(error),
        );
    }
    return pendingStart && clock.getTime() <= pendingStart.retryUntilEpochMs
      ? api.startCheckIn(pendingStart.request)
      : api.getOpenCheckIn();
  }

  /** Calls may overlap, so that a hanging request delays no check-out. A response to an outdated state is dropped. */
  async function syncCheckIn(): Promise<void> {
    const state = getState();
    const isStarting = state.pendingStart !== null && !state.isCheckOutQueued;
    try {
      const checkIn = await sendPendingRequest(state);
      // An unconfirmed Start stays visible until the user retries or cancels it.
      if (getState() === state && (checkIn || !isStarting)) {
        await saveState({
          ...IDLE_STATE,
          checkIn: checkIn && isCheckInOpen(checkIn) ? checkIn : null,
        });
      }
    } catch (error) {
      if (getState() === state && isStarting && isStartRefusal(error)) {
        startRefusal.setState({error});
        await saveState(IDLE_STATE);
        // Restores the check-in of another device, where that caused the refusal.
        await syncCheckIn();
      }
    }
    await reminders.requestRun();
  }

  const retryTimer = setInterval(() => {
    const {pendingStart, checkIn, isCheckOutQueued} = getState();
    const isOverdue =
      checkIn?.state === 'active' &&
      Date.parse(checkIn.dueAt) <= clock.getTime();
    if (pendingStart || isCheckOutQueued || isOverdue) {
      void syncCheckIn();
    }
  }, RETRY_INTERVAL_MS);

  return {
    getState,
    subscribe,
    syncCheckIn,
    startRefusal,
    reminderStatus: reminders.status,

    /** Rejects when nothing was sent. The server's refusal, also of a later retry, goes to `startRefusal`. */
    async startCheckIn({
      buddy,
      spotId,
      durationMinutes,
    }: CheckInInput): Promise<void> {
      if (!connectivity.getState().isOnline) {
        throw new NetworkError(
          'A check-in cannot start while the device is offline',
        );
      }
      await notifier.requestPermission();
      if (getState().pendingStart || getState().checkIn) {
        return;
      }
      const requestedEpochMs = clock.getTime();
      const pendingStart = {
        request: {
          id: generateUuid(),
          buddyId: buddy.id,
          spotId,
          durationMinutes,
        },
        buddyName: buddy.name,
        buddyPhoneE164: buddy.phoneE164,
        requestedEpochMs,
        retryUntilEpochMs: requestedEpochMs + START_RETRY_PERIOD_MS,
      };
      await saveState({pendingStart});
      await syncCheckIn();
    },

    async retryStart(): Promise<void> {
      const {pendingStart} = getState();
      if (pendingStart) {
        await saveState({
          pendingStart: {
            ...pendingStart,
            retryUntilEpochMs: clock.getTime() + START_RETRY_PERIOD_MS,
          },
        });
        await syncCheckIn();
      }
    },

    async extendCheckIn(id: string, minutes: number): Promise<void> {
      try {
        const checkIn = await api.extendCheckIn(id, minutes);
        if (getState().checkIn?.id === id) {
          await saveState({checkIn});
        }
      } catch (error) {
        // The extension may have succeeded with its response lost.
        await syncCheckIn();
        if (!getState().checkIn?.isExtended) {
          throw error;
        }
      }
    },

    /** Queues the check-out, also of an unconfirmed Start, and makes the first attempt. */
    async checkOut(): Promise<void> {
      if (getState().pendingStart || getState().checkIn) {
        await saveState({isCheckOutQueued: true});
        await syncCheckIn();
      }
    },

    async closeClient(): Promise<void> {
      isClosed = true;
      clearInterval(retryTimer);
      await reminders.requestRun();
      await reminders.stopTask();
    },
  };
}
