import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { analyzePatterns, type PatternAnalysis } from '@/api';
import { readValue, writeValue } from '@/database/keyValues';
import { playSaveHaptic, showToast } from '@/design-system';
import { useUserData } from '@/sync';

const ANALYSIS_KEY = 'pattern-analysis';

/** Returns this phone's last analysis: undefined while loading, and null if it has none. */
export function usePatternAnalysis(): PatternAnalysis | null | undefined {
  const { database } = useUserData();
  return useQuery({
    queryKey: [ANALYSIS_KEY],
    queryFn: () => readValue<PatternAnalysis>(database, ANALYSIS_KEY),
    staleTime: Infinity,
    throwOnError: true,
  }).data;
}

/** Runs a new analysis and stores it. The caller displays `error`. */
export function useRefreshPatterns(): UseMutationResult<void, Error, void> {
  const { database, sync } = useUserData();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await sync.syncNow();
      const { data: analysis } = await analyzePatterns();
      await writeValue(database, ANALYSIS_KEY, analysis);
      queryClient.setQueryData([ANALYSIS_KEY], analysis);
      // Pulls each trigger's new `patternEvidence`, and retries by itself if that fails.
      sync.requestSync();
    },
    onSuccess: () => {
      playSaveHaptic();
      showToast('Patterns updated');
    },
    onError: () => undefined,
  });
}
