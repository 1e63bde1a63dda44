import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  computePlanProgress,
  getCurrentOrNextSeason,
  getSeason,
  GOAL_RANGE,
  SEASON_KINDS,
  seasonPlanFormSchema,
  WEEKDAYS_FROM_MONDAY,
} from '../../models';
import {useDipHistory} from '../../services/hooks/dip-history';
import {useFormatter} from '../../services/hooks/formatter';
import {
  useSaveSeasonPlan,
  useSeasonPlan,
} from '../../services/hooks/season-plan';
import {useTodayIndex} from '../../services/hooks/time';
import {Field} from '../common/forms/Field';
import {FormScreen} from '../common/forms/FormScreen';
import {IntegerField} from '../common/forms/IntegerField';
import {SegmentedControl} from '../common/SegmentedControl';
import type {ScreenProps} from '../routes';
import {ShortfallNotice} from './ShortfallNotice';

const DEFAULT_GOAL = 20;

function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter(value => value !== weekday)
    : [...weekdays, weekday].sort();
}

export function PlanFormScreen({navigation}: ScreenProps<'PlanForm'>) {
  const {t} = useTranslation();
  const {formatSeasonDates, formatWeekday} = useFormatter();
  const todayIndex = useTodayIndex();
  const history = useDipHistory();
  const saveMutation = useSaveSeasonPlan();
  const {
    kind = getSeason(todayIndex).kind,
    goal = DEFAULT_GOAL,
    weekdays = [],
  } = useSeasonPlan().data ?? {};
  const form = useForm({
    resolver: zodResolver(seasonPlanFormSchema),
    defaultValues: {kind, goal: String(goal), weekdays},
  });
  const {control} = form;
  const {field: kindField} = useController({control, name: 'kind'});
  const {field: weekdaysField, fieldState: weekdaysState} = useController({
    control,
    name: 'weekdays',
  });
  const draft = seasonPlanFormSchema.safeParse(useWatch({control})).data;
  const season = getCurrentOrNextSeason(kindField.value, todayIndex);

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={plan => saveMutation.mutateAsync(plan)}
      onSuccess={navigation.goBack}>
      <Field label={t('plan.season')} hint={formatSeasonDates(season)}>
        <SegmentedControl
          label={t('plan.season')}
          options={SEASON_KINDS.map(value => ({
            value,
            label: t(`seasons.${value}`),
          }))}
          selectedValues={[kindField.value]}
          onPress={kindField.onChange}
        />
      </Field>
      <IntegerField
        name="goal"
        label={t('plan.goal')}
        unit={t('plan.goalUnit')}
        range={GOAL_RANGE}
        step={1}
      />
      <Field label={t('plan.weekdays')} error={weekdaysState.error}>
        <SegmentedControl
          role="checkbox"
          label={t('plan.weekdays')}
          options={WEEKDAYS_FROM_MONDAY.map(value => ({
            value,
            label: formatWeekday(value, 'weekday'),
            accessibilityLabel: formatWeekday(value, 'longWeekday'),
          }))}
          selectedValues={weekdaysField.value}
          onPress={weekday =>
            weekdaysField.onChange(toggleWeekday(weekdaysField.value, weekday))
          }
        />
      </Field>
      {draft && (
        <ShortfallNotice
          progress={computePlanProgress(draft, season, history, todayIndex)}
        />
      )}
    </FormScreen>
  );
}
