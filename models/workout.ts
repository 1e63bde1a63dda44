import type {Dip} from './dip';
import {formatTimestamp, SECOND_MS} from './time';

/** An open-water swim. The health store keeps one workout per `key`, that of the greatest `version`. */
export interface Workout {
  key: string;
  version: number;
  startedAt: string;
  endedAt: string;
}

/** Released keys address workouts in users' health stores, so this format is permanent. */
export function getWorkoutKey(dipId: string): string {
  return `isvak-dip-${dipId}`;
}

/** Differs between two versions of a dip exactly when their workouts differ. */
export function getWorkoutFingerprint(dip: Dip): string {
  return `${dip.startedAt}/${dip.durationSec}`;
}

export function createWorkout(dip: Dip, previousVersion: number): Workout {
  return {
    key: getWorkoutKey(dip.id),
    version: Math.max(Date.parse(dip.updatedAt), previousVersion + 1),
    startedAt: dip.startedAt,
    endedAt: formatTimestamp(
      Date.parse(dip.startedAt) + dip.durationSec * SECOND_MS,
    ),
  };
}
