import spots from '../assets/spots.json';
import {indexSpotsById, spotListSchema, systemClock} from '../models';
import {createSmtpEmailSender} from './accounts/email-sender';
import {createGatewaySmsSender} from './alerts/sms-sender';
import {buildApp} from './app';
import {parseEnvironment, productionEnvironmentSchema} from './configuration';
import {migrateDatabase} from './database/migrate';
import {createPool} from './database/pool';
import {rejectingEntitlementVerifier} from './entitlements/verifier';
import {createMetClient} from './forecasts/met-client';
import {runUntilSignal} from './process-lifecycle';

void runUntilSignal(async () => {
  const environment = parseEnvironment(
    productionEnvironmentSchema,
    process.env,
  );
  await migrateDatabase(environment.DATABASE_URL);
  const pool = createPool(environment.DATABASE_URL);
  const app = await buildApp({
    settings: {
      signInSecret: environment.SIGN_IN_SECRET,
      smsCountryCodes: environment.SMS_COUNTRY_CODES,
      trustedProxies: environment.TRUSTED_PROXIES,
      maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
      logLevel: environment.LOG_LEVEL,
    },
    pool,
    clock: systemClock,
    spotsById: indexSpotsById(spotListSchema.parse(spots)),
    emailSender: createSmtpEmailSender(
      environment.SMTP_URL,
      environment.EMAIL_FROM,
    ),
    smsSender: environment.SMS_GATEWAY_URL
      ? createGatewaySmsSender(
          environment.SMS_GATEWAY_URL,
          environment.SMS_GATEWAY_TOKEN,
        )
      : null,
    forecastClient: createMetClient({
      baseUrl: environment.FORECAST_BASE_URL,
      contact: environment.FORECAST_CONTACT,
    }),
    entitlementVerifier: rejectingEntitlementVerifier,
    logStream: process.stdout,
  });
  await app.listen({host: environment.HOST, port: environment.PORT});
  return async () => {
    await app.close();
    await pool.end();
  };
});
