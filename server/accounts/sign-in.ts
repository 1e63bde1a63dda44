import {randomBytes, randomInt} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {
  ApiError,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInResponse,
  type SignInVerification,
} from '../../models';
import type {ServerContext, ServerSettings} from '../context';
import {runInTransaction, type Queryable} from '../database/pool';
import {
  consumeAttempt,
  limitFailures,
  type SubjectLimit,
} from '../rate-limits/queries';
import {getRequestTranslator} from '../request-language';
import {redeemSignInCode, replaceSignInCode} from './code-queries';
import {computeKeyedHash, hashToken} from './hashing';
import {insertSession} from './session-queries';
import {addTier, findOrCreateUser} from './user-queries';

// The limits per IP address admit a club of 200 on one network, with retries.
const CODES_PER_IP = {
  name: 'codes-per-ip',
  maxAttempts: 2000,
  windowMs: HOUR_MS,
};
const CODES_PER_EMAIL = {
  name: 'codes-per-email',
  maxAttempts: 5,
  windowMs: 15 * MINUTE_MS,
};
const FAILURES_PER_IP = {
  name: 'code-failures-per-ip',
  maxAttempts: 1000,
  windowMs: HOUR_MS,
};
const HOURLY_FAILURES_PER_EMAIL = {
  name: 'hourly-code-failures',
  maxAttempts: 15,
  windowMs: HOUR_MS,
};
const DAILY_FAILURES_PER_EMAIL = {
  name: 'daily-code-failures',
  maxAttempts: 30,
  windowMs: DAY_MS,
};

function hashCredentials(
  settings: ServerSettings,
  {email, code}: SignInVerification,
) {
  return {
    emailHash: computeKeyedHash(settings, email),
    codeHash: computeKeyedHash(settings, `${email} ${code}`),
  };
}

export async function sendSignInCode(
  {settings, pool, clock, emailSender}: ServerContext,
  request: FastifyRequest,
  email: string,
): Promise<void> {
  const nowEpochMs = clock.getTime();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const {emailHash, codeHash} = hashCredentials(settings, {email, code});
  const limits: SubjectLimit[] = [
    [computeKeyedHash(settings, request.ip), CODES_PER_IP],
    [emailHash, CODES_PER_EMAIL],
  ];
  await consumeAttempt(pool, limits, nowEpochMs);
  const expiresAt = new Date(
    nowEpochMs + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  await replaceSignInCode(pool, emailHash, codeHash, expiresAt);

  const t = getRequestTranslator(request);
  await emailSender
    .sendEmail({
      to: email,
      subject: t('signInEmail.subject', {code}),
      text: t('signInEmail.text', {
        code,
        minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
      }),
    })
    .catch((error: NodeJS.ErrnoException) => {
      // SMTP replies quote the recipient, so the log receives only the error code.
      request.log.error({errorCode: error.code}, 'SMTP delivery failed');
      throw new ApiError(
        'email_unavailable',
        'The SMTP server did not accept the message',
      );
    });
}

export async function issueToken(
  database: Queryable,
  verifiedEmail: string,
  now: Date,
): Promise<SignInResponse> {
  const userRow = await findOrCreateUser(database, verifiedEmail, now);
  const token = randomBytes(32).toString('base64url');
  await insertSession(database, hashToken(token), userRow.id, now);
  return {token, user: addTier(userRow, now.getTime())};
}

export async function verifySignInCode(
  {settings, pool, clock}: ServerContext,
  ipAddress: string,
  verification: SignInVerification,
): Promise<SignInResponse> {
  const now = new Date(clock.getTime());
  const {emailHash, codeHash} = hashCredentials(settings, verification);
  const limits: SubjectLimit[] = [
    [computeKeyedHash(settings, ipAddress), FAILURES_PER_IP],
    [emailHash, HOURLY_FAILURES_PER_EMAIL],
    [emailHash, DAILY_FAILURES_PER_EMAIL],
  ];
  return limitFailures(pool, limits, now.getTime(), async () => {
    // A wrong code returns null, so that the transaction commits its attempt count.
    const response = await runInTransaction(pool, async transaction =>
      (await redeemSignInCode(transaction, emailHash, codeHash, now))
        ? issueToken(transaction, verification.email, now)
        : null,
    );
    if (!response) {
      throw new ApiError('invalid_code', 'The code is wrong, used or expired');
    }
    return response;
  });
}
