import { useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError, NetworkError } from '@/api';
import { readValue, writeValue } from '@/database/keyValues';

import { useIsOnline } from './useIsOnline';
import { useUserData } from './useUserData';

const RETRY_INTERVAL_MS = 30_000;

interface CachedQueryOptions<Data> {
  key: string;
  /** Receives the cached data, and may return that object if the server has no newer. */
  fetchData: (cachedData: Data | undefined) => Promise<Data>;
  /** Data is fetched once after launch, and again when it is used after this long. */
  staleTimeMs: number;
  isEnabled?: boolean;
}

export interface CachedQuery<Data> {
  data: Data | undefined;
  /** True while there is no data and some may still arrive. */
  isLoading: boolean;
  isFetching: boolean;
  isOffline: boolean;
  error: Error | null;
  refetch: () => void;
  storeData: (data: Data) => Promise<void>;
}

function isTemporary(error: Error | null): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

/** Shows the last response from the local database at once, and refreshes it from the server. */
export function useCachedQuery<Data>(options: CachedQueryOptions<Data>): CachedQuery<Data> {
  const { key, fetchData, staleTimeMs, isEnabled = true } = options;
  const { database } = useUserData();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const cacheQuery = useQuery({
    queryKey: ['cache', key],
    queryFn: () => readValue<Data>(database, key),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const cachedData = cacheQuery.data ?? undefined;

  async function storeData(data: Data) {
    await writeValue(database, key, data);
    queryClient.setQueryData(['cache', key], data);
  }

  const refreshQuery = useQuery({
    queryKey: ['refresh', key],
    queryFn: async () => {
      const data = await fetchData(cachedData);
      if (data !== cachedData) await storeData(data);
      return null;
    },
    enabled: isEnabled && !cacheQuery.isPending,
    staleTime: staleTimeMs,
    // Otherwise each component that mounts after a failure would return all of them to loading.
    retryOnMount: false,
    // A weak signal or a server restart ends without a reconnection event.
    refetchInterval: ({ state }) => isOnline && isTemporary(state.error) && RETRY_INTERVAL_MS,
  });

  return {
    data: cachedData,
    isLoading: cacheQuery.isPending || (!cachedData && refreshQuery.isFetching),
    isFetching: refreshQuery.isFetching,
    isOffline: !isOnline || refreshQuery.error instanceof NetworkError,
    error: refreshQuery.error,
    refetch: () => void refreshQuery.refetch({ cancelRefetch: false }),
    storeData,
  };
}
