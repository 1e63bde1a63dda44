import {z} from 'zod';
import {formatTimestamp, type Dip} from '../../models';
import type {HealthPermission, Services} from '../interfaces';
import type {RecordTable} from '../log/local-records';
import {createRetryingTask} from '../retrying-task';
import {openDocument} from '../storage/document';
import {getAccountKey} from '../storage/keys';
import {createStore} from '../store';
import {createExportTable, groupByExportStatus} from './export-table';
import {removeWorkout, writeWorkouts} from './workout-operations';

const WRITE_BATCH_SIZE = 50;
/** Sorts before every timestamp. */
const MIN_TIMESTAMP = '';

const settingsSchema = z.object({
  /** `denied` is off because the permission was refused or revoked. */
  mode: z.enum(['off', 'on', 'denied']),
  /** Dips with an `updatedAt` from this time are exported. It is retained in mode `denied`, and cleared in `off`. */
  exportsSince: z.string().nullable(),
});

interface HealthStatus {
  /** Null until the first check. */
  permission: HealthPermission | null;
  writtenCount: number;
  pendingCount: number;
  failedCount: number;
  earlierCount: number;
}

/** Keeps exactly one workout in this device's health store for each dip. */
export async function openHealthSync(
  {
    storage,
    healthStore,
    clock,
  }: Pick<Services, 'storage' | 'healthStore' | 'clock'>,
  userId: string,
  dips: RecordTable<Dip>,
) {
  const settings = await openDocument(
    storage,
    getAccountKey(userId, 'health-settings'),
    {upgrades: [], parseData: settingsSchema.parse},
    {mode: 'off', exportsSince: null},
  );
  const status = createStore<HealthStatus>({
    permission: null,
    writtenCount: 0,
    pendingCount: 0,
    failedCount: 0,
    earlierCount: 0,
  });
  const exportTable = createExportTable(storage, userId);
  const context = {healthStore, exportTable, clock};

  function getExportsSince(): string {
    return settings.getState().exportsSince ?? formatTimestamp(clock.getTime());
  }

  function refreshStatus() {
    const groups = groupByExportStatus(
      dips.getState().rows,
      exportTable,
      getExportsSince(),
    );
    status.setState({
      writtenCount: groups.written.length,
      pendingCount: groups.needsWrite.length + groups.needsDelete.length,
      failedCount: groups.writeFailed.length,
      earlierCount: groups.earlier.length,
    });
    return groups;
  }

  /** `undetermined` is no denial: sync stays on and waits for the user to grant access. */
  async function checkPermission(): Promise<boolean> {
    const permission = await healthStore.getPermission();
    status.setState({permission});
    if (permission === 'denied' && settings.getState().mode === 'on') {
      await settings.saveState({mode: 'denied'});
    }
    return permission === 'granted';
  }

  async function reconcileWorkouts(signal: AbortSignal): Promise<void> {
    const shouldContinue = () =>
      settings.getState().mode === 'on' && !signal.aborted;
    if (!(await checkPermission()) || !shouldContinue()) {
      return;
    }
    await dips.loadRows();
    await exportTable.loadRows();
    const {needsWrite, needsDelete} = refreshStatus();
    for (const dip of needsDelete) {
      if (shouldContinue()) {
        await removeWorkout(context, dip.id);
      }
    }
    needsWrite.sort((left, right) =>
      left.startedAt < right.startedAt ? 1 : -1,
    );
    do {
      await writeWorkouts(
        context,
        shouldContinue() ? needsWrite.splice(0, WRITE_BATCH_SIZE) : [],
        signal,
      );
      refreshStatus();
    } while (needsWrite.length > 0 && shouldContinue());

    const {pendingCount} = status.getState();
    if (pendingCount > 0 && (await checkPermission())) {
      throw new Error(`${pendingCount} workout operations are still pending`);
    }
  }

  const task = createRetryingTask(reconcileWorkouts);

  return {
    ...task,
    settings,
    status,
    /** Prompts for permission. Sync stays off without it. */
    async enableSync(): Promise<void> {
      const permission = await healthStore.requestPermission();
      status.setState({permission});
      if (permission === 'granted') {
        await settings.saveState({mode: 'on', exportsSince: getExportsSince()});
        void task.requestRun();
      } else if (permission === 'denied') {
        await settings.saveState({mode: 'denied'});
      }
    },
    /** Leaves written workouts in the health store. */
    async disableSync(): Promise<void> {
      await settings.saveState({mode: 'off', exportsSince: null});
    },
    async exportEarlierDips(): Promise<void> {
      await settings.saveState({exportsSince: MIN_TIMESTAMP});
      await task.requestRun();
    },
  };
}
