import type {
  CollectionName,
  Dip,
  DipSummary,
  DipTiming,
  SyncedRecord,
  UserReading,
} from '../../models';
import {queryRow, queryRows, type Queryable} from '../database/pool';

export interface RecordTable<Item extends SyncedRecord> {
  name: CollectionName;
  findRecords(
    database: Queryable,
    userId: string,
    ids: string[],
  ): Promise<Item[]>;
  upsertRecords(
    database: Queryable,
    records: (Item & {sequence: number})[],
  ): Promise<void>;
}

export interface Change {
  collection: CollectionName;
  id: string;
  sequence: number;
}

function createRecordTable<Item extends SyncedRecord>(
  name: CollectionName,
  columnsByField: Record<keyof Item, string>,
): RecordTable<Item> {
  const selectList = Object.entries(columnsByField).map(
    ([field, column]) => `${column} AS "${field}"`,
  );
  const fieldColumns = Object.entries({
    ...columnsByField,
    sequence: 'sequence',
  });
  const columns = fieldColumns.map(([, column]) => column);
  return {
    name,
    async findRecords(database, userId, ids) {
      return ids.length === 0
        ? []
        : queryRows<Item>(
            database,
            `SELECT ${selectList.join()} FROM ${name} WHERE user_id = $1 AND id = ANY($2) ORDER BY sequence`,
            [userId, ids],
          );
    },
    async upsertRecords(database, records) {
      const rows = records.map(record =>
        Object.fromEntries(
          fieldColumns.map(([field, column]) => [
            column,
            record[field as keyof Item],
          ]),
        ),
      );
      await database.query(
        `INSERT INTO ${name} (${columns.join()})
         SELECT ${columns.join()} FROM json_populate_recordset(NULL::${name}, $1)
         ON CONFLICT (user_id, id) DO UPDATE
           SET ${columns.map(column => `${column} = excluded.${column}`).join()}`,
        [JSON.stringify(rows)],
      );
    },
  };
}

const SHARED_COLUMNS = {
  id: 'id',
  userId: 'user_id',
  spotId: 'spot_id',
  updatedAt: 'updated_at',
  deleted: 'deleted',
};

export const dipTable = createRecordTable<Dip>('dips', {
  ...SHARED_COLUMNS,
  startedAt: 'started_at',
  durationSec: 'duration_sec',
  waterTempC: 'water_temp_c',
  sauna: 'sauna',
  healthSampleId: 'health_sample_id',
});

export const readingTable = createRecordTable<UserReading>('readings', {
  ...SHARED_COLUMNS,
  tempC: 'temp_c',
  takenAt: 'taken_at',
});

/** Reserves `count` consecutive sequence numbers and returns the first. */
export async function reserveSequences(
  database: Queryable,
  userId: string,
  count: number,
): Promise<number> {
  const {lastSequence} = await queryRow<{lastSequence: number}>(
    database,
    'UPDATE users SET sync_sequence = sync_sequence + $2 WHERE id = $1 RETURNING sync_sequence AS "lastSequence"',
    [userId, count],
  );
  return lastSequence - count + 1;
}

const CHANGES_AFTER_CURSOR = `
  SELECT 'dips' AS collection, id, sequence FROM dips WHERE user_id = $1 AND sequence > $2
  UNION ALL
  SELECT 'readings', id, sequence FROM readings WHERE user_id = $1 AND sequence > $2`;

export function listChanges(
  database: Queryable,
  userId: string,
  cursor: number,
  limit: number,
): Promise<Change[]> {
  return queryRows(
    database,
    `${CHANGES_AFTER_CURSOR} ORDER BY sequence LIMIT $3`,
    [userId, cursor, limit],
  );
}

export async function countChanges(
  database: Queryable,
  userId: string,
  cursor: number,
): Promise<number> {
  const sql = `SELECT count(*) FROM (${CHANGES_AFTER_CURSOR}) AS changes`;
  return (await queryRow<{count: number}>(database, sql, [userId, cursor]))
    .count;
}

export function listDipTimings(
  database: Queryable,
  userId: string,
): Promise<DipTiming[]> {
  // to_json formats the timestamp in PostgreSQL, which avoids a Date object per row.
  return queryRows(
    database,
    `SELECT to_json(started_at AT TIME ZONE 'UTC') #>> '{}' || 'Z' AS "startedAt", deleted
     FROM dips WHERE user_id = $1`,
    [userId],
  );
}

export async function updateDipSummary(
  database: Queryable,
  userId: string,
  summary: DipSummary,
): Promise<void> {
  await database.query('UPDATE users SET dip_summary = $2 WHERE id = $1', [
    userId,
    summary,
  ]);
}
