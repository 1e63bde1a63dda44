import {z} from 'zod';
import {SECOND_MS} from '../../models';
import type {Router, ServerContext} from '../../server/context';
import {modesSchema, type BackendState} from '../control-api';
import {deleteFutureRows} from './future-rows';
import type {StandIns} from './stand-ins';
import {deleteDemoAccount, signInDemoAccount} from './test-accounts';

const MAX_ADVANCE_SECONDS = 1e9;
const clockBodySchema = z.object({
  advanceSeconds: z.number().min(-MAX_ADVANCE_SECONDS).max(MAX_ADVANCE_SECONDS),
});

export function registerControlRoutes(
  router: Router,
  context: ServerContext,
  {clock, mailServer, metServer, smsGateway}: StandIns,
  isSampleForecast: boolean,
): void {
  const getState = async (): Promise<BackendState> => ({
    clockOffsetMs: clock.offsetMs,
    forecastMode: metServer.mode,
    smsMode: smsGateway.mode,
    isSampleForecast,
  });

  router.get('/dev/state', getState);
  router.get('/dev/spots', async () => [...context.spotsById.values()]);
  router.get('/dev/emails', async () => mailServer.emails);
  router.get('/dev/sms', async () =>
    smsGateway.messages.map(({to, text}) => ({to, text})),
  );
  router.post('/dev/demo-account', () => signInDemoAccount(context));

  router.post('/dev/clock', {schema: {body: clockBodySchema}}, ({body}) => {
    clock.offsetMs += Math.round(body.advanceSeconds * SECOND_MS);
    return getState();
  });

  router.post('/dev/modes', {schema: {body: modesSchema}}, ({body}) => {
    metServer.mode = body.forecastMode ?? metServer.mode;
    smsGateway.mode = body.smsMode ?? smsGateway.mode;
    return getState();
  });

  router.post('/dev/reset', async () => {
    clock.offsetMs = 0;
    await deleteFutureRows(context);
    await deleteDemoAccount(context);
    return getState();
  });
}
