import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Column, Screen } from '@/design-system';
import { ExperimentCard } from '@/features/experiments';
import { type LogRequest, LogSheet } from '@/features/journal';
import { RiskCard } from '@/features/risk';
import type { LocalDate } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import { DayLogSheet, PEEK_HEIGHT } from './DayLogSheet';
import { QuickActions } from './QuickActions';
import { SyncNotice } from './SyncNotice';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

/** The home screen. Its `date` parameter opens a past day. */
export function TodayScreen() {
  const today = useToday();
  const requestedDate = z.iso.date().safeParse(useLocalSearchParams().date).data;
  const date = requestedDate && requestedDate < today ? requestedDate : today;
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);

  function selectDate(newDate: LocalDate) {
    // With no parameter, the screen follows the date over midnight.
    router.setParams({ date: newDate === today ? undefined : newDate });
  }

  const dateProps = { date, today, onSelectDate: selectDate };
  return (
    <Column isFlexible>
      <Screen header={<TodayHeader {...dateProps} />}>
        <Column gap="sm">
          <WeekStrip {...dateProps} />
          <SyncNotice />
          <RiskCard date={date} />
        </Column>
        {date === today && <ExperimentCard />}
        <QuickActions date={date} today={today} onLog={setLogRequest} />
        <View style={{ height: PEEK_HEIGHT }} />
      </Screen>
      <DayLogSheet date={date} today={today} onOpenEntry={setLogRequest} />
      <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
    </Column>
  );
}
