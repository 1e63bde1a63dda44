import Supercluster from 'supercluster';
import type {Position, Spot} from '../../models';
import {MAP_TILE_SIZE, type MapCamera} from '../interfaces';
import {computeBounds, MAP_ZOOM_RANGE, type ViewportSize} from './viewport';

const CLUSTER_RADIUS_POINTS = 52;

export type SpotCluster = Position &
  (
    | {spot: Spot}
    | {spot?: never; id: number; spotCount: number; expansionZoom: number}
  );

/** Returns a function that lists the single spots and clusters inside a viewport. */
export function createClusterLookup(spots: readonly Spot[]) {
  const clusterIndex = new Supercluster<{spot: Spot}, object>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: MAP_TILE_SIZE,
    maxZoom: MAP_ZOOM_RANGE.max - 1,
  }).load(
    spots.map(spot => ({
      type: 'Feature',
      properties: {spot},
      geometry: {type: 'Point', coordinates: [spot.lon, spot.lat]},
    })),
  );

  return (camera: MapCamera, size: ViewportSize): SpotCluster[] => {
    const {west, south, east, north} = computeBounds(camera, size);
    return clusterIndex
      .getClusters([west, south, east, north], camera.zoom)
      .map(({geometry, properties}) => {
        const [lon = 0, lat = 0] = geometry.coordinates;
        if ('spot' in properties) {
          return {lat, lon, spot: properties.spot};
        }
        const id = properties.cluster_id;
        return {
          lat,
          lon,
          id,
          spotCount: properties.point_count,
          expansionZoom: clusterIndex.getClusterExpansionZoom(id),
        };
      });
  };
}
