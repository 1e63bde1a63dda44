import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import createFastify, {LogController} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {ApiError, HOUR_MS, MINUTE_MS} from '../models';
import {requireAuthentication} from './accounts/authentication';
import {registerAccountRoutes, registerSignInRoutes} from './accounts/routes';
import {registerAlertWorker} from './alerts/worker';
import {registerBuddyRoutes} from './buddies/routes';
import {registerCheckInRoutes} from './check-ins/routes';
import type {Router, ServerContext} from './context';
import {registerEntitlementRoutes} from './entitlements/routes';
import {registerErrorHandlers, serializeError} from './error-handling';
import {registerForecastRoutes} from './forecasts/routes';
import {registerGroupRoutes} from './groups/routes';
import {registerHealthRoute} from './health/routes';
import {registerPeriodicTask} from './periodic-task';
import {deleteExpiredRows} from './retention';
import {registerSeasonPlanRoutes} from './season-plans/routes';
import {registerFollowedSpotRoutes} from './spots/routes';
import {registerSyncRoute} from './sync/routes';

const BODY_LIMIT_BYTES = 16 * 1024;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const RESPONSE_HEADERS = {
  // Keeps account data out of proxies and out of the phone's HTTP cache, which sign-out does not clear.
  'Cache-Control': 'no-store',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};

export async function buildApp(context: ServerContext): Promise<Router> {
  const {settings, pool, clock} = context;
  const app: Router = createFastify({
    logger: {
      level: settings.logLevel,
      stream: context.logStream,
      serializers: {err: serializeError},
    },
    // Request logs would tie IP addresses to spots.
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: MINUTE_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  registerErrorHandlers(app);
  app.addHook('preClose', async () => {
    // Fastify closes only idle connections. A busy one closes after its response, or at the timeout.
    app.server.keepAliveTimeout = 1;
    setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
  });

  app.addHook('onRequest', async (_, reply) => {
    reply.headers(RESPONSE_HEADERS);
    // Phones correct their check-in countdown by this header, so it follows the injected clock.
    reply.header('Date', new Date(clock.getTime()).toUTCString());
  });
  await app.register(accepts);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    max: settings.maxRequestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_, {max}) =>
      new ApiError('rate_limited', `Exceeded ${max} requests per minute`),
  });

  registerHealthRoute(app, context);
  registerSignInRoutes(app, context);
  await app.register(async (router: Router) => {
    requireAuthentication(router, context);
    registerAccountRoutes(router, context);
    registerForecastRoutes(router, context);
    registerFollowedSpotRoutes(router, context);
    registerSyncRoute(router, context);
    registerSeasonPlanRoutes(router, context);
    registerGroupRoutes(router, context);
    registerEntitlementRoutes(router, context);
    registerBuddyRoutes(router, context);
    registerCheckInRoutes(router, context);
  });

  if (context.smsSender) {
    registerAlertWorker(app, context, context.smsSender);
  }
  registerPeriodicTask(app, {
    name: 'Retention',
    intervalMs: HOUR_MS,
    runTask: () => deleteExpiredRows(pool, clock.getTime()),
  });
  return app;
}
