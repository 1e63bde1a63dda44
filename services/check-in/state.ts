import {z} from 'zod';
import {checkInRequestSchema, checkInSchema} from '../../models';
import type {KeyValueStorage} from '../interfaces';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';

const stateSchema = z.object({
  /** A Start that the server has not confirmed, with the earliest times that it can have. */
  pendingStart: checkInSchema
    .pick({buddyName: true, buddyPhoneE164: true, startedAt: true, dueAt: true})
    .extend({request: checkInRequestSchema, retryUntilEpochMs: z.number()})
    .nullable(),
  /** The active or alerted check-in, as last confirmed. */
  checkIn: checkInSchema.nullable(),
  isCheckOutQueued: z.boolean(),
  /** Server time minus device time. Deadlines are in server time. */
  clockOffsetMs: z.number(),
});
export type CheckInState = z.infer<typeof stateSchema>;

export const IDLE_STATE = {
  pendingStart: null,
  checkIn: null,
  isCheckOutQueued: false,
};

export function openCheckInDocument(storage: KeyValueStorage, userId: string) {
  return openDocument(
    storage,
    getAccountKey(userId, 'check-in'),
    {upgrades: [], parseData: stateSchema.parse},
    {...IDLE_STATE, clockOffsetMs: 0},
  );
}
