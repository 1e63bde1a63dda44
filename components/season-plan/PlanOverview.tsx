import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {WEEKDAYS_FROM_MONDAY, type SeasonPlan} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {usePlanProgress} from '../../services/hooks/season-plan';
import {layout} from '../../stylesheets';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {ProgressBar} from '../common/ProgressBar';
import {Heading} from '../common/Text';
import {ShortfallNotice} from './ShortfallNotice';

export function PlanOverview({plan}: {plan: SeasonPlan}) {
  const {t} = useTranslation();
  const {formatDay, formatSeasonDates, formatWeekday} = useFormatter();
  const {season, progress, todayIndex} = usePlanProgress(plan);
  const [nextDayIndex] = progress.upcomingDayIndexes;
  const progressText = t('plan.progress', {
    done: progress.dipCount,
    goal: t('common.dipCount', {count: plan.goal}),
  });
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
      <View style={layout.stack}>
        <Heading>{progressText}</Heading>
        <ProgressBar
          label={progressText}
          fraction={progress.dipCount / plan.goal}
        />
      </View>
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
          icon={Repeat}
          title={t('plan.weekdays')}
          subtitle={weekdayNames.join(', ')}
        />
        <ListRow
          icon={CalendarRange}
          title={t('plan.season')}
          subtitle={formatSeasonDates(season)}
        />
      </View>
    </>
  );
}
