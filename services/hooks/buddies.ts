import {useQuery} from '@tanstack/react-query';
import type {Buddy} from '../../models';
import {useAccount} from '../contexts/account-context';
import {removeById, upsertById, useCacheMutation} from './cache-mutation';

const BUDDIES_KEY = ['buddies'];

export function useBuddies() {
  return useQuery({
    queryKey: BUDDIES_KEY,
    queryFn: useAccount().api.listBuddies,
  });
}

export function useAddBuddy() {
  return useCacheMutation(
    BUDDIES_KEY,
    useAccount().api.addBuddy,
    upsertById<Buddy>,
  );
}

export function useDeleteBuddy() {
  return useCacheMutation(
    BUDDIES_KEY,
    useAccount().api.deleteBuddy,
    removeById<Buddy>,
  );
}
