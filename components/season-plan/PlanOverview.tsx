import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  computePlanProgress,
  getPlanSeason,
  WEEKDAYS_FROM_MONDAY,
  type SeasonPlan,
} from '../../models';
import {useDipHistory} from '../../services/hooks/dip-history';
import {useFormatter} from '../../services/hooks/formatter';
import {useTodayIndex} from '../../services/hooks/time';
import {Facts} from '../common/Facts';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {ProgressBar} from '../common/ProgressBar';
import {Caption, Heading} from '../common/Text';
import {ShortfallNotice} from './ShortfallNotice';

export function PlanOverview({plan}: {plan: SeasonPlan}) {
  const {t} = useTranslation();
  const {formatDay, formatSeason, formatSeasonDates, formatWeekday} =
    useFormatter();
  const todayIndex = useTodayIndex();
  const season = getPlanSeason(plan);
  const progress = computePlanProgress(
    plan,
    season,
    useDipHistory(),
    todayIndex,
  );
  const [nextDayIndex] = progress.upcomingDayIndexes;
  const weekdayNames = WEEKDAYS_FROM_MONDAY.filter(weekday =>
    plan.weekdays.includes(weekday),
  ).map(weekday => formatWeekday(weekday, 'longWeekday'));

  function describeNextDay(): string {
    if (nextDayIndex === undefined) {
      return t('plan.noNextDip');
    }
    return nextDayIndex === todayIndex
      ? t('plan.today')
      : formatDay(nextDayIndex, 'longDate');
  }

  return (
    <>
      <View>
        <Heading variant="display">{formatSeason(season)}</Heading>
        <Caption>{formatSeasonDates(season)}</Caption>
      </View>
      <ProgressBar
        label={t('plan.title')}
        fraction={progress.dipCount / plan.goal}
      />
      <Facts
        facts={[
          {label: t('plan.done'), value: String(progress.dipCount)},
          {label: t('plan.remaining'), value: String(progress.remainingCount)},
          {label: t('plan.goal'), value: String(plan.goal)},
        ]}
      />
      {progress.remainingCount === 0 && (
        <Notice icon={CircleCheck} text={t('plan.reached')} />
      )}
      {todayIndex > season.lastDayIndex ? (
        <Notice text={t('plan.ended')} />
      ) : (
        <ShortfallNotice progress={progress} />
      )}
      <View>
        <ListRow
          icon={CalendarCheck}
          title={t('plan.nextDip')}
          subtitle={describeNextDay()}
        />
        <ListRow
          icon={CalendarDays}
          title={t('plan.weekdays')}
          subtitle={weekdayNames.join(', ')}
        />
      </View>
    </>
  );
}
