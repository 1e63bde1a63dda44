import type {Workout} from '../../models';
import type {HealthStore} from '../../services/interfaces';
import {recordSystemCall, type FakeDevice} from './device-state';

export function createFakeHealthStore(device: FakeDevice): HealthStore {
  function getWritableWorkouts(): Record<string, Workout> {
    const {healthPermission, healthMode, workoutsByKey} = device.getState();
    if (healthPermission !== 'granted' || healthMode === 'failing') {
      throw new Error(
        `The fake health store refused the call: permission ${healthPermission}, mode ${healthMode}`,
      );
    }
    return {...workoutsByKey};
  }

  async function upsertWorkout(workout: Workout): Promise<void> {
    const workoutsByKey = getWritableWorkouts();
    if (workout.version > (workoutsByKey[workout.key]?.version ?? 0)) {
      device.setState({
        workoutsByKey: {...workoutsByKey, [workout.key]: workout},
      });
    }
  }

  return {
    getPermission: async () => device.getState().healthPermission,
    async requestPermission() {
      if (device.getState().healthPermission === 'undetermined') {
        device.setState({healthPermission: 'granted'});
      }
      return device.getState().healthPermission;
    },
    openPermissionSettings: () =>
      recordSystemCall(device, 'Open health settings'),
    saveWorkout: upsertWorkout,
    updateWorkout: upsertWorkout,
    async deleteWorkout(key) {
      const workoutsByKey = getWritableWorkouts();
      delete workoutsByKey[key];
      device.setState({workoutsByKey});
    },
  };
}
