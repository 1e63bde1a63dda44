/** Sorts and groups dips once, for the Log and for the season statistics. */
import {getLocalTime, getWeekIndex} from './calendar';
import type {Dip} from './dip';
import {getSeason, type Season} from './season';

export type DipTiming = Pick<Dip, 'startedAt' | 'deleted'>;

export interface HistoryEntry<Item = Dip> {
  dip: Item;
  epochMs: number;
  dayIndex: number;
  minuteOfDay: number;
}

export interface WeekGroup<Item = Dip> {
  weekIndex: number;
  entries: HistoryEntry<Item>[];
}

interface SeasonGroup<Item = Dip> {
  season: Season;
  entries: HistoryEntry<Item>[];
}

/** Every array is ordered newest first and excludes tombstones. */
export interface DipHistory<Item = Dip> {
  entries: HistoryEntry<Item>[];
  weeks: WeekGroup<Item>[];
  seasons: SeasonGroup<Item>[];
}

/** Takes any order. Sorting within each week keeps the cost linear in the number of dips. */
export function groupByWeek<Item>(
  entries: readonly HistoryEntry<Item>[],
): WeekGroup<Item>[] {
  const groups = new Map<number, WeekGroup<Item>>();
  entries.forEach(entry => {
    const weekIndex = getWeekIndex(entry.dayIndex);
    const group = groups.get(weekIndex);
    if (group) {
      group.entries.push(entry);
    } else {
      groups.set(weekIndex, {weekIndex, entries: [entry]});
    }
  });
  groups.forEach(group =>
    group.entries.sort((left, right) => right.epochMs - left.epochMs),
  );
  return [...groups.values()].sort(
    (left, right) => right.weekIndex - left.weekIndex,
  );
}

function groupBySeason<Item>(
  sortedEntries: readonly HistoryEntry<Item>[],
): SeasonGroup<Item>[] {
  const groups: SeasonGroup<Item>[] = [];
  let group: SeasonGroup<Item> | undefined;
  for (const entry of sortedEntries) {
    if (!group || entry.dayIndex < group.season.firstDayIndex) {
      group = {season: getSeason(entry.dayIndex), entries: []};
      groups.push(group);
    }
    group.entries.push(entry);
  }
  return groups;
}

function createEntry<Item extends DipTiming>(dip: Item): HistoryEntry<Item> {
  const epochMs = Date.parse(dip.startedAt);
  const {dayIndex, minuteOfDay} = getLocalTime(epochMs);
  return {dip, epochMs, dayIndex, minuteOfDay};
}

export function buildDipHistory<Item extends DipTiming>(
  dips: readonly Item[],
): DipHistory<Item> {
  const weeks = groupByWeek(dips.filter(dip => !dip.deleted).map(createEntry));
  const entries = ([] as HistoryEntry<Item>[]).concat(
    ...weeks.map(week => week.entries),
  );
  return {entries, weeks, seasons: groupBySeason(entries)};
}

export function getSeasonEntries<Item>(
  history: DipHistory<Item>,
  season: Season,
): HistoryEntry<Item>[] {
  return (
    history.seasons.find(group => group.season.id === season.id)?.entries ?? []
  );
}

/** Returns the distinct spot ids of the latest dips, most recent first. */
export function listRecentSpotIds(
  history: DipHistory,
  maxCount: number,
): string[] {
  return [...new Set(history.entries.map(entry => entry.dip.spotId))].slice(
    0,
    maxCount,
  );
}
