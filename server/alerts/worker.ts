import applyTimeout from 'p-timeout';
import {computeBackoffDelay} from '../../models';
import type {Router, ServerContext} from '../context';
import {runInTransaction} from '../database/pool';
import {registerPeriodicTask} from '../periodic-task';
import {
  claimDueMessages,
  lockCheckInStates,
  recordFailure,
  recordSuccess,
  revertClaim,
  type ClaimedMessage,
} from './queries';
import type {SmsSender} from './sms-sender';

const POLL_INTERVAL_MS = 100;
const LEASE_MS = 15_000;
/** Shorter than the lease, so that two replicas never send one message at the same time. */
const SEND_TIMEOUT_MS = 10_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** After start-up or a database outage, phones have this long to deliver their queued check-outs. */
const RECOVERY_DELAY_MS = 10_000;

export function registerAlertWorker(
  app: Router,
  {pool, clock}: ServerContext,
  smsSender: SmsSender,
): void {
  const pendingOperations = new Set<Promise<void>>();
  /** Null during a database outage. */
  let resumeEpochMs: number | null = clock.getTime() + RECOVERY_DELAY_MS;

  /** An unrecorded outcome leaves the lease to expire, after which the message is sent again. */
  function runInBackground(operation: Promise<void>): void {
    const settledOperation = operation
      .catch(error =>
        app.log.error({err: error}, 'Recording an SMS outcome failed'),
      )
      .finally(() => pendingOperations.delete(settledOperation));
    pendingOperations.add(settledOperation);
  }

  async function deliverMessage(message: ClaimedMessage): Promise<void> {
    const {checkInId, kind, attemptCount, to, text} = message;
    const abortController = new AbortController();
    try {
      const sms = {to, text, idempotencyKey: `${checkInId}:${kind}`};
      await applyTimeout(smsSender.sendSms(sms, abortController.signal), {
        milliseconds: SEND_TIMEOUT_MS,
      });
    } catch (error) {
      abortController.abort();
      app.log.error(
        {err: error, checkInId, kind, attemptCount},
        'SMS delivery failed',
      );
      const retryAt = new Date(
        clock.getTime() + computeBackoffDelay(attemptCount, MAX_RETRY_DELAY_MS),
      );
      return recordFailure(pool, message, retryAt);
    }
    await recordSuccess(pool, message, new Date(clock.getTime()));
  }

  async function dispatchDueMessages(): Promise<void> {
    const nowEpochMs = clock.getTime();
    const messages = await claimDueMessages(
      pool,
      new Date(nowEpochMs),
      new Date(nowEpochMs + LEASE_MS),
    );
    if (messages.length === 0) {
      return;
    }
    // Each send starts under its row lock, hence before any check-out is confirmed. The transaction
    // does not wait for the sends, so a hanging gateway holds no connection.
    await runInTransaction(pool, async transaction => {
      const statesById = await lockCheckInStates(
        transaction,
        messages.map(message => message.checkInId),
      );
      for (const message of messages) {
        const isStillDue =
          statesById.get(message.checkInId) ===
          (message.kind === 'alert' ? 'active' : 'closed');
        runInBackground(
          isStillDue ? deliverMessage(message) : revertClaim(pool, message),
        );
      }
    });
  }

  async function pollQueue(): Promise<void> {
    try {
      if (resumeEpochMs === null) {
        await pool.query('SELECT 1');
        resumeEpochMs = clock.getTime() + RECOVERY_DELAY_MS;
      } else if (clock.getTime() >= resumeEpochMs) {
        await dispatchDueMessages();
      }
    } catch (error) {
      resumeEpochMs = null;
      throw error;
    }
  }

  registerPeriodicTask(app, {
    name: 'Alert polling',
    intervalMs: POLL_INTERVAL_MS,
    runTask: pollQueue,
  });
  app.addHook('onClose', async () => {
    await Promise.all(pendingOperations);
  });
}
