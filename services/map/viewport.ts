/** Web Mercator viewport arithmetic. Projected y is in degrees, like longitude. */
import {clampNumber, type Bounds, type Position} from '../../models';
import {MAP_TILE_SIZE, type MapCamera} from '../interfaces';

export const MAP_ZOOM_RANGE = {min: 3, max: 19};

const FITTED_ZOOM_RANGE = {min: MAP_ZOOM_RANGE.min, max: 13};
const FIT_MARGIN_POINTS = 32;
const SCANDINAVIA_CAMERA = {lat: 63, lon: 15, zoom: 4};
const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface ViewportSize {
  width: number;
  height: number;
}

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
}

/** Returns the zoom at which `degrees` of longitude span `points`. */
function computeZoom(degrees: number, points: number): number {
  return Math.log2((360 * Math.max(1, points)) / (MAP_TILE_SIZE * degrees));
}

export function computeBounds(
  camera: MapCamera,
  {width, height}: ViewportSize,
): Bounds {
  const degreesPerPoint = 360 / (MAP_TILE_SIZE * 2 ** camera.zoom);
  const centerY = projectLatitude(camera.lat);
  return {
    west: camera.lon - (degreesPerPoint * width) / 2,
    east: camera.lon + (degreesPerPoint * width) / 2,
    south: unprojectLatitude(centerY - (degreesPerPoint * height) / 2),
    north: unprojectLatitude(centerY + (degreesPerPoint * height) / 2),
  };
}

/** Returns the camera that shows all of `positions`. */
export function fitCamera(
  positions: readonly Position[],
  {width, height}: ViewportSize,
): MapCamera {
  if (positions.length === 0) {
    return SCANDINAVIA_CAMERA;
  }

  function fitAxis(coordinates: number[], points: number) {
    const min = coordinates.reduce((left, right) => Math.min(left, right));
    const max = coordinates.reduce((left, right) => Math.max(left, right));
    return {
      center: (min + max) / 2,
      zoom: computeZoom(max - min, points - 2 * FIT_MARGIN_POINTS),
    };
  }

  const horizontal = fitAxis(
    positions.map(({lon}) => lon),
    width,
  );
  const vertical = fitAxis(
    positions.map(({lat}) => projectLatitude(lat)),
    height,
  );
  return {
    lat: unprojectLatitude(vertical.center),
    lon: horizontal.center,
    zoom: clampNumber(
      Math.min(horizontal.zoom, vertical.zoom),
      FITTED_ZOOM_RANGE,
    ),
  };
}
