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

export interface SeasonGroup<Item = Dip> {
  season: Season;
  entries: HistoryEntry<Item>[];
}

/** Every array is ordered newest first and excludes tombstones. */
export interface DipHistory<Item = Dip> {
  entries: HistoryEntry<Item>[];
  weeks: WeekGroup<Item>[];
  seasons: SeasonGroup<Item>[];
}

export function groupByWeek<Item>(
  sortedEntries: readonly HistoryEntry<Item>[],
): WeekGroup<Item>[] {
  const groups: WeekGroup<Item>[] = [];
  let group: WeekGroup<Item> | undefined;
  for (const entry of sortedEntries) {
    const weekIndex = getWeekIndex(entry.dayIndex);
    if (group?.weekIndex !== weekIndex) {
      group = {weekIndex, entries: []};
      groups.push(group);
    }
    group.entries.push(entry);
  }
  return groups;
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

export function buildDipHistory<Item extends DipTiming>(
  dips: readonly Item[],
): DipHistory<Item> {
  const entries = dips
    .filter(dip => !dip.deleted)
    .map(dip => {
      const epochMs = Date.parse(dip.startedAt);
      const {dayIndex, minuteOfDay} = getLocalTime(epochMs);
      return {dip, epochMs, dayIndex, minuteOfDay};
    })
    .sort((left, right) => right.epochMs - left.epochMs);
  return {
    entries,
    weeks: groupByWeek(entries),
    seasons: groupBySeason(entries),
  };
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
