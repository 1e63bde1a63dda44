import {area, line} from 'd3-shape';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, Line, Path} from 'react-native-svg';
import {
  computeAxisRange,
  convertFromCelsius,
  getLocalTime,
  type SeriesPoint,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {useTemperatureUnit} from '../../services/hooks/profile';
import {layout, useColors} from '../../stylesheets';
import {Chart, type ChartScales} from '../common/Chart';
import {Caption, Heading} from '../common/Text';

interface TemperatureChartProps {
  title: string;
  series: SeriesPoint[];
  /** Returns null for a point without a tick. */
  getTickLabel(localTime: ReturnType<typeof getLocalTime>): string | null;
  uncertainFromEpochMs?: number;
}

export function TemperatureChart({
  title,
  series,
  getTickLabel,
  uncertainFromEpochMs = Infinity,
}: TemperatureChartProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const unit = useTemperatureUnit();
  const {formatNumber, formatTemperature, formatWeekdayTime} = useFormatter();
  const temperatures = series.flatMap(point => point.tempC ?? []);
  const minTempC = Math.min(...temperatures);
  const maxTempC = Math.max(...temperatures);
  const summary = t('spot.chartRange', {
    min: formatTemperature(minTempC),
    max: formatTemperature(maxTempC),
  });
  const xTicks = series.flatMap((point, index) => {
    const label = getTickLabel(getLocalTime(point.epochMs));
    return label === null ? [] : {index, label};
  });
  const hasValue = (point: SeriesPoint) => point.tempC !== null;
  const isUncertain = (point: SeriesPoint) =>
    hasValue(point) && point.epochMs > uncertainFromEpochMs;
  const isCertain = (point: SeriesPoint) =>
    hasValue(point) && !isUncertain(point);

  function describePoint(index: number): string {
    const point = series[index];
    return point
      ? `${formatWeekdayTime(point.epochMs)} · ${formatTemperature(point.tempC)}`
      : '';
  }

  function renderMarks({xScale, yScale, selectedIndex}: ChartScales) {
    const [bottom = 0, top] = yScale.range();
    const getX = (_: SeriesPoint, index: number) => xScale(index);
    const getY = (point: SeriesPoint) =>
      yScale(convertFromCelsius(point.tempC ?? 0, unit));
    const strokeProps = {
      fill: 'none',
      stroke: colors.accent,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    } as const;
    const selectedPoint = series[selectedIndex ?? -1];
    const selectedX = xScale(selectedIndex ?? 0);
    return (
      <>
        <Path
          d={area(getX, bottom, getY).defined(isCertain)(series) ?? ''}
          fill={colors.accent}
          opacity={0.12}
        />
        <Path
          d={line(getX, getY).defined(isCertain)(series) ?? ''}
          {...strokeProps}
        />
        <Path
          d={line(getX, getY).defined(isUncertain)(series) ?? ''}
          {...strokeProps}
          strokeDasharray="1 5"
        />
        {selectedPoint && (
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={top}
            y2={bottom}
            stroke={colors.outline}
          />
        )}
        {selectedPoint && hasValue(selectedPoint) && (
          <Circle
            cx={selectedX}
            cy={getY(selectedPoint)}
            r={5}
            {...strokeProps}
            fill={colors.background}
          />
        )}
      </>
    );
  }

  return (
    <View>
      <Heading>{title}</Heading>
      {temperatures.length === 0 ? (
        <Caption>{t('spot.chartEmpty')}</Caption>
      ) : (
        <View style={layout.stack}>
          <Chart
            height={136}
            pointCount={series.length}
            xTicks={xTicks}
            yDomain={computeAxisRange(minTempC, maxTempC, unit)}
            formatYTick={value => `${formatNumber(value, 0)}°`}
            summary={summary}
            textAlternative={[
              title,
              summary,
              ...xTicks.map(({index}) => describePoint(index)),
            ].join('. ')}
            describePoint={describePoint}
            renderMarks={renderMarks}
          />
          {series.some(isUncertain) && (
            <Caption variant="footnote">{t('spot.lessCertain')}</Caption>
          )}
        </View>
      )}
    </View>
  );
}
