import { useState } from 'react';
import { View } from 'react-native';

import { Column, Screen } from '@/design-system';
import { ExperimentCard } from '@/features/experiments';
import { type LogRequest, LogSheet } from '@/features/journal';
import { RiskCard } from '@/features/risk';

import { DayLogSheet, PEEK_HEIGHT } from './DayLogSheet';
import { QuickActions } from './QuickActions';
import { SyncNotice } from './SyncNotice';
import { TodayHeader } from './TodayHeader';
import { useSelectedDate } from './useSelectedDate';
import { WeekStrip } from './WeekStrip';

/** The home screen. Its `date` parameter opens a past day. */
export function TodayScreen() {
  const dateProps = useSelectedDate();
  const { date, today } = dateProps;
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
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
