import {setTimeout as sleep} from 'node:timers/promises';
import type {Router} from './context';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  runTask(): Promise<void>;
}

/**
 * Runs the task from start-up until shutdown, which waits for the current run.
 * Of consecutive failures only the first is logged.
 */
export function registerPeriodicTask(
  app: Router,
  {name, intervalMs, runTask}: PeriodicTask,
): void {
  const shutdown = new AbortController();
  let loop: Promise<void> | undefined;

  async function runLoop() {
    let isFailing = false;
    while (!shutdown.signal.aborted) {
      try {
        await runTask();
        isFailing = false;
      } catch (error) {
        if (!isFailing) {
          app.log.error({err: error}, `${name} failed`);
        }
        isFailing = true;
      }
      await sleep(intervalMs, undefined, {signal: shutdown.signal}).catch(
        () => {},
      );
    }
  }

  app.addHook('onReady', async () => {
    loop = runLoop();
  });
  app.addHook('preClose', async () => {
    shutdown.abort();
    await loop;
  });
}
