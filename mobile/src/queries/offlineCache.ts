import {
  focusManager,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { isApiError } from '../services/apiError';
import { MEMBER_KEY_PREFIX, type JsonStorage } from '../services/jsonStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { selectPersistedData?(data: unknown): unknown };
  }
}

const QUERY_KEY_PREFIX = `${MEMBER_KEY_PREFIX}query:`;
const MAX_QUERIES_PER_RESOURCE = 30;
const WRITE_DELAY_MS = 1000;

/** At most 1.2 MB in UTF-8. Android cannot read a stored value over 2 MB. */
const MAX_JSON_LENGTH = 400_000;

interface PersistedQuery {
  appVersion: string;
  queryKey: QueryKey;
  queryHash: string;
  updatedAt: number;
  data: unknown;
}

interface OfflineCacheOptions {
  queryClient: QueryClient;
  storage: JsonStorage;
  /** Data that another version stored may have another shape, so it is discarded. */
  appVersion: string;
  isSignedIn(): boolean;
  onError(error: unknown): void;
}

export function fitsOfflineCache(data: unknown): boolean {
  return JSON.stringify(data).length <= MAX_JSON_LENGTH;
}

/**
 * Returns the options that keep a query readable after a cold start without a network.
 * `selectPersistedData` trims the stored copy. Data that fails `fitsOfflineCache` is not stored.
 */
export function createPersistenceOptions<Data>(
  selectPersistedData: (data: Data) => Data = data => data,
) {
  return { gcTime: Infinity, meta: { selectPersistedData } };
}

function getPersistedData({ state, meta }: Query): unknown {
  const isWithdrawn = isApiError(state.error, 'not_found', 'forbidden');
  return state.data === undefined || isWithdrawn
    ? undefined
    : meta?.selectPersistedData?.(state.data);
}

/** Stores each persisted query as a value of its own. */
export function createOfflineCache(options: OfflineCacheOptions) {
  const { queryClient, storage, appVersion, isSignedIn, onError } = options;
  const queryCache = queryClient.getQueryCache();

  function restoreQuery({ queryKey, data, updatedAt }: PersistedQuery) {
    const query = queryCache.build(queryClient, {
      queryKey,
      ...createPersistenceOptions(),
    });
    // As `initialData`, the stored copy would return after every `resetQueries`.
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }

  async function writeQuery(queryHash: string) {
    const storageKey = QUERY_KEY_PREFIX + queryHash;
    const query = isSignedIn() ? queryCache.get(queryHash) : undefined;
    const data = query && getPersistedData(query);
    if (!query || data === undefined || !fitsOfflineCache(data)) {
      return storage.removeValue(storageKey);
    }
    return storage.writeValue(storageKey, {
      appVersion,
      queryKey: query.queryKey,
      queryHash,
      updatedAt: query.state.dataUpdatedAt,
      data,
    } satisfies PersistedQuery);
  }

  return {
    /** Loads the most recent queries of each resource, and deletes the others. */
    async restoreQueries() {
      const queries =
        await storage.readByPrefix<PersistedQuery>(QUERY_KEY_PREFIX);
      queries.sort((first, second) => second.updatedAt - first.updatedAt);
      const countByResource = new Map<unknown, number>();
      for (const query of queries) {
        const [resource] = query.queryKey;
        const count = (countByResource.get(resource) ?? 0) + 1;
        countByResource.set(resource, count);
        if (
          query.appVersion === appVersion &&
          count <= MAX_QUERIES_PER_RESOURCE
        ) {
          restoreQuery(query);
        } else {
          storage
            .removeValue(QUERY_KEY_PREFIX + query.queryHash)
            .catch(onError);
        }
      }
    },

    /** Writes changed queries in batches, and before the app leaves the foreground. Returns the stop function. */
    persistQueries() {
      const changedHashes = new Set<string>();
      let flushTimer: ReturnType<typeof setTimeout> | undefined;

      function flushChanges() {
        clearTimeout(flushTimer);
        flushTimer = undefined;
        changedHashes.forEach(queryHash =>
          writeQuery(queryHash).catch(onError),
        );
        changedHashes.clear();
      }

      const unsubscribeFromFocus = focusManager.subscribe(flushChanges);
      const unsubscribeFromCache = queryCache.subscribe(event => {
        const hasChanged =
          event.type === 'removed' ||
          (event.type === 'updated' &&
            ['success', 'error'].includes(event.action.type));
        if (hasChanged && event.query.meta?.selectPersistedData) {
          changedHashes.add(event.query.queryHash);
          flushTimer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromCache();
        flushChanges();
      };
    },
  };
}
