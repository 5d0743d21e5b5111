import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import type { AppServices } from '../../types/services';

/** The `meta` of a query whose data is available offline. The whole cache must stay under 2 MB. */
export const PERSISTED_QUERY_META = { isPersisted: true };

/** Increment when the data of a persisted query changes shape. */
const CACHE_FORMAT_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: 1 } } });
}

/** The library's defaults would erase a stored copy after one failed refetch or 24 hours. */
export function createPersistOptions({
  keyValueStore,
}: AppServices): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({ storage: keyValueStore, key: 'queryCache' }),
    maxAge: Infinity,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
