import {json as readJson} from 'node:stream/consumers';
import type {Clock} from '../../models';
import type {SmsMessage} from '../../server/alerts/sms-sender';
import type {SmsMode} from '../control-api';
import {startHttpServer} from './loopback';

type ReceivedSms = SmsMessage & {
  epochMs: number;
  authorization: string | undefined;
};

interface GatewayControls {
  mode: SmsMode;
  /** Overrides `mode` for single recipients. */
  modesByRecipient: Record<string, SmsMode>;
  attempts: ReceivedSms[];
  messages: ReceivedSms[];
}

/** A stand-in for the operator's gateway that records messages instead of sending them. */
export async function startSmsGateway(clock: Clock) {
  const controls: GatewayControls = {
    mode: 'accepting',
    modesByRecipient: {},
    attempts: [],
    messages: [],
  };
  const server = await startHttpServer((request, response) => {
    readJson(request).then(
      body => {
        const sms = {
          ...(body as SmsMessage),
          epochMs: clock.getTime(),
          authorization: request.headers.authorization,
        };
        const mode = controls.modesByRecipient[sms.to] ?? controls.mode;
        controls.attempts.push(sms);
        if (mode === 'accepting') {
          controls.messages.push(sms);
          response.writeHead(202).end();
        } else if (mode === 'failing') {
          response.writeHead(502).end();
        }
      },
      () => response.writeHead(400).end(),
    );
  });
  return Object.assign(controls, server);
}
