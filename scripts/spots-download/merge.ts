import {
  computeDistance,
  isWithinBounds,
  normalizeText,
  roundNumber,
  splitFoldedWords,
  spotSchema,
  type Spot,
} from '../../models';
import type {PublishedSpot, Publisher} from './publisher';

const DUPLICATE_DISTANCE_METERS = 300;

/** Drops the rows without a valid id, a name or a position within the publisher's bounds. */
export function validateSpots(
  publishedSpots: PublishedSpot[],
  {country, bounds}: Publisher,
): Spot[] {
  return publishedSpots
    .filter(spot => isWithinBounds(spot, bounds))
    .flatMap(
      spot =>
        spotSchema.safeParse({
          ...spot,
          country,
          name: normalizeText(spot.name),
          municipality: normalizeText(spot.municipality),
          lat: roundNumber(spot.lat, 5),
          lon: roundNumber(spot.lon, 5),
        }).data ?? [],
    );
}

/**
 * Keeps every existing id, because dips refer to them, and its type, which a maintainer may have
 * corrected. A new spot is dropped when a kept one nearby has the same name.
 */
export function mergeSpots(
  existingSpots: Spot[],
  downloadedSpots: Spot[],
): Spot[] {
  const downloadedById = new Map(downloadedSpots.map(spot => [spot.id, spot]));
  const spotsByName = new Map<string, Spot[]>();

  function getSameNameSpots(spot: Spot): Spot[] {
    const nameKey = splitFoldedWords(spot.name).join('');
    const spots = spotsByName.get(nameKey) ?? [];
    spotsByName.set(nameKey, spots);
    return spots;
  }

  for (const existing of existingSpots) {
    const update = downloadedById.get(existing.id) ?? existing;
    downloadedById.delete(existing.id);
    getSameNameSpots(update).push({
      ...update,
      municipality: update.municipality || existing.municipality,
      type: existing.type,
    });
  }
  // Sorted, so that the surviving duplicate does not depend on the publisher's order.
  for (const spot of sortSpotsById([...downloadedById.values()])) {
    const sameNameSpots = getSameNameSpots(spot);
    if (
      sameNameSpots.every(
        other => computeDistance(spot, other) > DUPLICATE_DISTANCE_METERS,
      )
    ) {
      sameNameSpots.push(spot);
    }
  }
  return sortSpotsById([...spotsByName.values()].flat());
}

function sortSpotsById(spots: Spot[]): Spot[] {
  return spots.sort((left, right) => (left.id < right.id ? -1 : 1));
}
