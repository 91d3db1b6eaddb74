import { useState } from 'react';

import { Column, Screen } from '@/design-system';
import { ExperimentCard } from '@/features/experiments';
import { type LogRequest, LogSheet } from '@/features/journal';
import { RiskCard } from '@/features/risk';

import { DayLogSheet, usePeekHeight } from './DayLogSheet';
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
  const peekHeight = usePeekHeight();
  return (
    <Column isFlexible>
      <Screen header={<TodayHeader {...dateProps} />} overlayHeight={peekHeight}>
        <Column gap="sm">
          <WeekStrip {...dateProps} />
          <SyncNotice />
          <RiskCard date={date} />
        </Column>
        {date === today && <ExperimentCard />}
        <QuickActions date={date} today={today} onLog={setLogRequest} />
      </Screen>
      <DayLogSheet date={date} today={today} onOpenEntry={setLogRequest} />
      <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
    </Column>
  );
}
