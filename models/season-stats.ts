/** The numbers that the Log header and the leaderboards share. */
import {formatMinuteOfDay, getDayIndex, getWeekIndex} from './calendar';
import {
  buildDipHistory,
  type DipHistory,
  type DipTiming,
  type HistoryEntry,
} from './dip-history';
import {getSeason} from './season';
import {
  computeStreak,
  findWeekRuns,
  isRunExpired,
  type WeekRun,
} from './streak';

interface SeasonCounts {
  dips: number;
  activeDays: number;
  /** HH:MM, or null without dips. */
  earliestDipTime: string | null;
}

export interface SeasonStats extends SeasonCounts {
  season: string;
  streakWeeks: number;
}

/**
 * Determines SeasonStats on the day of its creation and on every later day. Its size does not
 * depend on the length of the log. The server stores it, so a change of shape needs a migration.
 */
export interface DipSummary {
  weekRuns: WeekRun[];
  countsBySeason: Record<string, SeasonCounts>;
}

const EMPTY_COUNTS: SeasonCounts = {
  dips: 0,
  activeDays: 0,
  earliestDipTime: null,
};

function countEntries(
  entries: readonly HistoryEntry<DipTiming>[],
): SeasonCounts {
  return {
    dips: entries.length,
    activeDays: new Set(entries.map(entry => entry.dayIndex)).size,
    earliestDipTime: formatMinuteOfDay(
      entries.reduce(
        (earliest, entry) => Math.min(earliest, entry.minuteOfDay),
        Infinity,
      ),
    ),
  };
}

export function summarizeHistory(
  history: DipHistory<DipTiming>,
  todayIndex: number,
): DipSummary {
  return {
    weekRuns: findWeekRuns(history.weeks).filter(
      run => !isRunExpired(run, getWeekIndex(todayIndex)),
    ),
    countsBySeason: Object.fromEntries(
      history.seasons
        .filter(({season}) => season.lastDayIndex >= todayIndex)
        .map(({season, entries}) => [season.id, countEntries(entries)]),
    ),
  };
}

export function resolveSeasonStats(
  summary: DipSummary,
  todayIndex: number,
): SeasonStats {
  const season = getSeason(todayIndex).id;
  return {
    season,
    ...(summary.countsBySeason[season] ?? EMPTY_COUNTS),
    streakWeeks: computeStreak(summary.weekRuns, getWeekIndex(todayIndex)),
  };
}

export function computeSeasonStats(
  dips: readonly DipTiming[],
  nowEpochMs: number,
): SeasonStats {
  const todayIndex = getDayIndex(nowEpochMs);
  return resolveSeasonStats(
    summarizeHistory(buildDipHistory(dips), todayIndex),
    todayIndex,
  );
}
