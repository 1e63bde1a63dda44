/** Versioning and conflict resolution for the records that sync between devices. */
import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';
import {spotIdSchema} from './spot';
import {formatTimestamp} from './time';

export const syncedRecordSchema = z.object({
  id: idSchema,
  spotId: spotIdSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema> & {
  userId: string;
};

type RecordVersion = Pick<SyncedRecord, 'updatedAt' | 'deleted'>;

/** The later `updatedAt` wins. In a tie a tombstone wins, and otherwise `stored` does. */
export function supersedesRecord(
  candidate: RecordVersion,
  stored: RecordVersion,
): boolean {
  return candidate.updatedAt === stored.updatedAt
    ? candidate.deleted && !stored.deleted
    : candidate.updatedAt > stored.updatedAt;
}

/** Returns an `updatedAt` that supersedes `previous`, even when the device clock is behind it. */
export function computeNextUpdatedAt(
  previous: RecordVersion | undefined,
  nowEpochMs: number,
): string {
  return formatTimestamp(
    previous
      ? Math.max(nowEpochMs, Date.parse(previous.updatedAt) + 1)
      : nowEpochMs,
  );
}
