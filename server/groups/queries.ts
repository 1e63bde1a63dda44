import type {DipSummary, Group} from '../../models';
import {queryOptionalRow, queryRows, type Queryable} from '../database/pool';

export interface MemberRow {
  userId: string;
  displayName: string | null;
  dipSummary: DipSummary;
}

const GROUPS_OF_USER = `
  SELECT id, name, code, owner_id AS "ownerId", created_at AS "createdAt",
    (SELECT count(*) FROM memberships WHERE group_id = groups.id) AS "memberCount"
  FROM groups JOIN memberships ON memberships.group_id = groups.id
  WHERE memberships.user_id = $1`;

export function listGroups(
  database: Queryable,
  userId: string,
): Promise<Group[]> {
  return queryRows(database, `${GROUPS_OF_USER} ORDER BY joined_at, id`, [
    userId,
  ]);
}

/** Returns null unless the user is a member. */
export function findGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<Group | null> {
  return queryOptionalRow(database, `${GROUPS_OF_USER} AND id = $2`, [
    userId,
    groupId,
  ]);
}

async function queryGroupId(
  database: Queryable,
  sql: string,
  values: unknown[],
): Promise<string | undefined> {
  return (await queryOptionalRow<{id: string}>(database, sql, values))?.id;
}

export function findGroupIdByCode(
  database: Queryable,
  code: string,
): Promise<string | undefined> {
  return queryGroupId(database, 'SELECT id FROM groups WHERE code = $1', [
    code,
  ]);
}

/** Serializes changes to one group's owner and members. Returns false when the group does not exist. */
export async function lockGroup(
  transaction: Queryable,
  groupId: string,
): Promise<boolean> {
  return (
    (await queryGroupId(
      transaction,
      'SELECT id FROM groups WHERE id = $1 FOR UPDATE',
      [groupId],
    )) !== undefined
  );
}

/** Returns false when `id` or `code` is taken. */
export async function insertGroup(
  database: Queryable,
  {id, name, code, ownerId}: Pick<Group, 'id' | 'name' | 'code' | 'ownerId'>,
  now: Date,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `INSERT INTO groups (id, name, code, owner_id, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [id, name, code, ownerId, now],
  );
  return rowCount === 1;
}

export async function updateGroup(
  database: Queryable,
  {id, name, ownerId}: Group,
): Promise<void> {
  await database.query(
    'UPDATE groups SET name = $2, owner_id = $3 WHERE id = $1',
    [id, name, ownerId],
  );
}

export async function deleteGroup(
  database: Queryable,
  groupId: string,
): Promise<void> {
  await database.query('DELETE FROM groups WHERE id = $1', [groupId]);
}

export async function insertMembership(
  database: Queryable,
  userId: string,
  groupId: string,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO memberships (user_id, group_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, groupId, now],
  );
}

export async function deleteMembership(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM memberships WHERE user_id = $1 AND group_id = $2',
    [userId, groupId],
  );
}

/** Ordered by join time. */
export function listMembers(
  database: Queryable,
  groupId: string,
): Promise<MemberRow[]> {
  return queryRows(
    database,
    `SELECT id AS "userId", display_name AS "displayName", dip_summary AS "dipSummary"
     FROM memberships JOIN users ON users.id = memberships.user_id
     WHERE group_id = $1 ORDER BY joined_at, id`,
    [groupId],
  );
}
