import { useQuery, useQueryClient } from '@tanstack/react-query';

import { listToilets, type NearbyToiletList } from '@/api';
import { readValue, writeValue } from '@/database/keyValues';
import type { Position } from '@/services/location';
import { useUserData } from '@/sync';

const SAVED_TOILETS_KEY = 'saved-toilets';

interface SavedToilets {
  list: NearbyToiletList;
  fetchedAt: string;
}

/** Reads the last list that had any toilets. */
export function useSavedToilets() {
  const { database } = useUserData();
  return useQuery({
    queryKey: [SAVED_TOILETS_KEY],
    queryFn: () => readValue<SavedToilets>(database, SAVED_TOILETS_KEY),
  });
}

/** Fetches the toilets around `origin`, and saves them for offline use. */
export function useNearbyToilets(origin: Position) {
  const { database } = useUserData();
  const queryClient = useQueryClient();
  return useQuery<NearbyToiletList>({
    queryKey: ['toilets', origin.lat, origin.lng],
    async queryFn({ signal }) {
      const query = { lat: origin.lat, lng: origin.lng };
      const { data: list } = await listToilets({ query, signal });
      if (list.items.length > 0) {
        const saved: SavedToilets = { list, fetchedAt: new Date().toISOString() };
        await writeValue(database, SAVED_TOILETS_KEY, saved);
        queryClient.setQueryData([SAVED_TOILETS_KEY], saved);
      }
      return list;
    },
    // The previous origin's toilets stay usable while those of a refined origin load.
    placeholderData: (previousList) => (previousList?.items.length ? previousList : undefined),
  });
}
