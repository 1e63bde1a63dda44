/** Field schemas that several records and forms share. */
import {z} from 'zod';
import {createIssueOptions} from './errors';
import {formatTimestamp, type Clock} from './time';

const MIN_EPOCH_MS = Date.UTC(1900, 0);
const MAX_EPOCH_MS = Date.UTC(9000, 0);

export const idSchema = z.guid().toLowerCase();

/** Accepts any ISO 8601 offset and yields UTC with milliseconds, so timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(Date.parse)
  .pipe(z.number().min(MIN_EPOCH_MS).max(MAX_EPOCH_MS))
  .transform(formatTimestamp);

/** Validates a form's time, in epoch milliseconds. `initialEpochMs` passes even when it is ahead of `clock`. */
export function createPastTimeSchema(clock: Clock, initialEpochMs?: number) {
  return z
    .number(createIssueOptions('time_invalid'))
    .min(MIN_EPOCH_MS)
    .refine(
      epochMs => epochMs === initialEpochMs || epochMs <= clock.getTime(),
      createIssueOptions('time_in_future'),
    );
}

/** Composes to NFC, collapses white space, and removes control, bidirectional and zero-width characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/gu, '')
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** `maxLength` counts code points after normalization. */
export function createNameSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1, createIssueOptions('name_required'))
    .refine(
      name => [...name].length <= maxLength,
      createIssueOptions('name_too_long'),
    );
}

export interface NumberRange {
  min: number;
  max: number;
}

export function clampNumber(value: number, {min, max}: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half away from zero, and never returns −0. */
export function roundNumber(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return (
    (Math.sign(value) * Math.round(Math.abs(value) * factor + 1e-9)) / factor ||
    0
  );
}

/** Parses a decimal with a point or comma, and any dash as its sign. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const match = /^([+\-\u2010-\u2015\u2212]?)\s*(\d+[.,]?\d*|[.,]\d+)$/.exec(
    normalizeText(text),
  );
  if (!match) {
    return null;
  }
  const [, sign, digits = ''] = match;
  const magnitude = Number(digits.replace(',', '.'));
  if (!Number.isFinite(magnitude)) {
    return null;
  }
  return sign && sign !== '+' ? 0 - magnitude : magnitude;
}

export function createIntegerSchema({min, max}: NumberRange) {
  return z.int(createIssueOptions('integer_out_of_range')).min(min).max(max);
}

export function createIntegerTextSchema(range: NumberRange) {
  return z.string().transform(parseDecimal).pipe(createIntegerSchema(range));
}
