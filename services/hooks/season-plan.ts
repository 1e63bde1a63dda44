import {useQuery} from '@tanstack/react-query';
import {useAccount} from '../contexts/account-context';
import {useCacheMutation} from './cache-mutation';

const SEASON_PLAN_KEY = ['season-plan'];

export function useSeasonPlan() {
  return useQuery({
    queryKey: SEASON_PLAN_KEY,
    queryFn: useAccount().api.getSeasonPlan,
  });
}

export function useSaveSeasonPlan() {
  return useCacheMutation(
    SEASON_PLAN_KEY,
    useAccount().api.saveSeasonPlan,
    (_, plan) => plan,
  );
}

export function useDeleteSeasonPlan() {
  return useCacheMutation<null, void, void>(
    SEASON_PLAN_KEY,
    useAccount().api.deleteSeasonPlan,
    () => null,
  );
}
