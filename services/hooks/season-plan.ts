import {useQuery} from '@tanstack/react-query';
import {
  computePlanProgress,
  getPlanSeason,
  type SeasonPlan,
} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useCacheMutation} from './cache-mutation';
import {useDipHistory} from './dip-history';
import {useTodayIndex} from './time';

const SEASON_PLAN_KEY = ['season-plan'];

export function useSeasonPlan() {
  return useQuery({
    queryKey: SEASON_PLAN_KEY,
    queryFn: useAccount().api.getSeasonPlan,
  });
}

export function usePlanProgress(plan: SeasonPlan) {
  const todayIndex = useTodayIndex();
  const season = getPlanSeason(plan);
  return {
    season,
    todayIndex,
    progress: computePlanProgress(plan, season, useDipHistory(), todayIndex),
  };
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
