/** What this device has written to its health store. The table is never synced. */
import {z} from 'zod';
import {getWorkoutFingerprint, type Dip} from '../../models';
import type {KeyValueStorage} from '../interfaces';
import {getAccountKey} from '../storage/keys';
import {createShardedTable, type ShardedTable} from '../storage/sharded-table';

const exportRowSchema = z.object({
  /** The dip's id. */
  id: z.string(),
  state: z.enum([
    'pendingWrite',
    'written',
    'writeFailed',
    'pendingDelete',
    'deleted',
  ]),
  /** The fingerprint and version of the latest write. Version 0 means that none was attempted. */
  fingerprint: z.string(),
  version: z.number(),
  deleteAttemptCount: z.number(),
});
export type ExportRow = z.infer<typeof exportRowSchema>;
export type ExportTable = ShardedTable<ExportRow>;

export function createExportTable(
  storage: KeyValueStorage,
  userId: string,
): ExportTable {
  return createShardedTable({
    storage,
    keyPrefix: getAccountKey(userId, 'health-exports'),
    format: {upgrades: [], parseData: z.array(exportRowSchema).parse},
    mergeRows: (_, later) => later,
  });
}

/** `earlier`: unchanged since before sync was turned on, and exported only on request. */
type ExportStatus =
  | 'needsWrite'
  | 'needsDelete'
  | 'written'
  | 'writeFailed'
  | 'deleted'
  | 'earlier';

function getExportStatus(
  dip: Dip,
  row: ExportRow | undefined,
  exportsSince: string,
): ExportStatus {
  if (dip.deleted) {
    // A tombstone without a row may have a workout from an earlier installation.
    return row?.state === 'deleted' ? 'deleted' : 'needsDelete';
  }
  if (!row) {
    return dip.updatedAt >= exportsSince ? 'needsWrite' : 'earlier';
  }
  if (
    (row.state === 'written' || row.state === 'writeFailed') &&
    row.fingerprint === getWorkoutFingerprint(dip)
  ) {
    return row.state;
  }
  return 'needsWrite';
}

export function groupByExportStatus(
  dips: readonly Dip[],
  exportTable: ExportTable,
  exportsSince: string,
): Record<ExportStatus, Dip[]> {
  const groups: Record<ExportStatus, Dip[]> = {
    needsWrite: [],
    needsDelete: [],
    written: [],
    writeFailed: [],
    deleted: [],
    earlier: [],
  };
  for (const dip of dips) {
    groups[getExportStatus(dip, exportTable.getRow(dip.id), exportsSince)].push(
      dip,
    );
  }
  return groups;
}
