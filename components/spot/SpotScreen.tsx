import {useTranslation} from 'react-i18next';
import {
  findNearestObservation,
  SECOND_MS,
  selectWaterTemperature,
} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useSpotForecast} from '../../services/hooks/forecast';
import {useFormatter} from '../../services/hooks/formatter';
import {useCurrentSpotId} from '../../services/hooks/spots';
import {useCurrentTime} from '../../services/hooks/time';
import {Facts} from '../common/Facts';
import {Screen} from '../common/Screen';
import {Attribution} from './Attribution';
import {ForecastBanner} from './ForecastBanner';
import {ForecastCharts} from './ForecastCharts';
import {SpotActions} from './SpotActions';
import {SpotHeader} from './SpotHeader';
import {TemperatureHero} from './TemperatureHero';

/** Bounds how long an expired reading stays on an open screen. */
const RENDER_INTERVAL_MS = 10 * SECOND_MS;

export function SpotScreen() {
  const {t} = useTranslation();
  const account = useAccount();
  const {formatTemperature, formatWind} = useFormatter();
  const nowEpochMs = useCurrentTime(RENDER_INTERVAL_MS);
  const {query, sources} = useSpotForecast(useCurrentSpotId());
  const {spot, observations} = sources;
  const weather = findNearestObservation(observations, 'airTempC', nowEpochMs);

  return (
    <>
      <SpotHeader spot={spot} />
      <Screen
        hero={
          <TemperatureHero
            spot={spot}
            query={query}
            temperature={selectWaterTemperature(sources, nowEpochMs)}
          />
        }
        footer={<SpotActions spotId={spot.id} />}
        onRefresh={account.refreshData}>
        <ForecastBanner query={query} nowEpochMs={nowEpochMs} />
        <Facts
          facts={[
            {
              label: t('spot.air'),
              value: formatTemperature(weather?.airTempC ?? null),
            },
            {label: t('spot.wind'), value: formatWind(weather?.windMs ?? null)},
            {
              label: t('spot.feelsLike'),
              value: formatTemperature(weather?.feelsLikeC ?? null),
            },
          ]}
        />
        <ForecastCharts
          key={spot.id}
          spot={spot}
          forecast={query.data}
          nowEpochMs={nowEpochMs}
        />
        <Attribution />
      </Screen>
    </>
  );
}
