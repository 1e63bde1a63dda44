import {z} from 'zod';
import {createDayMoment, parseIsoDate} from './calendar';
import {getSeasonEntries, type DipHistory} from './dip-history';
import {createIssueOptions} from './errors';
import {
  createIntegerSchema,
  createIntegerTextSchema,
  type NumberRange,
} from './fields';
import {getSeason, SEASON_KINDS, type Season} from './season';

export const GOAL_RANGE: NumberRange = {min: 1, max: 999};

export const seasonPlanInputSchema = z.object({
  kind: z.enum(SEASON_KINDS),
  goal: createIntegerSchema(GOAL_RANGE),
  weekdays: z
    .array(createIntegerSchema({min: 0, max: 6}))
    .min(1, createIssueOptions('weekdays_required'))
    .max(7)
    .transform(weekdays => [...new Set(weekdays)].sort()),
});
export type SeasonPlanInput = z.infer<typeof seasonPlanInputSchema>;

export const seasonPlanFormSchema = seasonPlanInputSchema.extend({
  goal: createIntegerTextSchema(GOAL_RANGE),
});

export interface SeasonPlan extends SeasonPlanInput {
  id: string;
  userId: string;
  /** YYYY-MM-DD. Both bounds are inclusive. */
  start: string;
  end: string;
}

export interface PlanProgress {
  dipCount: number;
  remainingCount: number;
  /** The planned days from today to the season's end that have no dip, in order. */
  upcomingDayIndexes: number[];
  /** The number of dips by which one dip on each upcoming day misses the goal. */
  shortfallCount: number;
}

export function getPlanSeason(plan: SeasonPlan): Season {
  return getSeason(parseIsoDate(plan.start));
}

export function computePlanProgress(
  {goal, weekdays}: Pick<SeasonPlan, 'goal' | 'weekdays'>,
  season: Season,
  history: DipHistory,
  todayIndex: number,
): PlanProgress {
  const entries = getSeasonEntries(history, season);
  const activeDayIndexes = new Set(entries.map(entry => entry.dayIndex));
  const upcomingDayIndexes: number[] = [];
  const firstDayIndex = Math.max(todayIndex, season.firstDayIndex);
  for (
    let dayIndex = firstDayIndex;
    dayIndex <= season.lastDayIndex;
    dayIndex++
  ) {
    if (
      weekdays.includes(createDayMoment(dayIndex).day()) &&
      !activeDayIndexes.has(dayIndex)
    ) {
      upcomingDayIndexes.push(dayIndex);
    }
  }
  const remainingCount = Math.max(0, goal - entries.length);
  return {
    dipCount: entries.length,
    remainingCount,
    upcomingDayIndexes,
    shortfallCount: Math.max(0, remainingCount - upcomingDayIndexes.length),
  };
}
