/**
 * The Europe/Oslo calendar, which defines day, ISO week and time of day for every spot.
 * Days and weeks are consecutive integers, so rules over a large log allocate no date objects.
 */
import moment from 'moment-timezone/moment-timezone';
import timeZoneData from '../assets/time-zone.json';
import {DAY_MS, MINUTE_MS} from './time';

export const TIME_ZONE = 'Europe/Oslo';
const DAYS_PER_WEEK = 7;
/** Weekday numbers (0 is Sunday) in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Day index 0, 1970-01-01, is a Thursday. */
const EPOCH_DAYS_AFTER_MONDAY = 3;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
/** Shorter than the time between any two of the zone's transitions. */
const OFFSET_PERIOD_MS = 14 * DAY_MS;
const DATE_FORMAT = 'YYYY-MM-DD';

function loadTimeZone() {
  moment.tz.load(timeZoneData);
  const zone = moment.tz.zone(TIME_ZONE);
  if (!zone) {
    throw new Error(`assets/time-zone.json does not define ${TIME_ZONE}`);
  }
  return zone;
}

const timeZone = loadTimeZone();

export function createLocalMoment(epochMs: number): moment.Moment {
  return moment.tz(epochMs, TIME_ZONE);
}

/** Parses an ISO 8601 date or date-time without an offset. Returns NaN for other text. */
export function parseLocalTime(text: string): number {
  return moment.tz(text, moment.ISO_8601, true, TIME_ZONE).valueOf();
}

/** Holds the offset of each period, or null for a period that contains a transition. */
const offsetsByPeriod = new Map<number, number | null>();

/** Returns minutes west of UTC. The cache avoids a binary search per dip, half the cost of grouping a log. */
function getZoneOffset(epochMs: number): number {
  const periodIndex = Math.floor(epochMs / OFFSET_PERIOD_MS);
  let offset = offsetsByPeriod.get(periodIndex);
  if (offset === undefined) {
    const startOffset = timeZone.utcOffset(periodIndex * OFFSET_PERIOD_MS);
    const endOffset = timeZone.utcOffset((periodIndex + 1) * OFFSET_PERIOD_MS);
    offset = startOffset === endOffset ? startOffset : null;
    offsetsByPeriod.set(periodIndex, offset);
  }
  return offset ?? timeZone.utcOffset(epochMs);
}

export function getLocalTime(epochMs: number): {
  dayIndex: number;
  minuteOfDay: number;
} {
  const minuteIndex = Math.floor(epochMs / MINUTE_MS) - getZoneOffset(epochMs);
  const dayIndex = Math.floor(minuteIndex / MINUTES_PER_DAY);
  return {dayIndex, minuteOfDay: minuteIndex - dayIndex * MINUTES_PER_DAY};
}

export function getDayIndex(epochMs: number): number {
  return getLocalTime(epochMs).dayIndex;
}

export function getWeekIndex(dayIndex: number): number {
  return Math.floor((dayIndex + EPOCH_DAYS_AFTER_MONDAY) / DAYS_PER_WEEK);
}

export function getMondayIndex(weekIndex: number): number {
  return weekIndex * DAYS_PER_WEEK - EPOCH_DAYS_AFTER_MONDAY;
}

/** Returns a UTC moment with the calendar fields of `dayIndex`. */
export function createDayMoment(dayIndex: number): moment.Moment {
  return moment.utc(dayIndex * DAY_MS);
}

export function getIsoWeekNumber(weekIndex: number): number {
  return createDayMoment(getMondayIndex(weekIndex)).isoWeek();
}

export function formatIsoDate(dayIndex: number): string {
  return createDayMoment(dayIndex).format(DATE_FORMAT);
}

/** Returns the day index of a YYYY-MM-DD date. */
export function parseIsoDate(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the time of local midnight at the start of `dayIndex`. */
export function getDayStartTime(dayIndex: number): number {
  return parseLocalTime(formatIsoDate(dayIndex));
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(field => String(field).padStart(2, '0'))
    .join(':');
}

export function formatTimeOfDay(epochMs: number): string {
  return formatMinuteOfDay(getLocalTime(epochMs).minuteOfDay);
}
