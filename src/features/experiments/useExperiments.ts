import { startOfMinute } from 'date-fns';
import { useMemo } from 'react';

import { useLocalQuery } from '@/sync';
import { useClock } from '@/time/useClock';

import {
  buildExperiments,
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperimentRecords,
} from './experimentDetails';

/** Returns every experiment, newest first, or undefined while loading. It follows the clock. */
export function useExperiments(): ExperimentDetails[] | undefined {
  const { data: stored } = useLocalQuery({
    key: ['experiment-records'],
    collections: EXPERIMENT_COLLECTIONS,
    read: readExperimentRecords,
  });
  // An experiment's midnight need not be the device's, so the date alone is too coarse.
  const minute = useClock((now) => startOfMinute(now).toISOString());
  return useMemo(() => stored && buildExperiments(stored, new Date(minute)), [stored, minute]);
}

/** Returns undefined while loading, and null if none is active. It may start tomorrow. */
export function useActiveExperiment(): ExperimentDetails | null | undefined {
  const experiments = useExperiments();
  return experiments && (experiments.find(({ state }) => state === 'active') ?? null);
}
