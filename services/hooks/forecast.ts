import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {MINUTE_MS} from '../../models';
import {useAccount} from '../contexts/account-context';
import {useSpot} from './spots';
import {useStoreField} from './store';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30_000;

/** Returns the forecast query of a spot, and the inputs of `selectWaterTemperature`. */
export function useSpotForecast(spotId: string) {
  const {api, log} = useAccount();
  const spot = useSpot(spotId);
  const readings = useStoreField(log.readings, 'rows');
  const query = useQuery({
    queryKey: ['forecast', spotId],
    queryFn: () => api.getForecast(spotId),
    staleTime: MINUTE_MS,
    refetchInterval: ({state}) =>
      state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS,
  });
  const forecast = query.data;
  const sources = useMemo(
    () => ({spot, readings, observations: forecast?.observations ?? []}),
    [spot, readings, forecast],
  );
  return {query, sources};
}
