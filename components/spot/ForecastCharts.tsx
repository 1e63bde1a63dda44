import Thermometer from 'lucide-react-native/icons/thermometer';
import {useTranslation} from 'react-i18next';
import {
  buildWaterSeries,
  FORECAST_HORIZON_MS,
  formatMinuteOfDay,
  getUncertaintyStartTime,
  isOutsideWaterModel,
  type Forecast,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {useIsPaid} from '../../services/hooks/profile';
import type {DisplayedSpot} from '../../services/hooks/spots';
import {Notice} from '../common/Notice';
import {TemperatureChart} from './TemperatureChart';
import {WeekTeaser} from './WeekTeaser';

const HOUR_TICK_INTERVAL_MINUTES = 6 * 60;
const NOON_MINUTE_OF_DAY = 12 * 60;

interface ForecastChartsProps {
  spot: DisplayedSpot;
  forecast: Forecast | undefined;
  nowEpochMs: number;
}

export function ForecastCharts({
  spot,
  forecast,
  nowEpochMs,
}: ForecastChartsProps) {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const isPaid = useIsPaid();

  if (spot.type === 'lake') {
    return <Notice icon={Thermometer} text={t('spot.lakeText')} />;
  }
  if (!forecast) {
    return null;
  }
  if (isOutsideWaterModel(forecast)) {
    return <Notice icon={Thermometer} text={t('spot.uncoveredText')} />;
  }
  return (
    <>
      <TemperatureChart
        title={t('spot.next24Hours')}
        series={buildWaterSeries(
          forecast.observations,
          nowEpochMs,
          FORECAST_HORIZON_MS.free,
        )}
        getTickLabel={({minuteOfDay}) =>
          minuteOfDay % HOUR_TICK_INTERVAL_MINUTES === 0
            ? formatMinuteOfDay(minuteOfDay)
            : null
        }
      />
      {isPaid ? (
        <TemperatureChart
          title={t('spot.next7Days')}
          series={buildWaterSeries(
            forecast.observations,
            nowEpochMs,
            FORECAST_HORIZON_MS.paid,
          )}
          getTickLabel={({dayIndex, minuteOfDay}) =>
            minuteOfDay === NOON_MINUTE_OF_DAY
              ? formatDay(dayIndex, 'weekday')
              : null
          }
          uncertainFromEpochMs={getUncertaintyStartTime(forecast)}
        />
      ) : (
        <WeekTeaser />
      )}
    </>
  );
}
