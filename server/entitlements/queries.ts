import type {Entitlement} from '../../models';
import {queryOptionalRow, queryRow, type Queryable} from '../database/pool';

const ENTITLEMENT_COLUMNS =
  'user_id AS "userId", product_id AS "productId", expires_at AS "expiresAt", is_trial AS "isTrial"';

export function findEntitlement(
  database: Queryable,
  userId: string,
): Promise<Entitlement | null> {
  return queryOptionalRow(
    database,
    `SELECT ${ENTITLEMENT_COLUMNS} FROM entitlements WHERE user_id = $1`,
    [userId],
  );
}

export function upsertEntitlement(
  database: Queryable,
  {userId, productId, expiresAt, isTrial}: Entitlement,
): Promise<Entitlement> {
  return queryRow(
    database,
    `INSERT INTO entitlements (user_id, product_id, expires_at, is_trial) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET product_id = $2, expires_at = $3, is_trial = $4
     RETURNING ${ENTITLEMENT_COLUMNS}`,
    [userId, productId, expiresAt, isTrial],
  );
}

/** Returns false when the account has already had its trial. */
export async function claimTrial(
  database: Queryable,
  userId: string,
  endsAt: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'UPDATE users SET trial_ends_at = $2 WHERE id = $1 AND trial_ends_at IS NULL',
    [userId, endsAt],
  );
  return rowCount === 1;
}
