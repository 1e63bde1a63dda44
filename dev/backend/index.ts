import {indexSpotsById, type Spot} from '../../models';
import {createSmtpEmailSender} from '../../server/accounts/email-sender';
import {createGatewaySmsSender} from '../../server/alerts/sms-sender';
import {buildApp} from '../../server/app';
import {DEFAULT_SMS_COUNTRY_CODES} from '../../server/configuration';
import type {ServerContext} from '../../server/context';
import {createPool} from '../../server/database/pool';
import {createMetClient} from '../../server/forecasts/met-client';
import {registerControlRoutes} from './control-routes';
import {deleteFutureForecasts} from './future-rows';
import {LOOPBACK_HOST} from './loopback';
import {startStandIns} from './stand-ins';

export interface DevBackendOptions extends Pick<ServerContext, 'logStream'> {
  databaseUrl: string;
  spots: readonly Spot[];
  port?: number;
  startEpochMs?: number;
  /** Replaces the forecast stand-in. */
  forecastBaseUrl?: string;
  forecastContact?: string;
}

/** Starts the real API on a migrated database, with its own clients connected to local stand-ins. */
export async function startDevBackend(options: DevBackendOptions) {
  const standIns = await startStandIns(options.startEpochMs);
  const {clock, mailServer, metServer, smsGateway} = standIns;
  const pool = createPool(options.databaseUrl);
  const context: ServerContext = {
    settings: {
      signInSecret: 'development-only-sign-in-secret',
      smsCountryCodes: DEFAULT_SMS_COUNTRY_CODES,
      trustedProxies: [],
      maxRequestsPerMinute: Number.MAX_SAFE_INTEGER,
      logLevel: 'warn',
    },
    pool,
    clock,
    spotsById: indexSpotsById(options.spots),
    emailSender: createSmtpEmailSender(
      mailServer.url,
      'Isvak <sign-in@isvak.test>',
    ),
    smsSender: createGatewaySmsSender(smsGateway.url),
    forecastClient: createMetClient({
      baseUrl: options.forecastBaseUrl ?? metServer.url,
      contact: options.forecastContact ?? 'developer@isvak.test',
    }),
    entitlementVerifier: {verifyClaim: async () => true},
    logStream: options.logStream,
  };
  await deleteFutureForecasts(context);
  const app = await buildApp(context);
  registerControlRoutes(app, context, standIns, !options.forecastBaseUrl);
  const url = await app.listen({host: LOOPBACK_HOST, port: options.port ?? 0});

  return {
    ...standIns,
    app,
    context,
    url,
    async stopServer(): Promise<void> {
      // The stand-ins stop first, which ends the sends that wait on a hanging gateway.
      await standIns.stopStandIns();
      app.server.closeAllConnections();
      await app.close();
      await pool.end();
    },
  };
}
