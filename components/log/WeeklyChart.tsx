import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {
  computeWeeklyCounts,
  getIsoWeekNumber,
  type DipHistory,
  type Season,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {useColors} from '../../stylesheets';
import {Chart, type ChartScales} from '../common/Chart';

const TICK_INTERVAL_WEEKS = 4;
const BAR_WIDTH_RATIO = 0.7;

export function WeeklyChart({
  history,
  season,
}: {
  history: DipHistory;
  season: Season;
}) {
  const {t} = useTranslation();
  const {formatSeason, formatWeekCount} = useFormatter();
  const colors = useColors();
  const weeks = computeWeeklyCounts(history, season);
  const descriptions = weeks.map(formatWeekCount);
  const summary = t('log.weeklySummary', {season: formatSeason(season)});

  function renderBars({xScale, yScale, selectedIndex}: ChartScales) {
    const barWidth = (xScale(1) - xScale(0)) * BAR_WIDTH_RATIO;
    return weeks.map(({weekIndex, dipCount}, index) => (
      <Rect
        key={weekIndex}
        x={xScale(index) - barWidth / 2}
        y={yScale(dipCount)}
        width={barWidth}
        height={yScale(0) - yScale(dipCount)}
        rx={2}
        fill={index === selectedIndex ? colors.text : colors.accent}
      />
    ));
  }

  return (
    <Chart
      height={112}
      pointCount={weeks.length}
      xPadding={0.5}
      xTicks={weeks
        .map(({weekIndex}, index) => ({
          index,
          label: String(getIsoWeekNumber(weekIndex)),
        }))
        .filter(({index}) => index % TICK_INTERVAL_WEEKS === 0)}
      yDomain={[0, Math.max(2, ...weeks.map(week => week.dipCount))]}
      formatYTick={String}
      summary={summary}
      textAlternative={[summary, ...descriptions].join('. ')}
      describePoint={index => descriptions[index] ?? ''}
      renderMarks={renderBars}
    />
  );
}
