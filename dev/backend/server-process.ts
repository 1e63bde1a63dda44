import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {ScratchBackend} from './scratch-backend';

/** Runs a TypeScript entry in its own Node process, with `environment` as its only settings. */
export function spawnEntry(
  entryArguments: string[],
  environment: NodeJS.ProcessEnv,
) {
  const child = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', ...entryArguments],
    {
      cwd: path.join(__dirname, '../..'),
      env: {PATH: process.env.PATH, ...environment},
    },
  );
  let output = '';
  const exitCode = once(child, 'close').then(([code]): number | null => code);
  const listeningUrl = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', chunk => {
        output += chunk;
        const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(output) ?? [];
        if (url) {
          resolve(url);
        }
      });
    }
  });
  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    waitForUrl: () =>
      Promise.race([
        listeningUrl,
        exitCode.then(code =>
          Promise.reject(new Error(`Exited with ${code}: ${output}`)),
        ),
      ]),
    killProcess(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Connects the production entry to the database and stand-ins of `backend`. */
export function createProductionEnvironment(
  backend: ScratchBackend,
): NodeJS.ProcessEnv {
  return {
    PORT: '0',
    DATABASE_URL: backend.databaseUrl,
    SIGN_IN_SECRET: 'x'.repeat(32),
    SMTP_URL: backend.mailServer.url,
    EMAIL_FROM: 'sign-in@isvak.test',
    FORECAST_BASE_URL: backend.metServer.url,
    FORECAST_CONTACT: 'operator@isvak.test',
    SMS_GATEWAY_URL: backend.smsGateway.url,
  };
}
