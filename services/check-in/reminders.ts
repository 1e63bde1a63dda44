import {z} from 'zod';
import {
  computeReminderTimes,
  formatTimeOfDay,
  type CheckIn,
} from '../../models';
import type {Translator} from '../../translation';
import type {NotificationPermission, Services} from '../interfaces';
import {createRetryingTask} from '../retrying-task';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';
import {createStore} from '../store';

/** A reminder that is due at the start has already passed by the time the server confirms. */
const MAX_REMINDER_LATENESS_MS = 30_000;

const scheduleSchema = z.object({
  /** Identifies the deadline and permission that `notificationIds` were scheduled for. */
  scheduleKey: z.string().nullable(),
  notificationIds: z.array(z.string()),
});

/** Each run makes the scheduled notifications match the result of `getActiveCheckIn`. */
export async function openReminders(
  {storage, notifier, clock}: Pick<Services, 'storage' | 'notifier' | 'clock'>,
  userId: string,
  t: Translator,
  getActiveCheckIn: () => CheckIn | null,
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
    const checkIn = getActiveCheckIn();
    const scheduleKey = checkIn && `${checkIn.dueAt} ${permission}`;
    const stored = schedule.getState();
    if (
      scheduleKey
        ? scheduleKey === stored.scheduleKey
        : stored.notificationIds.length === 0
    ) {
      return;
    }
    await Promise.all(stored.notificationIds.map(id => notifier.cancel(id)));
    await schedule.saveState({scheduleKey: null, notificationIds: []});
    if (!checkIn || permission === 'denied') {
      return;
    }
    const text = t('checkIn.reminder', {
      time: formatTimeOfDay(Date.parse(checkIn.dueAt)),
      name: checkIn.buddyName,
    });
    for (const epochMs of computeReminderTimes(checkIn)) {
      if (clock.getTime() - epochMs <= MAX_REMINDER_LATENESS_MS) {
        const id = await notifier.scheduleLocal(new Date(epochMs), text);
        await schedule.saveState({
          notificationIds: [...schedule.getState().notificationIds, id],
        });
      }
    }
    await schedule.saveState({scheduleKey});
  }

  return {...createRetryingTask(updateSchedule), status};
}
