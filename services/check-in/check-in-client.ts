import {v4 as generateUuid} from 'uuid';
import {
  ApiError,
  formatTimestamp,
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
import {createStore} from '../store';
import {openReminders} from './reminders';
import {IDLE_STATE, openCheckInDocument, type CheckInState} from './state';

const RETRY_INTERVAL_MS = 5000;
/** A Start that succeeded later than this would schedule an alert that the user no longer expects. */
const START_RETRY_PERIOD_MS = 2 * MINUTE_MS;

export interface CheckInInput {
  buddy: Buddy;
  spotId: string;
  durationMinutes: number;
}

interface CheckInDependencies extends Pick<
  Services,
  'storage' | 'notifier' | 'clock' | 'connectivity'
> {
  api: Api;
  t: Translator;
  getClockOffset(): number;
}

/** Other errors leave it unknown whether an earlier attempt started the check-in. */
function isStartRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !['internal_error', 'rate_limited', 'unauthorized'].includes(error.code)
  );
}

export async function openCheckInClient(
  dependencies: CheckInDependencies,
  userId: string,
) {
  const {storage, notifier, clock, connectivity, api, t, getClockOffset} =
    dependencies;
  const document = await openCheckInDocument(storage, userId);
  const {getState, subscribe} = document;
  const startRefusal = createStore<{error: ApiError | null}>({error: null});
  let isClosed = false;
  const reminders = await openReminders(dependencies, userId, t, () =>
    isClosed ? {...getState(), ...IDLE_STATE} : getState(),
  );
  const getServerTime = () => clock.getTime() + getState().clockOffsetMs;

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
          clockOffsetMs: getClockOffset(),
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
      Date.parse(checkIn.dueAt) <= getServerTime();
    if (pendingStart || isCheckOutQueued || isOverdue) {
      // The write repeats in case the one that queued the check-out failed.
      void document.writeState();
      void syncCheckIn();
    }
  }, RETRY_INTERVAL_MS);

  return {
    getState,
    subscribe,
    getServerTime,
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
      const startEpochMs = getServerTime();
      const pendingStart = {
        request: {
          id: generateUuid(),
          buddyId: buddy.id,
          spotId,
          durationMinutes,
        },
        buddyName: buddy.name,
        buddyPhoneE164: buddy.phoneE164,
        startedAt: formatTimestamp(startEpochMs),
        dueAt: formatTimestamp(startEpochMs + durationMinutes * MINUTE_MS),
        retryUntilEpochMs: clock.getTime() + START_RETRY_PERIOD_MS,
      };
      if (!(await saveState({pendingStart}))) {
        await saveState(IDLE_STATE);
        throw new Error(
          `The id of check-in ${pendingStart.request.id} could not be stored`,
        );
      }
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
