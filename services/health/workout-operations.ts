/**
 * Each operation stores a pending row before its native call and the outcome after it. Workouts are
 * addressed by key, so repeating an interrupted operation creates no duplicate.
 */
import applyTimeout from 'p-timeout';
import {
  createWorkout,
  getWorkoutFingerprint,
  getWorkoutKey,
  type Clock,
  type Dip,
  type Workout,
} from '../../models';
import {InvalidWorkoutError, type HealthStore} from '../interfaces';
import type {ExportRow, ExportTable} from './export-table';

const NATIVE_CALL_TIMEOUT = {milliseconds: 15_000};
/** Health Connect may reject the deletion of an absent workout with a retryable error. */
const MAX_DELETE_ATTEMPTS = 20;

export interface ExportContext {
  healthStore: HealthStore;
  exportTable: ExportTable;
  clock: Clock;
}

interface WorkoutWrite {
  workout: Workout;
  isUpdate: boolean;
  row: ExportRow;
}

function prepareWrite({exportTable}: ExportContext, dip: Dip): WorkoutWrite {
  const previousVersion = exportTable.getRow(dip.id)?.version ?? 0;
  const workout = createWorkout(dip, previousVersion);
  const fingerprint = getWorkoutFingerprint(dip);
  return {
    workout,
    isUpdate: previousVersion > 0,
    row: {
      id: dip.id,
      state: 'pendingWrite',
      fingerprint,
      version: workout.version,
      deleteAttemptCount: 0,
    },
  };
}

async function sendWrite(
  {healthStore, clock}: ExportContext,
  {workout, isUpdate, row}: WorkoutWrite,
): Promise<ExportRow> {
  try {
    await applyTimeout(
      isUpdate
        ? healthStore.updateWorkout(workout)
        : healthStore.saveWorkout(workout),
      NATIVE_CALL_TIMEOUT,
    );
    return {...row, state: 'written'};
  } catch (error) {
    // A dip that starts now ends in the future, which a store may refuse until that time has passed.
    const isPermanent =
      error instanceof InvalidWorkoutError &&
      Date.parse(workout.endedAt) <= clock.getTime();
    return isPermanent ? {...row, state: 'writeFailed'} : row;
  }
}

async function sendWrites(
  context: ExportContext,
  writes: WorkoutWrite[],
  signal: AbortSignal,
): Promise<ExportRow[]> {
  const {healthStore} = context;
  if (healthStore.saveWorkoutBatch && writes.length > 1) {
    try {
      await applyTimeout(
        healthStore.saveWorkoutBatch(writes.map(write => write.workout)),
        NATIVE_CALL_TIMEOUT,
      );
      return writes.map(({row}) => ({...row, state: 'written'}));
    } catch (error) {
      if (!(error instanceof InvalidWorkoutError)) {
        return [];
      }
    }
  }
  // One at a time, which also isolates the invalid workout of a refused batch.
  const rows: ExportRow[] = [];
  for (const write of writes) {
    rows.push(signal.aborted ? write.row : await sendWrite(context, write));
  }
  return rows;
}

export async function writeWorkouts(
  context: ExportContext,
  dips: Dip[],
  signal: AbortSignal,
): Promise<void> {
  const writes = dips.map(dip => prepareWrite(context, dip));
  await context.exportTable.upsertRows(() => writes.map(write => write.row));
  const rows = await sendWrites(context, writes, signal);
  await context.exportTable.upsertRows(() => rows);
}

export async function removeWorkout(
  {healthStore, exportTable}: ExportContext,
  dipId: string,
): Promise<void> {
  const {
    fingerprint = '',
    version = 0,
    deleteAttemptCount = 0,
  } = exportTable.getRow(dipId) ?? {};
  const row = {
    id: dipId,
    fingerprint,
    version,
    deleteAttemptCount: deleteAttemptCount + 1,
  };
  await exportTable.upsertRows(() => [{...row, state: 'pendingDelete'}]);
  try {
    await applyTimeout(
      healthStore.deleteWorkout(getWorkoutKey(dipId)),
      NATIVE_CALL_TIMEOUT,
    );
  } catch {
    if (row.deleteAttemptCount < MAX_DELETE_ATTEMPTS) {
      return;
    }
  }
  await exportTable.upsertRows(() => [{...row, state: 'deleted'}]);
}
