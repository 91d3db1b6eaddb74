import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchPlaces } from '@/api';

const DEBOUNCE_DELAY_MS = 200;

/** Searches for `query`, which must not be empty, when the user pauses typing. */
export function usePlaceSearch(query: string) {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useQuery({
    queryKey: ['places', debouncedQuery],
    queryFn: async ({ signal }) =>
      (await searchPlaces({ query: { query: debouncedQuery }, signal })).data,
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
}
