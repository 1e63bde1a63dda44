import {startMailServer} from './mail-server';
import {startMetServer} from './met-server';
import {startSmsGateway} from './sms-gateway';

export async function startStandIns(startEpochMs = Date.now()) {
  const clock = {
    offsetMs: startEpochMs - Date.now(),
    getTime: (): number => Date.now() + clock.offsetMs,
  };
  const [mailServer, metServer, smsGateway] = await Promise.all([
    startMailServer(),
    startMetServer(clock),
    startSmsGateway(clock),
  ]);
  return {
    clock,
    mailServer,
    metServer,
    smsGateway,
    async stopStandIns(): Promise<void> {
      metServer.stopServer();
      smsGateway.stopServer();
      await mailServer.stopServer();
    },
  };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
