import {queryOptionalRow, type Queryable} from '../database/pool';

const MAX_CODE_ATTEMPTS = 5;

export async function replaceSignInCode(
  database: Queryable,
  emailHash: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );
}

export async function deleteSignInCode(
  database: Queryable,
  emailHash: string,
): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [
    emailHash,
  ]);
}

/** Counts an attempt, and deletes the code when `codeHash` matches. */
export async function redeemSignInCode(
  transaction: Queryable,
  emailHash: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow<{isMatch: boolean}>(
    transaction,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $3 AND attempt_count < $4
     RETURNING code_hash = $2 AS "isMatch"`,
    [emailHash, codeHash, now, MAX_CODE_ATTEMPTS],
  );
  if (!row?.isMatch) {
    return false;
  }
  await deleteSignInCode(transaction, emailHash);
  return true;
}
