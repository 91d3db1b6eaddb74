import { router } from 'expo-router';
import { useState } from 'react';

import {
  Column,
  IconButton,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  spacing,
  StateMessage,
  Text,
} from '@/design-system';
import type { LocalDate } from '@/time/localDate';
import { useFirstWeekday, useToday } from '@/time/useClock';

import { DayList } from './DayList';
import { SeverityCard, StressCard, SymptomsCard, TimeOfDayCard, TotalsCard } from './insightCards';
import { MonthCalendar } from './MonthCalendar';
import {
  formatPeriod,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  type Period,
  type PeriodUnit,
} from './period';
import { type Insights, useInsights } from './useInsights';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

function InsightsSkeleton() {
  return (
    <Column accessible aria-busy aria-label="Loading" gap="lg">
      <Skeleton height={168} />
      <Skeleton height={256} />
    </Column>
  );
}

function openDate(date: LocalDate): void {
  router.dismissTo({ pathname: '/', params: { date } });
}

function PeriodInsights({ insights, today }: { insights: Insights; today: LocalDate }) {
  const { summary, previousSummary } = insights;
  const { unit, toDate } = summary.period;

  if (summary.loggedDayCount === 0) {
    return (
      <StateMessage
        artwork="bar-chart"
        title={`Nothing logged this ${unit}`}
        message="Your flares, symptoms and stress appear here as you log them."
        action={{ label: 'Add an entry', onPress: () => openDate(toDate) }}
      />
    );
  }
  return (
    <>
      {unit === 'month' && <MonthCalendar summary={summary} today={today} onOpenDate={openDate} />}
      <TotalsCard summary={summary} previousSummary={previousSummary} />
      <SeverityCard summary={summary} today={today} />
      <StressCard summary={summary} today={today} />
      <SymptomsCard summary={summary} />
      <TimeOfDayCard summary={summary} />
      {unit === 'week' && <DayList summary={summary} today={today} onOpenDate={openDate} />}
    </>
  );
}

export function InsightsScreen() {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null selects the current period, and follows the date over midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);

  const period = getPeriod(unit, pastDate ?? today, firstWeekday);
  const previousPeriod = getPreviousPeriod(period, firstWeekday);
  const insights = useInsights(period, previousPeriod);
  const hasEarlierLogs = !!insights?.firstLogDate && insights.firstLogDate < period.fromDate;

  function selectPeriod({ toDate }: Period) {
    setPastDate(toDate < today ? toDate : null);
  }

  return (
    <Screen title="Insights">
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <Row style={{ marginVertical: -spacing.sm }}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          isDisabled={!hasEarlierLogs}
          onPress={() => selectPeriod(previousPeriod)}
        />
        <Text role="heading" aria-live="polite" variant="headline" align="center" isFlexible>
          {formatPeriod(period, today)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          isDisabled={period.toDate >= today}
          onPress={() => selectPeriod(getNextPeriod(period, firstWeekday))}
        />
      </Row>
      {insights ? <PeriodInsights insights={insights} today={today} /> : <InsightsSkeleton />}
    </Screen>
  );
}
