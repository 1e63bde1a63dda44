import type {SeasonPlan} from '../../models';
import {queryOptionalRow, queryRow, type Queryable} from '../database/pool';

const PLAN_COLUMNS =
  'id, user_id AS "userId", kind, start_date AS "start", end_date AS "end", goal, weekdays';

export function findSeasonPlan(
  database: Queryable,
  userId: string,
): Promise<SeasonPlan | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PLAN_COLUMNS} FROM season_plans WHERE user_id = $1`,
    [userId],
  );
}

export function upsertSeasonPlan(
  database: Queryable,
  plan: Omit<SeasonPlan, 'id'>,
): Promise<SeasonPlan> {
  return queryRow(
    database,
    `INSERT INTO season_plans (user_id, kind, start_date, end_date, goal, weekdays) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE SET kind = $2, start_date = $3, end_date = $4, goal = $5, weekdays = $6
     RETURNING ${PLAN_COLUMNS}`,
    [plan.userId, plan.kind, plan.start, plan.end, plan.goal, plan.weekdays],
  );
}

export async function deleteSeasonPlan(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM season_plans WHERE user_id = $1', [userId]);
}
