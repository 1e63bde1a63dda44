import {createHmac, hash} from 'node:crypto';
import type {ServerSettings} from '../context';

/** For low-entropy values, which an unkeyed hash would not protect. */
export function computeKeyedHash(
  {signInSecret}: ServerSettings,
  value: string,
): string {
  return createHmac('sha256', signInSecret).update(value).digest('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
