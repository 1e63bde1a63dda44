import {z} from 'zod';
import {createIssueOptions} from './errors';
import {createPastTimeSchema, timestampSchema} from './fields';
import {syncedRecordSchema} from './synced-record';
import {
  createTemperatureTextSchema,
  waterTemperatureSchema,
  type TemperatureUnit,
} from './temperature';
import {formatTimestamp, type Clock} from './time';

export const readingSchema = syncedRecordSchema.extend({
  tempC: waterTemperatureSchema,
  takenAt: timestampSchema,
});

export type UserReading = z.infer<typeof readingSchema> & {userId: string};

export function createReadingFormSchema(unit: TemperatureUnit, clock: Clock) {
  return z.object({
    tempC: createTemperatureTextSchema(unit).pipe(
      z.number(createIssueOptions('temperature_required')),
    ),
    takenAt: createPastTimeSchema(clock).transform(formatTimestamp),
  });
}
