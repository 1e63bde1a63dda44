import {z} from 'zod';

export const COUNTRIES = ['NO', 'SE', 'DK'] as const;
export type Country = (typeof COUNTRIES)[number];

export const MAX_FOLLOWED_SPOTS = 10;

/** Checks the form only: a record may name a spot that this build's list lacks. */
export const spotIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export const spotSchema = z.object({
  id: spotIdSchema,
  name: z.string().min(1),
  country: z.enum(COUNTRIES),
  municipality: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  type: z.enum(['sea', 'lake']),
});
export type Spot = z.infer<typeof spotSchema>;

export const spotListSchema = z.array(spotSchema);

export interface FollowedSpot {
  userId: string;
  spotId: string;
  order: number;
}

export function indexSpotsById(
  spots: readonly Spot[],
): ReadonlyMap<string, Spot> {
  return new Map(spots.map(spot => [spot.id, spot]));
}
