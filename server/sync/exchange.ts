import {z} from 'zod';
import {
  buildDipHistory,
  dipSchema,
  getDayIndex,
  readingSchema,
  summarizeHistory,
  supersedesRecord,
  SYNC_PAGE_SIZE,
  type CollectionName,
  type RejectedRecord,
  type SyncedRecord,
  type SyncRequest,
  type SyncResponse,
} from '../../models';
import type {Queryable} from '../database/pool';
import {
  countChanges,
  dipTable,
  listChanges,
  listDipTimings,
  readingTable,
  reserveSequences,
  updateDipSummary,
  type RecordTable,
} from './queries';

const rejectedIdSchema = z.object({id: z.string().max(100)});

async function pushRecords<Fields extends Omit<SyncedRecord, 'userId'>>(
  transaction: Queryable,
  userId: string,
  table: RecordTable<Fields & {userId: string}>,
  schema: z.ZodType<Fields>,
  inputs: unknown[],
) {
  const records: (Fields & {userId: string})[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  inputs.forEach((input, index) => {
    const result = schema.safeParse(input);
    if (result.success) {
      records.push({...result.data, userId});
    } else {
      const id = rejectedIdSchema.safeParse(input).data?.id ?? null;
      const reason = result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('; ');
      rejectedRecords.push({collection: table.name, index, id, reason});
    }
  });

  const ids = new Set(records.map(record => record.id));
  const storedRecords = await table.findRecords(transaction, userId, [...ids]);
  const storedById = new Map(storedRecords.map(record => [record.id, record]));
  const changedById: typeof storedById = new Map();
  for (const record of records) {
    const currentRecord =
      changedById.get(record.id) ?? storedById.get(record.id);
    if (!currentRecord || supersedesRecord(record, currentRecord)) {
      changedById.set(record.id, record);
    }
  }
  const hasChanges = changedById.size > 0;
  if (hasChanges) {
    const firstSequence = await reserveSequences(
      transaction,
      userId,
      changedById.size,
    );
    await table.upsertRecords(
      transaction,
      [...changedById.values()].map((record, index) => ({
        ...record,
        sequence: firstSequence + index,
      })),
    );
  }
  return {ids, rejectedRecords, hasChanges};
}

/** Adds the changes after `cursor` to `responseIds` until the page is full, and returns the new cursor. */
async function fillPage(
  transaction: Queryable,
  userId: string,
  cursor: number,
  responseIds: Record<CollectionName, Set<string>>,
): Promise<number> {
  let nextCursor = cursor;
  for (const {collection, id, sequence} of await listChanges(
    transaction,
    userId,
    cursor,
    SYNC_PAGE_SIZE,
  )) {
    const isPageFull =
      responseIds.dips.size + responseIds.readings.size >= SYNC_PAGE_SIZE;
    if (isPageFull && !responseIds[collection].has(id)) {
      break;
    }
    responseIds[collection].add(id);
    nextCursor = sequence;
  }
  return nextCursor;
}

/**
 * Stores the request's records, and returns the winning row for each with a page of other changes.
 * `transaction` must hold the user's lock: sequences then commit in order, and no pull skips one.
 */
export async function exchangeRecords(
  transaction: Queryable,
  userId: string,
  request: SyncRequest,
  nowEpochMs: number,
): Promise<SyncResponse> {
  const dipPush = await pushRecords(
    transaction,
    userId,
    dipTable,
    dipSchema,
    request.dips,
  );
  const readingPush = await pushRecords(
    transaction,
    userId,
    readingTable,
    readingSchema,
    request.readings,
  );
  if (dipPush.hasChanges) {
    const history = buildDipHistory(await listDipTimings(transaction, userId));
    await updateDipSummary(
      transaction,
      userId,
      summarizeHistory(history, getDayIndex(nowEpochMs)),
    );
  }

  const responseIds = {dips: dipPush.ids, readings: readingPush.ids};
  const cursor = await fillPage(
    transaction,
    userId,
    Number(request.cursor ?? 0),
    responseIds,
  );
  const remainingCount = await countChanges(transaction, userId, cursor);
  return {
    cursor: String(cursor),
    hasMore: remainingCount > 0,
    remainingCount,
    dips: await dipTable.findRecords(transaction, userId, [
      ...responseIds.dips,
    ]),
    readings: await readingTable.findRecords(transaction, userId, [
      ...responseIds.readings,
    ]),
    rejectedRecords: [
      ...dipPush.rejectedRecords,
      ...readingPush.rejectedRecords,
    ],
  };
}
