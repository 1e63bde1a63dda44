import {
  supersedesRecord,
  type CollectionName,
  type SyncedRecord,
} from '../../models';
import type {KeyValueStorage} from '../interfaces';
import {getAccountKey} from '../storage/keys';
import {createShardedTable, type ShardedTable} from '../storage/sharded-table';

type SyncStatus = 'pending' | 'synced' | 'rejected';
export type LocalRecord<Item extends SyncedRecord = SyncedRecord> = Item & {
  syncStatus: SyncStatus;
};
export type RecordTable<Item extends SyncedRecord> = ShardedTable<
  LocalRecord<Item>
>;

/** Keeps `local` only when it is an unsynced version that supersedes `incoming`. */
export function mergeRecords<Row extends LocalRecord>(
  local: Row | undefined,
  incoming: Row,
): Row {
  return local &&
    local.syncStatus !== 'synced' &&
    supersedesRecord(local, incoming)
    ? local
    : incoming;
}

/** Checks structure only: a record that the server rejects must stay readable. */
function parseRecords<Item extends SyncedRecord>(
  data: unknown,
): LocalRecord<Item>[] {
  if (
    !Array.isArray(data) ||
    !data.every(
      row => typeof row?.id === 'string' && typeof row.updatedAt === 'string',
    )
  ) {
    throw new Error('Expected an array of records with id and updatedAt');
  }
  return data;
}

export function createRecordTable<Item extends SyncedRecord>(
  storage: KeyValueStorage,
  userId: string,
  collection: CollectionName,
): RecordTable<Item> {
  return createShardedTable({
    storage,
    keyPrefix: getAccountKey(userId, collection),
    format: {upgrades: [], parseData: parseRecords<Item>},
    mergeRows: mergeRecords,
  });
}
