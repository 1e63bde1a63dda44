import {
  createSpotIndex,
  indexSpotsById,
  searchSpots,
  type Spot,
  type SpotIndex,
} from '../models';

export function createSpotCatalog(spots: readonly Spot[]) {
  const spotsById = indexSpotsById(spots);
  // Built at the first search, so that it costs nothing at launch.
  let spotIndex: SpotIndex | undefined;
  return {
    findSpot: (spotId: string) => spotsById.get(spotId),
    searchSpots: (query: string) =>
      searchSpots((spotIndex ??= createSpotIndex(spots)), query),
  };
}

export type SpotCatalog = ReturnType<typeof createSpotCatalog>;
