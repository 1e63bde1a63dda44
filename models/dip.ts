import {z} from 'zod';
import {createIssueOptions} from './errors';
import {
  createPastTimeSchema,
  parseDecimal,
  timestampSchema,
  type NumberRange,
} from './fields';
import {spotIdSchema} from './spot';
import {syncedRecordSchema} from './synced-record';
import {
  createTemperatureTextSchema,
  waterTemperatureSchema,
  type TemperatureUnit,
} from './temperature';
import {formatTimestamp, type Clock} from './time';

export const DIP_DURATION_RANGE_SEC: NumberRange = {min: 5, max: 3600};
export const DEFAULT_DIP_DURATION_SEC = 120;

const durationSchema = z
  .number(createIssueOptions('duration_not_numeric'))
  .min(DIP_DURATION_RANGE_SEC.min, createIssueOptions('duration_out_of_range'))
  .max(DIP_DURATION_RANGE_SEC.max, createIssueOptions('duration_out_of_range'))
  .int();

export const dipSchema = syncedRecordSchema.extend({
  startedAt: timestampSchema,
  durationSec: durationSchema,
  waterTempC: waterTemperatureSchema.nullable().default(null),
  sauna: z.boolean(),
  healthSampleId: z
    .string()
    .regex(/^[!-~]{1,128}$/)
    .nullable()
    .default(null),
});

export type Dip = z.infer<typeof dipSchema> & {userId: string};

export interface DurationText {
  minutes: string;
  seconds: string;
}

/** Returns whole seconds, or null when a field is no number. `minutes` may be decimal or M:SS. */
export function parseDuration({minutes, seconds}: DurationText): number | null {
  const [, minutesText = minutes, secondsText = seconds] =
    /^\s*(\d+):(\d\d)\s*$/.exec(minutes) ?? [];
  const minuteCount = parseDecimal(minutesText.trim() || '0');
  const secondCount = parseDecimal(secondsText.trim() || '0');
  if (
    minuteCount === null ||
    secondCount === null ||
    minuteCount < 0 ||
    secondCount < 0
  ) {
    return null;
  }
  return Math.round(minuteCount * 60 + secondCount);
}

export function formatDurationText(durationSec: number): DurationText {
  return {
    minutes: String(Math.floor(durationSec / 60)),
    seconds: String(durationSec % 60).padStart(2, '0'),
  };
}

/**
 * `waterTempC` is undefined until the user edits it, so that a prefilled or saved temperature
 * never passes through its rounded display text.
 */
export function createDipFormSchema(
  unit: TemperatureUnit,
  clock: Clock,
  initialStartEpochMs?: number,
) {
  return z.object({
    spotId: spotIdSchema,
    startedAt: createPastTimeSchema(clock, initialStartEpochMs).transform(
      formatTimestamp,
    ),
    durationSec: z
      .object({minutes: z.string(), seconds: z.string()})
      .transform(parseDuration)
      .pipe(durationSchema),
    waterTempC: createTemperatureTextSchema(unit).optional(),
    sauna: z.boolean(),
  });
}
