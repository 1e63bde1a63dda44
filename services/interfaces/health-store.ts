import type {Workout} from '../../models';

export type HealthPermission =
  'unavailable' | 'undetermined' | 'denied' | 'granted';

/** The store refused the workout's values. Every other failure is retryable. */
export class InvalidWorkoutError extends Error {}

export interface HealthStore {
  /** Never prompts. */
  getPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  openPermissionSettings(): void;
  /** An upsert by `workout.key`, as is `updateWorkout`. */
  saveWorkout(workout: Workout): Promise<void>;
  updateWorkout(workout: Workout): Promise<void>;
  /** Succeeds when no workout has `key`. */
  deleteWorkout(key: string): Promise<void>;
  /** Upserts all or none. Defined where the store limits the rate of calls. */
  saveWorkoutBatch?(workouts: Workout[]): Promise<void>;
}
