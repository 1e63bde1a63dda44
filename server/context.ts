import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Pool} from 'pg';
import {z} from 'zod';
import {idSchema, type Clock, type Spot} from '../models';
import type {EmailSender} from './accounts/email-sender';
import type {SmsSender} from './alerts/sms-sender';
import type {EntitlementVerifier} from './entitlements/verifier';
import type {ForecastClient} from './forecasts/met-client';

export interface ServerSettings {
  /** The HMAC key for sign-in codes and rate limit subjects. */
  signInSecret: string;
  /** Calling codes that buddies' numbers may have, such as `+47`. */
  smsCountryCodes: string[];
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Per IP address and replica. */
  maxRequestsPerMinute: number;
  logLevel: string;
}

/** Everything that the server receives from its entry point. */
export interface ServerContext {
  settings: ServerSettings;
  pool: Pool;
  clock: Clock;
  spotsById: ReadonlyMap<string, Spot>;
  emailSender: EmailSender;
  /** Null without a gateway, in which case no check-in starts. */
  smsSender: SmsSender | null;
  forecastClient: ForecastClient;
  entitlementVerifier: EntitlementVerifier;
  logStream: {write(line: string): void};
}

export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParamsSchema = z.object({id: idSchema});
