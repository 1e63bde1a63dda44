import type {Workout} from '../../models';
import {
  InvalidWorkoutError,
  type HealthPermission,
  type HealthStore,
} from '../interfaces';

const HK_ERROR_INVALID_ARGUMENT = 3;
/** Indexed by HKAuthorizationStatus. */
const PERMISSIONS: HealthPermission[] = ['undetermined', 'denied', 'granted'];
/** `getAuthStatus` requires both arrays, and loses the order of more than one type. */
const AUTHORIZATION_OPTIONS = {permissions: {read: [], write: ['Workout']}};

type Callback<Result> = (
  error: {message: string; code?: number} | null,
  result: Result,
) => void;

interface WorkoutOptions {
  type: 'Swimming';
  isOpenWater: boolean;
  startDate: string;
  endDate: string;
  syncIdentifier: string;
  syncVersion: number;
}

/** The native module of react-native-health with patches/ applied. The published typings do not match it. */
export interface HealthKitModule {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(
    options: typeof AUTHORIZATION_OPTIONS,
    callback: Callback<boolean>,
  ): void;
  getAuthStatus(
    options: typeof AUTHORIZATION_OPTIONS,
    callback: Callback<{permissions: {write: [number]}}>,
  ): void;
  saveWorkout(options: WorkoutOptions, callback: Callback<string>): void;
  deleteWorkout(
    options: {syncIdentifier: string},
    callback: Callback<number>,
  ): void;
}

function callNative<Result>(
  invokeMethod: (callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    invokeMethod((error, result) => {
      if (error) {
        reject(
          error.code === HK_ERROR_INVALID_ARGUMENT
            ? new InvalidWorkoutError(error.message)
            : new Error(error.message),
        );
      } else {
        resolve(result);
      }
    }),
  );
}

export function createHealthKitStore(
  healthKit: HealthKitModule,
  openPermissionSettings: () => void,
): HealthStore {
  async function getPermission(): Promise<HealthPermission> {
    if (
      !(await callNative<boolean>(callback => healthKit.isAvailable(callback)))
    ) {
      return 'unavailable';
    }
    const {permissions} = await callNative<{permissions: {write: [number]}}>(
      callback => healthKit.getAuthStatus(AUTHORIZATION_OPTIONS, callback),
    );
    return PERMISSIONS[permissions.write[0]] ?? 'undetermined';
  }

  /** HealthKit replaces the workout that has the same sync identifier and a lower version. */
  async function upsertWorkout({
    key,
    version,
    startedAt,
    endedAt,
  }: Workout): Promise<void> {
    const options: WorkoutOptions = {
      type: 'Swimming',
      isOpenWater: true,
      startDate: startedAt,
      endDate: endedAt,
      syncIdentifier: key,
      syncVersion: version,
    };
    await callNative(callback => healthKit.saveWorkout(options, callback));
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        // Succeeds also when the user refuses.
        await callNative(callback =>
          healthKit.initHealthKit(AUTHORIZATION_OPTIONS, callback),
        );
      }
      return getPermission();
    },
    openPermissionSettings,
    saveWorkout: upsertWorkout,
    updateWorkout: upsertWorkout,
    async deleteWorkout(key) {
      await callNative(callback =>
        healthKit.deleteWorkout({syncIdentifier: key}, callback),
      );
    },
  };
}
