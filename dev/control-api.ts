/** The contract and client of the /dev routes. */
import {z} from 'zod';
import type {SignInResponse, Spot} from '../models';
import type {SendRequest} from '../services/api/http-client';

const forecastModeSchema = z.enum([
  'seasonal',
  'fixed',
  'uncovered',
  'unavailable',
]);
const smsModeSchema = z.enum(['accepting', 'failing', 'hanging']);
export const modesSchema = z
  .object({forecastMode: forecastModeSchema, smsMode: smsModeSchema})
  .partial();

export type ForecastMode = z.infer<typeof forecastModeSchema>;
export type SmsMode = z.infer<typeof smsModeSchema>;

export interface BackendState {
  clockOffsetMs: number;
  forecastMode: ForecastMode;
  smsMode: SmsMode;
  isSampleForecast: boolean;
}

export interface RecordedMessage {
  to: string;
  text: string;
}

export function createControlApi(sendRequest: SendRequest) {
  return {
    getState: () => sendRequest<BackendState>('GET', '/dev/state'),
    listSpots: () => sendRequest<Spot[]>('GET', '/dev/spots'),
    listEmails: () => sendRequest<RecordedMessage[]>('GET', '/dev/emails'),
    listSms: () => sendRequest<RecordedMessage[]>('GET', '/dev/sms'),
    signInDemoAccount: () =>
      sendRequest<SignInResponse>('POST', '/dev/demo-account'),
    advanceClock: (advanceSeconds: number) =>
      sendRequest<BackendState>('POST', '/dev/clock', {advanceSeconds}),
    setModes: (modes: z.infer<typeof modesSchema>) =>
      sendRequest<BackendState>('POST', '/dev/modes', modes),
    resetBackend: () => sendRequest<BackendState>('POST', '/dev/reset'),
  };
}
