import type {KeyValueStorage} from '../interfaces';

type AccountKeyName =
  | 'user'
  | 'preferences'
  | 'query-cache'
  | 'dips'
  | 'readings'
  | 'sync-cursor'
  | 'health-settings'
  | 'health-exports'
  | 'check-in'
  | 'reminders';

function getAccountPrefix(userId: string): string {
  return `accounts/${userId}/`;
}

export function getAccountKey(userId: string, name: AccountKeyName): string {
  return getAccountPrefix(userId) + name;
}

export async function removeAccountKeys(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(getAccountPrefix(userId))),
  );
}
