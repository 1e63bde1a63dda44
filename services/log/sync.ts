import {z} from 'zod';
import type {CollectionName, SyncedRecord, SyncResponse} from '../../models';
import type {Api} from '../api/endpoints';
import type {KeyValueStorage} from '../interfaces';
import {createRetryingTask} from '../retrying-task';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';
import {createStore} from '../store';
import type {LocalLog} from './local-log';
import {
  mergeRecords,
  type LocalRecord,
  type RecordTable,
} from './local-records';

/** Below the protocol's limit: requests are not compressed, and must finish on a weak connection. */
const MAX_PUSHED_RECORDS = 200;

const cursorSchema = z.object({
  cursor: z.string().nullable(),
  /** The shards that were unreadable throughout the pull that reached `cursor`. */
  unreadableKeys: z.array(z.string()),
  /** True once a pull has reached the end. Until then the local log may be incomplete. */
  isRestored: z.boolean(),
});
const INITIAL_CURSOR = {cursor: null, unreadableKeys: [], isRestored: false};

export interface SyncState {
  isRestored: boolean;
  /** Set between the pages of a pull. */
  progress: {receivedCount: number; totalCount: number} | null;
}

function listPendingRecords<Item extends SyncedRecord>(
  table: RecordTable<Item>,
  maxCount: number,
) {
  return table
    .getState()
    .rows.filter(row => row.syncStatus === 'pending')
    .slice(0, maxCount);
}

function removeSyncStatus(record: LocalRecord) {
  return {...record, syncStatus: undefined};
}

function applyResponse<Item extends SyncedRecord>(
  table: RecordTable<Item>,
  collection: CollectionName,
  pushedRows: LocalRecord<Item>[],
  serverRecords: Item[],
  {rejectedRecords}: SyncResponse,
): Promise<void> {
  return table.upsertRows(() => [
    ...rejectedRecords.flatMap(rejection => {
      const row =
        rejection.collection === collection
          ? pushedRows[rejection.index]
          : undefined;
      // A row that was edited during the request is a new version, and stays pending.
      return row && table.getRow(row.id) === row
        ? [{...row, syncStatus: 'rejected' as const}]
        : [];
    }),
    ...serverRecords
      .map(record =>
        mergeRecords<LocalRecord<Item>>(table.getRow(record.id), {
          ...record,
          syncStatus: 'synced',
        }),
      )
      .filter(row => row !== table.getRow(row.id)),
  ]);
}

export async function openLogSync(
  storage: KeyValueStorage,
  userId: string,
  api: Pick<Api, 'syncRecords'>,
  {dips, readings}: LocalLog,
) {
  const cursorDocument = await openDocument(
    storage,
    getAccountKey(userId, 'sync-cursor'),
    {upgrades: [], parseData: cursorSchema.parse},
    INITIAL_CURSOR,
  );
  const {getState, setState, subscribe} = createStore<SyncState>({
    isRestored: cursorDocument.getState().isRestored,
    progress: null,
  });

  /** Restarts the pull when a shard has become unreadable, which restores that shard's synced records. */
  async function loadTables(): Promise<void> {
    await readings.loadRows();
    await dips.loadRows();
    const unreadableKeys = [
      ...dips.getState().unreadableKeys,
      ...readings.getState().unreadableKeys,
    ];
    const knownKeys = cursorDocument.getState().unreadableKeys;
    if (unreadableKeys.join() !== knownKeys.join()) {
      await cursorDocument.saveState({cursor: null, unreadableKeys});
    }
  }

  async function exchangePage() {
    const pushedDips = listPendingRecords(dips, MAX_PUSHED_RECORDS);
    const pushedReadings = listPendingRecords(
      readings,
      MAX_PUSHED_RECORDS - pushedDips.length,
    );
    const response = await api.syncRecords({
      cursor: cursorDocument.getState().cursor,
      dips: pushedDips.map(removeSyncStatus),
      readings: pushedReadings.map(removeSyncStatus),
    });
    await applyResponse(dips, 'dips', pushedDips, response.dips, response);
    await applyResponse(
      readings,
      'readings',
      pushedReadings,
      response.readings,
      response,
    );
    // The cursor is stored last, so an interruption repeats the page instead of skipping it.
    const isRestored = getState().isRestored || !response.hasMore;
    await cursorDocument.saveState({cursor: response.cursor, isRestored});
    return {
      response,
      isRestored,
      isPushFull:
        pushedDips.length + pushedReadings.length === MAX_PUSHED_RECORDS,
    };
  }

  async function exchangeAllPages(): Promise<void> {
    await loadTables();
    let receivedCount = 0;
    let hasMorePages = true;
    while (hasMorePages) {
      const {response, isRestored, isPushFull} = await exchangePage();
      receivedCount += response.dips.length + response.readings.length;
      const progress = response.hasMore
        ? {receivedCount, totalCount: receivedCount + response.remainingCount}
        : null;
      setState({isRestored, progress});
      hasMorePages = response.hasMore || isPushFull;
    }
  }

  const task = createRetryingTask(() =>
    exchangeAllPages().catch(error => {
      setState({progress: null});
      throw error;
    }),
  );

  return {
    ...task,
    getState,
    subscribe,
    /** Removes what the server can restore, and keeps unsynced records. Call `stopTask` first. */
    async removeSyncedRecords(): Promise<void> {
      // With a retained cursor, removed records would never be pulled again.
      if (await cursorDocument.saveState(INITIAL_CURSOR)) {
        await dips.removeRows(row => row.syncStatus === 'synced');
        await readings.removeRows(row => row.syncStatus === 'synced');
      }
    },
  };
}
