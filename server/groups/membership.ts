/** Membership and ownership rules. Each `transaction` holds the user's lock. */
import {randomUUID} from 'node:crypto';
import {
  ApiError,
  MAX_GROUP_MEMBERS,
  MAX_GROUPS_PER_USER,
  type Group,
  type GroupCreation,
} from '../../models';
import type {Queryable} from '../database/pool';
import {generateGroupCode} from './group-code';
import {
  deleteGroup,
  deleteMembership,
  findGroup,
  findGroupIdByCode,
  insertGroup,
  insertMembership,
  listGroups,
  listMembers,
  lockGroup,
  updateGroup,
} from './queries';

export async function getMemberGroup(
  database: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  const group = await findGroup(database, userId, groupId);
  if (!group) {
    throw new ApiError(
      'not_found',
      `The account is not a member of group ${groupId}`,
    );
  }
  return group;
}

export async function lockOwnedGroup(
  transaction: Queryable,
  userId: string,
  groupId: string,
): Promise<Group> {
  await lockGroup(transaction, groupId);
  const group = await getMemberGroup(transaction, userId, groupId);
  if (group.ownerId !== userId) {
    throw new ApiError(
      'owner_required',
      `The account does not own group ${groupId}`,
    );
  }
  return group;
}

/** An exceeded limit throws, which rolls the insertion back. */
async function addMember(
  transaction: Queryable,
  userId: string,
  groupId: string,
  now: Date,
): Promise<Group> {
  await insertMembership(transaction, userId, groupId, now);
  if ((await listGroups(transaction, userId)).length > MAX_GROUPS_PER_USER) {
    throw new ApiError(
      'group_limit_reached',
      `An account belongs to at most ${MAX_GROUPS_PER_USER} groups`,
    );
  }
  const group = await getMemberGroup(transaction, userId, groupId);
  if (group.memberCount > MAX_GROUP_MEMBERS) {
    throw new ApiError(
      'group_full',
      `A group holds at most ${MAX_GROUP_MEMBERS} members`,
    );
  }
  return group;
}

export async function createGroup(
  transaction: Queryable,
  ownerId: string,
  {id = randomUUID(), name}: GroupCreation,
  now: Date,
): Promise<Group> {
  while (
    !(await insertGroup(
      transaction,
      {id, name, code: generateGroupCode(), ownerId},
      now,
    ))
  ) {
    // Either the code is taken, or this request is a retry.
    if (await lockGroup(transaction, id)) {
      return renameGroup(transaction, ownerId, id, name);
    }
  }
  return addMember(transaction, ownerId, id, now);
}

export async function renameGroup(
  transaction: Queryable,
  userId: string,
  groupId: string,
  name: string,
): Promise<Group> {
  const group = {...(await lockOwnedGroup(transaction, userId, groupId)), name};
  await updateGroup(transaction, group);
  return group;
}

export async function joinGroup(
  transaction: Queryable,
  userId: string,
  code: string,
  now: Date,
): Promise<Group> {
  const groupId = await findGroupIdByCode(transaction, code);
  if (!groupId || !(await lockGroup(transaction, groupId))) {
    throw new ApiError('group_code_not_found', 'Code not found');
  }
  return addMember(transaction, userId, groupId, now);
}

/** Passes ownership to the longest-standing member, and deletes an empty group. Idempotent. */
export async function leaveGroup(
  transaction: Queryable,
  userId: string,
  groupId: string,
): Promise<void> {
  await lockGroup(transaction, groupId);
  const group = await findGroup(transaction, userId, groupId);
  await deleteMembership(transaction, userId, groupId);
  if (group?.ownerId !== userId) {
    return;
  }
  const [successor] = await listMembers(transaction, groupId);
  if (successor) {
    await updateGroup(transaction, {...group, ownerId: successor.userId});
  } else {
    await deleteGroup(transaction, groupId);
  }
}

export async function leaveAllGroups(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const groups = await listGroups(transaction, userId);
  // Locking in id order prevents a deadlock between two account deletions.
  for (const groupId of groups.map(group => group.id).sort()) {
    await leaveGroup(transaction, userId, groupId);
  }
}
