import {readFileSync} from 'node:fs';
import {z} from 'zod';
import bundledSpots from '../assets/spots.json';
import {getErrorMessage, spotListSchema, type Spot} from '../models';
import {
  databaseUrlSchema,
  portSchema,
  productionEnvironmentSchema,
  parseEnvironment,
} from '../server/configuration';

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema.default(
      'postgres://postgres:postgres@localhost:5432/isvak_dev',
    ),
    PORT: portSchema.default(3000),
    SPOTS_FILE: z.string().optional(),
    FORECAST_BASE_URL: z.url().optional(),
    FORECAST_CONTACT:
      productionEnvironmentSchema.shape.FORECAST_CONTACT.optional(),
  })
  .refine(
    ({FORECAST_BASE_URL, FORECAST_CONTACT}) =>
      FORECAST_CONTACT || !FORECAST_BASE_URL?.includes('met.no'),
    {
      path: ['FORECAST_CONTACT'],
      error: "MET Norway's terms require your email address or URL",
    },
  );

export function readDevEnvironment() {
  return parseEnvironment(environmentSchema, process.env);
}

export function readSpots(spotsFile?: string): Spot[] {
  try {
    return spotListSchema.parse(
      spotsFile
        ? JSON.parse(new TextDecoder().decode(readFileSync(spotsFile)))
        : bundledSpots,
    );
  } catch (error) {
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const cause = issue
      ? `${issue.path.join('.')}: ${issue.message}`
      : getErrorMessage(error);
    throw new Error(
      `SPOTS_FILE ${spotsFile} is not a readable spot list (${cause})`,
    );
  }
}
