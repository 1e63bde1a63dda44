import {z} from 'zod';
import type {Dip} from './dip';
import type {UserReading} from './reading';

/** The maximum number of dips and readings together, in a request and in a response. */
export const SYNC_PAGE_SIZE = 500;

/** The server validates each record separately, so that an invalid one blocks no other. */
export const syncRequestSchema = z
  .object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/)
      .nullable(),
    dips: z.array(z.unknown()).default([]),
    readings: z.array(z.unknown()).default([]),
  })
  .refine(
    ({dips, readings}) => dips.length + readings.length <= SYNC_PAGE_SIZE,
    `dips and readings together exceed the limit of ${SYNC_PAGE_SIZE} records`,
  );
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export type CollectionName = 'dips' | 'readings';

export interface RejectedRecord {
  collection: CollectionName;
  /** The record's index in the request array. */
  index: number;
  id: string | null;
  reason: string;
}

export interface SyncResponse {
  cursor: string;
  hasMore: boolean;
  /** The number of records after `cursor`, for progress display. */
  remainingCount: number;
  dips: Dip[];
  readings: UserReading[];
  rejectedRecords: RejectedRecord[];
}
