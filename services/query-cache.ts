import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from './interfaces';
import {getAccountKey} from './storage/keys';

/** A cache of another version is discarded. Increment it when a response type changes. */
const CACHE_VERSION = '1';
/** At up to 40 kB each, these stay below the 2 MB that Android can read. */
const MAX_PERSISTED_QUERIES = 30;

/** Forecasts and leaderboards have an id in their key and are unbounded in number, so the oldest are dropped. */
function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(
      (left, right) =>
        left.queryKey.length - right.queryKey.length ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    )
    .slice(0, MAX_PERSISTED_QUERIES)
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

/** Restores the account's server data, and stores its changes until `signal` aborts. */
export async function openQueryClient(
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // An offline request fails at once, so that the screen can say so.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
  const persister = createAsyncStoragePersister({
    key: getAccountKey(userId, 'query-cache'),
    throttleTime: 200,
    serialize: serializeClient,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeMany([key]),
      // A throttled write must not recreate the cache after sign-out.
      setItem: (key, value) =>
        signal.aborted ? undefined : storage.setMany({[key]: value}),
    },
  });
  const options = {queryClient, persister, buster: CACHE_VERSION};
  // The library removes an unreadable cache before it rethrows.
  await persistQueryClientRestore({...options, maxAge: Infinity}).catch(
    () => {},
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    // The default omits queries whose latest fetch failed, which would empty the cache while offline.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  });
  signal.addEventListener('abort', unsubscribe);
  return queryClient;
}
