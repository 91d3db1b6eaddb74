import { useQuery } from '@tanstack/react-query';

import type { RiskScore } from '@/api';
import { type FoodIndex, useCatalog } from '@/features/foods';
import { useProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import { useIsOnline, useLocalQuery, type UserData, useRecords, useUserData } from '@/sync';
import { getTimeOfDay, type LocalDate, type TimeOfDay } from '@/time/localDate';
import { useClock, useToday } from '@/time/useClock';

import { computeRiskScore, getRiskWindows } from './riskScore';

export const REQUIRED_DAY_COUNT = 3;
const LOG_COLLECTIONS = ['meals', 'flares', 'stress-entries'] as const;

export type Risk =
  | { status: 'loading' | 'computing' | 'locked' | 'notComputed' }
  | { status: 'notEnoughData'; loggedDayCount: number }
  | { status: 'waiting'; riskTime: TimeOfDay }
  | { status: 'ready'; score: RiskScore };

/** Counts distinct dates with a log. It stops counting soon after REQUIRED_DAY_COUNT. */
function useLoggedDayCount(): number | undefined {
  return useLocalQuery({
    key: ['logged-day-count'],
    collections: LOG_COLLECTIONS,
    read: async (records) => {
      const dates = await Promise.all(
        LOG_COLLECTIONS.map((name) => records.listDates(name, REQUIRED_DAY_COUNT)),
      );
      return new Set(dates.flat()).size;
    },
  }).data;
}

async function storeTodaysScore({ records }: UserData, index: FoodIndex): Promise<void> {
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
  const score = computeRiskScore(index, inputs, now);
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
  const userData = useUserData();
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  const risk = useRiskStatus(date);

  useQuery({
    queryKey: ['risk-computation', date],
    queryFn: async () => {
      // Another phone may have more logs, or today's score. A failed pull doesn't hold it back.
      if (isOnline) await Promise.allSettled([userData.sync.syncNow()]);
      await storeTodaysScore(userData, catalog.index);
      return null;
    },
    enabled: risk.status === 'computing' && !catalog.isLoading,
  });
  return risk;
}
