import {z} from 'zod';
import {computeReminderTimes, formatTimeOfDay, MINUTE_MS} from '../../models';
import type {Translator} from '../../translation';
import type {NotificationPermission, Services} from '../interfaces';
import {createRetryingTask} from '../retrying-task';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';
import {createStore} from '../store';
import type {CheckInState} from './state';

/** A reminder that is due at the start has already passed by the time the server confirms. */
const MAX_REMINDER_LATENESS_MS = 30_000;

const scheduleSchema = z.object({
  /** Identifies the deadline and permission that `notificationIds` were scheduled for. */
  scheduleKey: z.string().nullable(),
  notificationIds: z.array(z.string()),
});

/** Each run makes the scheduled notifications match the result of `getCheckInState`. */
export async function openReminders(
  {storage, notifier, clock}: Pick<Services, 'storage' | 'notifier' | 'clock'>,
  userId: string,
  t: Translator,
  getCheckInState: () => CheckInState,
) {
  const schedule = await openDocument(
    storage,
    getAccountKey(userId, 'reminders'),
    {upgrades: [], parseData: scheduleSchema.parse},
    {scheduleKey: null, notificationIds: []},
  );
  const status = createStore<{permission: NotificationPermission}>({
    permission: 'granted',
  });

  async function updateSchedule(): Promise<void> {
    const permission = await notifier.getPermission();
    status.setState({permission});
    const {checkIn, pendingStart, clockOffsetMs} = getCheckInState();
    // An unconfirmed Start and a queued check-out have reminders too, because the alert may be scheduled.
    const deadline = checkIn?.state === 'active' ? checkIn : pendingStart;
    const scheduleKey =
      deadline &&
      [
        checkIn?.id,
        deadline.dueAt,
        permission,
        Math.round(clockOffsetMs / MINUTE_MS),
      ].join();
    const storedSchedule = schedule.getState();
    if (
      scheduleKey
        ? scheduleKey === storedSchedule.scheduleKey
        : storedSchedule.notificationIds.length === 0
    ) {
      return;
    }
    await Promise.all(
      storedSchedule.notificationIds.map(id => notifier.cancel(id)),
    );
    await schedule.saveState({scheduleKey: null, notificationIds: []});
    if (!deadline || permission === 'denied') {
      return;
    }
    const text = t('checkIn.reminder', {
      time: formatTimeOfDay(Date.parse(deadline.dueAt)),
      name: deadline.buddyName,
    });
    const earliestEpochMs =
      clock.getTime() - (checkIn ? MAX_REMINDER_LATENESS_MS : 0);
    const deviceTimes = computeReminderTimes(deadline).map(
      epochMs => epochMs - clockOffsetMs,
    );
    for (const epochMs of deviceTimes.filter(time => time > earliestEpochMs)) {
      const id = await notifier.scheduleLocal(new Date(epochMs), text);
      await schedule.saveState({
        notificationIds: [...schedule.getState().notificationIds, id],
      });
    }
    await schedule.saveState({scheduleKey});
  }

  return {...createRetryingTask(updateSchedule), status};
}
