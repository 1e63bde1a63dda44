import {z} from 'zod';
import {createIssueOptions} from './errors';
import {parseDecimal, roundNumber, type NumberRange} from './fields';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const WATER_TEMPERATURE_RANGE_C: NumberRange = {min: -2, max: 35};

/** A smaller span would make model noise look like a trend. */
const MIN_AXIS_SPAN_C = 2;
const WIND_CHILL_MAX_AIR_TEMP_C = 10;
const WIND_CHILL_MIN_WIND_MS = 1.3;
const UNIT_SUFFIX_PATTERN = /(?:[°º˚]|grader|degrees)? ?([cf℃℉])?$/i;

export function convertFromCelsius(
  tempC: number,
  unit: TemperatureUnit,
): number {
  return unit === 'C' ? tempC : tempC * 1.8 + 32;
}

/** Returns °C at the stored precision of 0.01. */
export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return roundNumber(unit === 'C' ? value : (value - 32) / 1.8, 2);
}

/** Returns °C, or null when `text` is no number. A unit written in `text` overrides `unit`. */
export function parseTemperature(
  text: string,
  unit: TemperatureUnit,
): number | null {
  const trimmedText = text.trim();
  const value = parseDecimal(trimmedText.replace(UNIT_SUFFIX_PATTERN, ''));
  if (value === null) {
    return null;
  }
  const unitSymbol = UNIT_SUFFIX_PATTERN.exec(trimmedText)?.[1] ?? unit;
  return convertToCelsius(value, /[f℉]/i.test(unitSymbol) ? 'F' : 'C');
}

/** Returns whole degrees of `unit` around both temperatures, widened on the side that is nearer to them. */
export function computeAxisRange(
  minTempC: number,
  maxTempC: number,
  unit: TemperatureUnit,
): [number, number] {
  const minSpan =
    convertFromCelsius(MIN_AXIS_SPAN_C, unit) - convertFromCelsius(0, unit);
  const center = convertFromCelsius((minTempC + maxTempC) / 2, unit);
  let lower = Math.floor(convertFromCelsius(minTempC, unit));
  let upper = Math.ceil(convertFromCelsius(maxTempC, unit));
  while (upper - lower < minSpan) {
    if (center - lower < upper - center) {
      lower--;
    } else {
      upper++;
    }
  }
  return [lower, upper];
}

/** Applies the JAG/TI wind chill formula within its domain, and returns `airTempC` outside it. */
export function computeFeelsLikeTemperature(
  airTempC: number,
  windMs: number,
): number {
  if (
    airTempC > WIND_CHILL_MAX_AIR_TEMP_C ||
    windMs <= WIND_CHILL_MIN_WIND_MS
  ) {
    return airTempC;
  }
  const windFactor = (windMs * 3.6) ** 0.16;
  return 13.12 + 0.6215 * airTempC + (0.3965 * airTempC - 11.37) * windFactor;
}

export const waterTemperatureSchema = z
  .number(createIssueOptions('temperature_not_numeric'))
  .overwrite(tempC => convertToCelsius(tempC, 'C'))
  .min(
    WATER_TEMPERATURE_RANGE_C.min,
    createIssueOptions('temperature_out_of_range'),
  )
  .max(
    WATER_TEMPERATURE_RANGE_C.max,
    createIssueOptions('temperature_out_of_range'),
  );

/** Yields °C, or null for blank text. */
export function createTemperatureTextSchema(unit: TemperatureUnit) {
  return z
    .string()
    .transform(text =>
      text.trim() === '' ? null : (parseTemperature(text, unit) ?? NaN),
    )
    .pipe(waterTemperatureSchema.nullable());
}
