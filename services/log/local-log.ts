import {
  computeNextUpdatedAt,
  getWorkoutKey,
  type Dip,
  type SyncedRecord,
  type UserReading,
} from '../../models';
import type {Services} from '../interfaces';
import {
  createRecordTable,
  type LocalRecord,
  type RecordTable,
} from './local-records';

export type DipInput = Omit<
  Dip,
  'userId' | 'updatedAt' | 'deleted' | 'healthSampleId'
>;
type ReadingInput = Omit<UserReading, 'userId' | 'updatedAt' | 'deleted'>;

/** One account's dips and readings on this device. Each mutation resolves after its storage write. */
export function createLocalLog(
  {storage, clock}: Pick<Services, 'storage' | 'clock'>,
  userId: string,
  onLocalChange: () => void,
) {
  const dips = createRecordTable<Dip>(storage, userId, 'dips');
  const readings = createRecordTable<UserReading>(storage, userId, 'readings');

  function createVersion(previous: SyncedRecord | undefined, deleted: boolean) {
    const updatedAt = computeNextUpdatedAt(previous, clock.getTime());
    return {userId, deleted, updatedAt, syncStatus: 'pending' as const};
  }

  async function writeRecords<Item extends SyncedRecord>(
    table: RecordTable<Item>,
    computeRows: () => LocalRecord<Item>[],
  ) {
    await table.upsertRows(computeRows);
    onLocalChange();
  }

  function setDeleted<Item extends SyncedRecord>(
    table: RecordTable<Item>,
    id: string,
    deleted: boolean,
  ) {
    return writeRecords(table, () => {
      const row = table.getRow(id);
      return row && row.deleted !== deleted
        ? [{...row, ...createVersion(row, deleted)}]
        : [];
    });
  }

  return {
    dips,
    readings,
    saveDip: (input: DipInput) =>
      writeRecords(dips, () => [
        {
          ...input,
          healthSampleId: getWorkoutKey(input.id),
          ...createVersion(dips.getRow(input.id), false),
        },
      ]),
    deleteDip: (id: string) => setDeleted(dips, id, true),
    restoreDip: (id: string) => setDeleted(dips, id, false),
    saveReading: (input: ReadingInput) =>
      writeRecords(readings, () => [
        {...input, ...createVersion(readings.getRow(input.id), false)},
      ]),
    deleteReading: (id: string) => setDeleted(readings, id, true),
    restoreReading: (id: string) => setDeleted(readings, id, false),
  };
}

export type LocalLog = ReturnType<typeof createLocalLog>;
