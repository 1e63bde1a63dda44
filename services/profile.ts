import {userSchema, type User, type UserPatch} from '../models';
import type {Api} from './api/endpoints';
import type {KeyValueStorage} from './interfaces';
import {openDocument} from './storage/document';
import {getAccountKey} from './storage/keys';

/** The User record, stored for offline use. `signInUser` applies until the first refresh. */
export async function openProfile(
  storage: KeyValueStorage,
  api: Api,
  signInUser: User,
) {
  const {getState, subscribe, saveState} = await openDocument(
    storage,
    getAccountKey(signInUser.id, 'user'),
    {upgrades: [], parseData: userSchema.parse},
    signInUser,
  );
  let requestCount = 0;
  let appliedRequestNumber = 0;

  return {
    getState,
    subscribe,
    /** Ignores a response that a later refresh or an update has superseded. */
    async refreshUser(): Promise<void> {
      const requestNumber = ++requestCount;
      const user = await api.getUser();
      if (requestNumber > appliedRequestNumber) {
        appliedRequestNumber = requestNumber;
        await saveState(user);
      }
    },
    async updateUser(patch: UserPatch): Promise<void> {
      const user = await api.updateUser(patch);
      appliedRequestNumber = requestCount;
      await saveState(user);
    },
  };
}
