import 'moment/locale/da';
import 'moment/locale/nb';
import 'moment/locale/sv';
import {
  convertFromCelsius,
  createDayMoment,
  DAY_MS,
  formatTimeOfDay,
  getDayIndex,
  getIsoWeekNumber,
  getMondayIndex,
  HOUR_MS,
  MINUTE_MS,
  roundNumber,
  type Language,
  type Season,
  type TemperatureUnit,
  type WaterTemperature,
  type WeekCount,
} from '../models';
import type {Resource} from './resources/en';
import {getTranslator} from '.';

export const MISSING_VALUE = '—';
export const MINUS_SIGN = '−';

type DatePattern = keyof Resource['datePatterns'];

function createFormatter(language: Language, unit: TemperatureUnit) {
  const t = getTranslator(language);
  const decimalSeparator = t('decimalSeparator');

  function formatNumber(value: number, decimalCount: number): string {
    return roundNumber(value, decimalCount)
      .toFixed(decimalCount)
      .replace('.', decimalSeparator)
      .replace('-', MINUS_SIGN);
  }

  function formatTemperatureWithSuffix(
    tempC: number | null,
    suffix: string,
  ): string {
    return tempC === null
      ? MISSING_VALUE
      : formatNumber(convertFromCelsius(tempC, unit), 1) + suffix;
  }

  function formatDay(dayIndex: number, pattern: DatePattern): string {
    return createDayMoment(dayIndex)
      .locale(language)
      .format(t(`datePatterns.${pattern}`));
  }

  function formatDate(epochMs: number, pattern: DatePattern): string {
    return formatDay(getDayIndex(epochMs), pattern);
  }

  return {
    unitSymbol: `°${unit}`,
    formatNumber,
    formatDay,
    formatDate,
    formatTemperatureNumber: (tempC: number | null) =>
      formatTemperatureWithSuffix(tempC, ''),
    formatDegrees: (tempC: number | null) =>
      formatTemperatureWithSuffix(tempC, '°'),
    formatTemperature: (tempC: number | null) =>
      formatTemperatureWithSuffix(tempC, `\u00a0°${unit}`),
    formatWind: (windMs: number | null) =>
      windMs === null ? MISSING_VALUE : `${formatNumber(windMs, 1)}\u00a0m/s`,
    formatWeekdayTime: (epochMs: number) =>
      `${formatDate(epochMs, 'weekday')} ${formatTimeOfDay(epochMs)}`,
    formatDateTime: (epochMs: number) =>
      `${formatDate(epochMs, 'weekdayDate')} · ${formatTimeOfDay(epochMs)}`,

    /** `weekday` 0 is Sunday. */
    formatWeekday: (weekday: number, pattern: DatePattern) =>
      formatDay(getMondayIndex(0) + weekday - 1, pattern),

    formatDistance(meters: number): string {
      return meters < 995
        ? `${Math.round(meters / 10) * 10} m`
        : `${formatNumber(meters / 1000, meters < 9950 ? 1 : 0)} km`;
    },

    /** Shows the two largest units: hours and minutes, or minutes and seconds. */
    formatDuration(durationSec: number): string {
      const hours = Math.floor(durationSec / 3600);
      const minutes = Math.floor(durationSec / 60) % 60;
      const seconds = hours > 0 ? 0 : durationSec % 60;
      return [
        hours > 0 && `${hours}\u00a0${t('units.hours')}`,
        (minutes > 0 || durationSec === 0) &&
          `${minutes}\u00a0${t('units.minutes')}`,
        seconds > 0 && `${seconds}\u00a0${t('units.seconds')}`,
      ]
        .filter(Boolean)
        .join(' ');
    },

    formatAge(ageMs: number): string {
      if (ageMs < 4 * HOUR_MS) {
        return t('age.minutes', {
          count: Math.max(0, Math.floor(ageMs / MINUTE_MS)),
        });
      }
      return ageMs < 2 * DAY_MS
        ? t('age.hours', {count: Math.floor(ageMs / HOUR_MS)})
        : t('age.days', {count: Math.floor(ageMs / DAY_MS)});
    },

    formatSeason({kind, startYear}: Season): string {
      const years =
        kind === 'winter'
          ? `${startYear}/${String(startYear + 1).slice(-2)}`
          : startYear;
      return `${t(`seasons.${kind}`)} ${years}`;
    },

    formatSeasonDates: ({firstDayIndex, lastDayIndex}: Season) =>
      `${formatDay(firstDayIndex, 'dateYear')} – ${formatDay(lastDayIndex, 'dateYear')}`,

    formatWeekCount: ({weekIndex, dipCount}: WeekCount) =>
      `${t('log.week', {number: getIsoWeekNumber(weekIndex)})}: ${t('common.dipCount', {count: dipCount})}`,

    formatSource(temperature: WaterTemperature): string {
      return temperature.source === 'estimate'
        ? t('spot.estimate')
        : t('spot.yourReading', {
            time: formatTimeOfDay(Date.parse(temperature.reading.takenAt)),
          });
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<`${Language}-${TemperatureUnit}`, Formatter>> =
  {};

export function getFormatter(
  language: Language,
  unit: TemperatureUnit,
): Formatter {
  return (formatters[`${language}-${unit}`] ??= createFormatter(
    language,
    unit,
  ));
}
