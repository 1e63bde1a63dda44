/** The Log's private figures, which no group sees. */
import {getDayIndex, getWeekIndex} from './calendar';
import type {Dip} from './dip';
import {
  buildDipHistory,
  getSeasonEntries,
  groupByWeek,
  type DipHistory,
  type HistoryEntry,
  type WeekGroup,
} from './dip-history';
import {getSeason, type Season} from './season';
import {computeLongestStreak, computeStreak, findWeekRuns} from './streak';

const RECENT_WEEK_COUNT = 8;

export interface DipTotals {
  dipCount: number;
  totalDurationSec: number;
  /** From 0 to 1. */
  saunaShare: number;
  /** The most recent of the dips with the minimum temperature. */
  coldestDip: Dip | null;
}

export interface WeekCount {
  weekIndex: number;
  dipCount: number;
}

export interface StreakFigures {
  streakWeeks: number;
  longestStreakWeeks: number;
  /** Oldest first, ending with the current week. */
  recentWeeks: WeekCount[];
}

export function computeDipTotals(entries: readonly HistoryEntry[]): DipTotals {
  let totalDurationSec = 0;
  let saunaCount = 0;
  let coldestDip: Dip | null = null;
  let minTempC = Infinity;
  for (const {dip} of entries) {
    totalDurationSec += dip.durationSec;
    saunaCount += dip.sauna ? 1 : 0;
    if (dip.waterTempC !== null && dip.waterTempC < minTempC) {
      minTempC = dip.waterTempC;
      coldestDip = dip;
    }
  }
  const dipCount = entries.length;
  return {
    dipCount,
    totalDurationSec,
    saunaShare: dipCount && saunaCount / dipCount,
    coldestDip,
  };
}

export function findColdestDip(
  dips: readonly Dip[],
  nowEpochMs: number,
): Dip | null {
  const season = getSeason(getDayIndex(nowEpochMs));
  return computeDipTotals(getSeasonEntries(buildDipHistory(dips), season))
    .coldestDip;
}

function listWeekCounts(
  weeks: readonly WeekGroup[],
  firstWeekIndex: number,
  lastWeekIndex: number,
): WeekCount[] {
  const weeksInRange = weeks.filter(week => week.weekIndex >= firstWeekIndex);
  return Array.from(
    {length: lastWeekIndex - firstWeekIndex + 1},
    (_, offset) => {
      const weekIndex = firstWeekIndex + offset;
      const dipCount =
        weeksInRange.find(week => week.weekIndex === weekIndex)?.entries
          .length ?? 0;
      return {weekIndex, dipCount};
    },
  );
}

export function computeStreakFigures(
  history: DipHistory,
  todayIndex: number,
): StreakFigures {
  const runs = findWeekRuns(history.weeks);
  const weekIndex = getWeekIndex(todayIndex);
  return {
    streakWeeks: computeStreak(runs, weekIndex),
    longestStreakWeeks: computeLongestStreak(runs),
    recentWeeks: listWeekCounts(
      history.weeks,
      weekIndex - RECENT_WEEK_COUNT + 1,
      weekIndex,
    ),
  };
}

/** Returns the dip count of every week of `season`, oldest first. */
export function computeWeeklyCounts(
  history: DipHistory,
  season: Season,
): WeekCount[] {
  return listWeekCounts(
    groupByWeek(getSeasonEntries(history, season)),
    getWeekIndex(season.firstDayIndex),
    getWeekIndex(season.lastDayIndex),
  );
}
