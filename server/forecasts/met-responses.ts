/** Parses MET Norway's GeoJSON bodies into hourly steps. Each function throws on a malformed body. */
import {z} from 'zod';
import {
  formatTimestamp,
  HOUR_MS,
  roundNumber,
  timestampSchema,
} from '../../models';

export interface WaterStep {
  time: string;
  waterTempC: number | null;
}

export interface AirStep {
  time: string;
  airTempC: number;
  windMs: number;
}

const MAX_INTERPOLATION_HOURS = 6;

// The bounds reject fill values and other units.
const detailsSchema = z.object({
  sea_water_temperature: z.number().min(-5).max(45).nullish(),
  air_temperature: z.number().min(-70).max(60).nullish(),
  wind_speed: z.number().min(0).max(120).nullish(),
});

const bodySchema = z.object({
  properties: z.object({
    meta: z.object({error: z.string().optional()}),
    timeseries: z
      .array(
        z.object({
          time: timestampSchema,
          data: z.object({
            instant: z.object({details: detailsSchema.default({})}),
          }),
        }),
      )
      .refine(
        steps =>
          steps.every(
            (step, index) => step.time > (steps[index - 1]?.time ?? ''),
          ),
        'expected ascending times',
      ),
  }),
});

/** Returns no steps for a position that the ocean model does not cover. */
export function parseOceanForecast(body: unknown): WaterStep[] {
  const {meta, timeseries} = bodySchema.parse(body).properties;
  if (timeseries.length === 0 && meta.error === undefined) {
    throw new Error('timeseries is empty and meta.error is absent');
  }
  const steps = timeseries.map(({time, data}) => ({
    time,
    waterTempC: data.instant.details.sea_water_temperature ?? null,
  }));
  return steps.some(step => step.waterTempC !== null) ? steps : [];
}

/** Returns `step`, followed by linearly interpolated steps for the hours before `nextStep`. */
function interpolateHours(
  step: AirStep,
  nextStep: AirStep | undefined,
): AirStep[] {
  const epochMs = Date.parse(step.time);
  const hourCount = nextStep
    ? (Date.parse(nextStep.time) - epochMs) / HOUR_MS
    : 0;
  if (!nextStep || hourCount > MAX_INTERPOLATION_HOURS) {
    return [step];
  }
  return Array.from({length: Math.ceil(hourCount)}, (_, hourOffset) => {
    const interpolateField = (field: 'airTempC' | 'windMs') =>
      roundNumber(
        step[field] +
          ((nextStep[field] - step[field]) * hourOffset) / hourCount,
        2,
      );
    return {
      time: formatTimestamp(epochMs + hourOffset * HOUR_MS),
      airTempC: interpolateField('airTempC'),
      windMs: interpolateField('windMs'),
    };
  });
}

export function parseLocationForecast(body: unknown): AirStep[] {
  const steps = bodySchema
    .parse(body)
    .properties.timeseries.flatMap(({time, data}) => {
      const {air_temperature: airTempC, wind_speed: windMs} =
        data.instant.details;
      return typeof airTempC === 'number' && typeof windMs === 'number'
        ? [{time, airTempC, windMs}]
        : [];
    });
  if (steps.length === 0) {
    throw new Error(
      'timeseries has no step with air_temperature and wind_speed',
    );
  }
  return steps.flatMap((step, index) =>
    interpolateHours(step, steps[index + 1]),
  );
}
