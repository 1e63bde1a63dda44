import {useState} from 'react';
import {listRecentSpotIds} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useDipHistory} from './dip-history';

const RECENT_SPOT_COUNT = 5;

/** Lists the spots last picked on this device, then those of the latest dips. The order is fixed while mounted. */
export function useRecentSpots() {
  const {preferences} = useAccount();
  const history = useDipHistory();
  const limitSpotIds = (spotIds: string[]) =>
    [...new Set(spotIds)].slice(0, RECENT_SPOT_COUNT);
  const [recentSpotIds] = useState(() =>
    limitSpotIds([
      ...preferences.getState().recentSpotIds,
      ...listRecentSpotIds(history, RECENT_SPOT_COUNT),
    ]),
  );
  return {
    recentSpotIds,
    recordRecentSpot: (spotId: string) =>
      preferences.saveState({
        recentSpotIds: limitSpotIds([spotId, ...recentSpotIds]),
      }),
  };
}
