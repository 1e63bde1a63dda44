import type {FollowedSpot} from '../../models';
import {queryRows, type Queryable} from '../database/pool';

export function listFollowedSpots(
  database: Queryable,
  userId: string,
): Promise<FollowedSpot[]> {
  return queryRows(
    database,
    `SELECT user_id AS "userId", spot_id AS "spotId", sort_order AS "order"
     FROM followed_spots WHERE user_id = $1 ORDER BY sort_order`,
    [userId],
  );
}

export async function insertFollowedSpot(
  database: Queryable,
  userId: string,
  spotId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO followed_spots (user_id, spot_id, sort_order)
     SELECT $1, $2, coalesce(max(sort_order) + 1, 0) FROM followed_spots WHERE user_id = $1
     ON CONFLICT DO NOTHING`,
    [userId, spotId],
  );
}

export async function deleteFollowedSpot(
  database: Queryable,
  userId: string,
  spotId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM followed_spots WHERE user_id = $1 AND spot_id = $2',
    [userId, spotId],
  );
}
