import type {ReactElement} from 'react';
import type {Position} from '../../models';

export interface DateFieldProps {
  label: string;
  /** NaN while the field is incomplete. */
  epochMs: number;
  onChange(epochMs: number): void;
}

/** At `zoom` z the Web Mercator world is `MAP_TILE_SIZE` × 2^z points wide. */
export interface MapCamera extends Position {
  zoom: number;
}

export const MAP_TILE_SIZE = 256;

export interface MapMarker extends Position {
  /** Changes whenever `view` does. */
  key: string;
  label: string;
  view: ReactElement;
  onPress(): void;
}

export interface MapViewProps {
  width: number;
  height: number;
  camera: MapCamera;
  markers: MapMarker[];
  /** Called when a gesture has moved the camera. */
  onCameraChange(camera: MapCamera): void;
}
