import {z} from 'zod';
import {MET_BASE_URL} from './forecasts/met-client';

export const DEFAULT_SMS_COUNTRY_CODES = ['+45', '+46', '+47'];

const httpUrlSchema = z.url({protocol: /^https?$/});

export const portSchema = z.coerce.number().int().min(0).max(65535);
export const databaseUrlSchema = z
  .string()
  .regex(
    /^postgres(ql)?:\/\//,
    'expected postgres://user:password@host:port/database',
  );

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

export const productionEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SIGN_IN_SECRET: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  EMAIL_FROM: z.string().includes('@'),
  FORECAST_CONTACT: z
    .string()
    .regex(/^[!-~]+\.[!-~]+$/, 'expected an email address or URL'),
  FORECAST_BASE_URL: httpUrlSchema.default(MET_BASE_URL),
  SMS_GATEWAY_URL: httpUrlSchema
    .refine(
      url => !/^[^/]*\/\/[^/]*@/.test(url),
      'expected no credentials; set SMS_GATEWAY_TOKEN',
    )
    .optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  SMS_COUNTRY_CODES: createListSchema(
    z.string().regex(/^\+\d{1,3}$/, 'expected calling codes such as +47'),
  ).default(DEFAULT_SMS_COUNTRY_CODES),
  TRUSTED_PROXIES: createListSchema(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'expected IP addresses or CIDR ranges',
    ),
  ).default([]),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

/** Treats empty variables as unset. The error names every invalid variable and none of the values. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
    {error: issue => (issue.input === undefined ? 'required' : undefined)},
  );
  if (!result.success) {
    const validationErrors = result.error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${validationErrors.join('; ')}`);
  }
  return result.data;
}
