import {z} from 'zod';
import {
  createIntegerSchema,
  createIntegerTextSchema,
  idSchema,
  type NumberRange,
} from './fields';
import {spotIdSchema} from './spot';
import {MINUTE_MS} from './time';

export const EMERGENCY_NUMBER = '112';
export const CHECK_IN_DURATION_RANGE_MINUTES: NumberRange = {min: 5, max: 120};
export const ALERT_GRACE_PERIOD_MS = 2 * MINUTE_MS;
export const MAX_ALERTS_PER_DAY = 5;

const EXTENSION_RANGE_MINUTES: NumberRange = {min: 1, max: 30};
const REMINDER_LEAD_MS = 5 * MINUTE_MS;
const SECOND_REMINDER_LEAD_MS = MINUTE_MS;

export const checkInRequestSchema = z.object({
  id: idSchema,
  buddyId: idSchema,
  spotId: spotIdSchema,
  durationMinutes: createIntegerSchema(CHECK_IN_DURATION_RANGE_MINUTES),
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkInFormSchema = z.object({
  durationMinutes: createIntegerTextSchema(CHECK_IN_DURATION_RANGE_MINUTES),
});

export const checkInExtensionSchema = z.object({
  minutes: createIntegerSchema(EXTENSION_RANGE_MINUTES),
});

export const checkInSchema = z.object({
  id: z.string(),
  userId: z.string(),
  buddyId: z.string(),
  /** Copied at Start, as is `buddyPhoneE164`, so that deleting the buddy stops no alert. */
  buddyName: z.string(),
  buddyPhoneE164: z.string(),
  spotId: z.string(),
  startedAt: z.string(),
  dueAt: z.string(),
  isExtended: z.boolean(),
  state: z.enum(['active', 'closed', 'alerted', 'cancelled']),
  alertSentAt: z.string().nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export function isCheckInOpen({state}: CheckIn): boolean {
  return state === 'active' || state === 'alerted';
}

export function getAlertTime(dueEpochMs: number): number {
  return dueEpochMs + ALERT_GRACE_PERIOD_MS;
}

/** A check-in whose reminder coincides with its start gets a second reminder. */
export function computeReminderTimes({
  startedAt,
  dueAt,
}: Pick<CheckIn, 'startedAt' | 'dueAt'>): number[] {
  const dueEpochMs = Date.parse(dueAt);
  const reminderEpochMs = dueEpochMs - REMINDER_LEAD_MS;
  return reminderEpochMs <= Date.parse(startedAt)
    ? [reminderEpochMs, dueEpochMs - SECOND_REMINDER_LEAD_MS]
    : [reminderEpochMs];
}
