import type * as HealthConnect from 'react-native-health-connect';
import {createLocalMoment, type Workout} from '../../models';
import {
  InvalidWorkoutError,
  type HealthPermission,
  type HealthStore,
} from '../interfaces';

const RECORD_TYPE = 'ExerciseSession';

function getZoneOffset(timestamp: string) {
  const localTime = createLocalMoment(Date.parse(timestamp));
  return {id: localTime.format('Z'), totalSeconds: localTime.utcOffset() * 60};
}

export function createHealthConnectStore(
  healthConnect: typeof HealthConnect,
): HealthStore {
  /** Revocation has no event, so every call asks again. It cannot be told apart from "never asked". */
  async function getPermission(): Promise<HealthPermission> {
    if (
      (await healthConnect.getSdkStatus()) !==
      healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE
    ) {
      return 'unavailable';
    }
    await healthConnect.initialize();
    const permissions = await healthConnect.getGrantedPermissions();
    return permissions.some(
      ({accessType, recordType}) =>
        accessType === 'write' && recordType === RECORD_TYPE,
    )
      ? 'granted'
      : 'denied';
  }

  /** Health Connect replaces the record that has the same client id and a lower version. */
  async function upsertWorkouts(workouts: Workout[]): Promise<void> {
    const records = workouts.map(
      ({
        key,
        version,
        startedAt,
        endedAt,
      }): HealthConnect.ExerciseSessionRecord => ({
        recordType: RECORD_TYPE,
        exerciseType: healthConnect.ExerciseType.SWIMMING_OPEN_WATER,
        startTime: startedAt,
        endTime: endedAt,
        startZoneOffset: getZoneOffset(startedAt),
        endZoneOffset: getZoneOffset(endedAt),
        metadata: {
          clientRecordId: key,
          clientRecordVersion: version,
          recordingMethod:
            healthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
        },
      }),
    );
    await healthConnect.insertRecords(records).catch(error => {
      throw error.code === 'ARGUMENT_VALIDATION_ERROR'
        ? new InvalidWorkoutError(error.message)
        : error;
    });
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'denied') {
        await healthConnect.requestPermission([
          {accessType: 'write', recordType: RECORD_TYPE},
        ]);
      }
      return getPermission();
    },
    openPermissionSettings: () => healthConnect.openHealthConnectSettings(),
    saveWorkout: workout => upsertWorkouts([workout]),
    updateWorkout: workout => upsertWorkouts([workout]),
    saveWorkoutBatch: upsertWorkouts,
    deleteWorkout: key =>
      healthConnect.deleteRecordsByUuids(RECORD_TYPE, [], [key]),
  };
}
