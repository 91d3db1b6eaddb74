import { useQuery } from '@tanstack/react-query';

import { type FoodIndex, useCatalog } from '@/features/foods';
import { LOG_COLLECTIONS, readLogDates } from '@/features/journal';
import { useProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import {
  type Draft,
  type RecordStore,
  useIsOnline,
  useLocalQuery,
  useRecords,
  useUserData,
} from '@/sync';
import { getTimeOfDay, type LocalDate, type TimeOfDay } from '@/time/localDate';
import { useClock, useToday } from '@/time/useClock';

import { computeRiskScore, getRiskWindows } from './riskScore';

export const REQUIRED_DAY_COUNT = 3;
const PROVISIONAL_SCORE_DELAY_MS = 2000;

export type Risk =
  | { status: 'loading' | 'computing' | 'locked' | 'notComputed' | 'noCatalog' }
  | { status: 'notEnoughData'; loggedDayCount: number }
  | { status: 'waiting'; riskTime: TimeOfDay }
  | { status: 'ready'; score: Draft<'risk-scores'> };

/** Counts distinct dates with a log, up to REQUIRED_DAY_COUNT. */
function useLoggedDayCount(): number | undefined {
  return useLocalQuery({
    key: ['logged-day-count'],
    collections: LOG_COLLECTIONS,
    read: async (records) => (await readLogDates(records, REQUIRED_DAY_COUNT)).length,
  }).data;
}

async function computeTodaysScore(
  records: RecordStore,
  index: FoodIndex,
): Promise<Draft<'risk-scores'>> {
  const now = new Date();
  const { fromDate, fromTime } = getRiskWindows(now);
  const [latestStress] = await records.listRecords('stress-entries', {
    isNewestFirst: true,
    limit: 1,
  });
  const inputs = {
    flares: await records.listRecords('flares', { fromDate }),
    meals: await records.listRecords('meals', { fromTime }),
    triggers: await records.listRecords('triggers'),
    latestStress,
  };
  return computeRiskScore(index, inputs, now);
}

async function storeTodaysScore(records: RecordStore, index: FoodIndex): Promise<void> {
  const score = await computeTodaysScore(records, index);
  const storedScores = await records.listRecords('risk-scores', {
    fromDate: score.date,
    toDate: score.date,
  });
  if (storedScores.length === 0) await records.saveRecord('risk-scores', score);
}

function useRiskStatus(date: LocalDate): Risk {
  const today = useToday();
  const profile = useProfile();
  const subscription = useSubscription();
  const loggedDayCount = useLoggedDayCount();
  const scores = useRecords('risk-scores', { fromDate: date, toDate: date });
  const isDue = useClock((now) => !!profile && getTimeOfDay(now) >= profile.riskTime);

  if (!profile || !scores || loggedDayCount === undefined) return { status: 'loading' };
  if (loggedDayCount < REQUIRED_DAY_COUNT) return { status: 'notEnoughData', loggedDayCount };
  if (subscription.status !== 'active') return { status: subscription.status };
  if (scores[0]) return { status: 'ready', score: scores[0] };
  if (date !== today) return { status: 'notComputed' };
  return isDue ? { status: 'computing' } : { status: 'waiting', riskTime: profile.riskTime };
}

/** Returns the risk of `date`, and computes and stores today's once it is due. */
export function useRisk(date: LocalDate): Risk {
  const { records, sync } = useUserData();
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  const risk = useRiskStatus(date);
  // Without the catalog, aliases and groups would not match, and the score would be too low.
  const canCompute = risk.status === 'computing' && !!catalog.data;

  useQuery({
    queryKey: ['risk-computation', date],
    queryFn: async () => {
      // Another phone may have more logs, or today's score. A failed pull doesn't hold it back.
      if (isOnline) await Promise.allSettled([sync.syncNow()]);
      await storeTodaysScore(records, catalog.index);
      return null;
    },
    enabled: canCompute,
  });

  // Shown, but not stored, while that pull is slow.
  const { data: provisionalScore } = useQuery({
    queryKey: ['provisional-risk', date],
    queryFn: async () => {
      await new Promise((resolve) => setTimeout(resolve, PROVISIONAL_SCORE_DELAY_MS));
      return computeTodaysScore(records, catalog.index);
    },
    enabled: canCompute,
  });

  if (risk.status !== 'computing') return risk;
  if (provisionalScore) return { status: 'ready', score: provisionalScore };
  return catalog.data || catalog.isLoading ? risk : { status: 'noCatalog' };
}
