import {userSchema, type SignInResponse} from '../models';
import type {Services} from './interfaces';
import {decodeValue, encodeValue} from './storage/format';

/** Holds the user as of sign-in. The token is in the token store. */
const SESSION_KEY = 'session';
const SESSION_FORMAT = {upgrades: [], parseData: userSchema.parse};

type CredentialStores = Pick<Services, 'storage' | 'tokenStore'>;

/** The iOS keychain survives a reinstallation, so a token without a readable user is no session. */
export async function readCredentials({
  storage,
  tokenStore,
}: CredentialStores): Promise<SignInResponse | null> {
  const [token, text] = await Promise.all([
    tokenStore.readToken(),
    storage.getItem(SESSION_KEY),
  ]);
  try {
    return token && text
      ? {token, user: decodeValue(SESSION_FORMAT, text)}
      : null;
  } catch {
    return null;
  }
}

export async function writeCredentials(
  {storage, tokenStore}: CredentialStores,
  {token, user}: SignInResponse,
): Promise<void> {
  // The order prevents an interruption from pairing this token with another account's data.
  await storage.removeMany([SESSION_KEY]);
  await tokenStore.writeToken(token);
  await storage.setMany({[SESSION_KEY]: encodeValue(SESSION_FORMAT, user)});
}

/** Either removal ends the session, so one may fail. */
export async function deleteCredentials({
  storage,
  tokenStore,
}: CredentialStores): Promise<void> {
  await Promise.allSettled([
    tokenStore.deleteToken(),
    storage.removeMany([SESSION_KEY]),
  ]);
}
