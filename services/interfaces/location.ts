import type {Position} from '../../models';

export type LocationFailure = 'denied' | 'disabled' | 'timeout' | 'unavailable';

export type LocationResult =
  | {position: Position; failure?: never}
  | {position?: never; failure: LocationFailure};

export interface LocationProvider {
  /** Prompts unless the user has already decided. */
  requestPermission(): Promise<'granted' | 'denied' | 'disabled'>;
  getPosition(): Promise<LocationResult>;
}
