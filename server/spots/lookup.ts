import {z} from 'zod';
import {ApiError, spotIdSchema, type Spot} from '../../models';
import type {ServerContext} from '../context';

export const spotParamsSchema = z.object({id: spotIdSchema});

export function getSpot({spotsById}: ServerContext, spotId: string): Spot {
  const spot = spotsById.get(spotId);
  if (!spot) {
    throw new ApiError('spot_not_found', `No spot has id ${spotId}`);
  }
  return spot;
}
