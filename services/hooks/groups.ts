import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {Group} from '../../models';
import {useAccount} from '../contexts/account-context';
import {removeById, upsertById, useCacheMutation} from './cache-mutation';

const GROUPS_KEY = ['groups'];

export function useGroups() {
  return useQuery({queryKey: GROUPS_KEY, queryFn: useAccount().api.listGroups});
}

export function useLeaderboard(groupId: string) {
  const {api, logSync} = useAccount();
  return useQuery({
    queryKey: ['leaderboard', groupId],
    async queryFn() {
      // The server derives the numbers from synced dips.
      await logSync.requestRun();
      return api.getLeaderboard(groupId);
    },
  });
}

/** Renames the group with `groupId`, or creates one. */
export function useSaveGroup(groupId?: string) {
  const {api} = useAccount();
  const [newGroupId] = useState(() => generateUuid());
  const saveGroup = (name: string) =>
    groupId
      ? api.renameGroup(groupId, name)
      : api.createGroup(name, newGroupId);
  return useCacheMutation(GROUPS_KEY, saveGroup, upsertById<Group>);
}

export function useJoinGroup() {
  return useCacheMutation(
    GROUPS_KEY,
    useAccount().api.joinGroup,
    upsertById<Group>,
  );
}

export function useLeaveGroup() {
  return useCacheMutation(
    GROUPS_KEY,
    useAccount().api.leaveGroup,
    removeById<Group>,
  );
}

export function useDeleteGroup() {
  return useCacheMutation(
    GROUPS_KEY,
    useAccount().api.deleteGroup,
    removeById<Group>,
  );
}
