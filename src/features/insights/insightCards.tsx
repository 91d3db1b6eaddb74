import type { ReactNode } from 'react';

import { Card, Column, CountBar, Divider, Row, Text } from '@/design-system';
import { getSeverityTone, getStressTone, SYMPTOM_LABELS } from '@/features/symptoms';
import { formatTimeOfDay } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

import { DailyChart, type DailySeries, UnknownMarker, ZeroMarker } from './DailyChart';
import {
  describeFlares,
  describeLoggedDays,
  describePreviousPeriod,
  describeStress,
} from './descriptions';
import { Legend } from './Legend';
import { DAY_PART_HOURS, type PeriodSummary } from './statistics';

const SEVERITY_SERIES: DailySeries = {
  title: 'Worst flare each day',
  maxValue: 10,
  gridValues: [5, 10],
  getValue: (day) => day.maxSeverity ?? (day.isLogged ? 0 : null),
  getTone: getSeverityTone,
  describeValue: describeFlares,
};

const STRESS_SERIES: DailySeries = {
  title: 'Highest stress each day',
  maxValue: 5,
  gridValues: [1, 3, 5],
  getValue: (day) => day.maxStress,
  getTone: getStressTone,
  describeValue: describeStress,
};

const NO_FLARES_ITEM = { label: 'No flares', symbol: <ZeroMarker /> };
const NOT_LOGGED_ITEM = { label: 'Not logged', symbol: <UnknownMarker /> };

interface SummaryProps {
  summary: PeriodSummary;
}

function InsightCard({
  title,
  caption,
  children,
}: {
  title: string;
  caption: string;
  children?: ReactNode;
}) {
  return (
    <Card gap="md">
      <Column>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

function Statistic({
  label,
  value,
  unit,
}: {
  label: string;
  value: string | undefined;
  unit: string;
}) {
  return (
    <Column
      accessible
      role="img"
      aria-label={value === undefined ? `${label}: none logged` : `${label}: ${value} ${unit}`}
      isFlexible
      align="center"
    >
      <Text variant="caption" color="secondary" scaleLimit="tile">
        {label}
      </Text>
      <Text variant="title" color={value === undefined ? 'secondary' : 'text'} scaleLimit="tile">
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="secondary" align="center" scaleLimit="tile">
        {unit}
      </Text>
    </Column>
  );
}

export function TotalsCard({
  summary,
  previousSummary,
}: SummaryProps & { previousSummary: PeriodSummary }) {
  return (
    <Card gap="md">
      <Row align="flex-start">
        <Statistic label="Flares" value={String(summary.flareCount)} unit="in total" />
        <Statistic label="Severity" value={summary.meanSeverity?.toFixed(1)} unit="average" />
        <Statistic label="Stress" value={summary.meanStress?.toFixed(1)} unit="average" />
      </Row>
      <Divider />
      <Column gap="xxs">
        <Text variant="captionStrong" align="center">
          {describeLoggedDays(summary)}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {describePreviousPeriod(previousSummary)}
        </Text>
      </Column>
    </Card>
  );
}

export function SeverityCard(props: SummaryProps & { today: LocalDate }) {
  return (
    <InsightCard title="Severity" caption={`${SEVERITY_SERIES.title}, from 1 to 10`}>
      <DailyChart series={SEVERITY_SERIES} {...props} />
      <Legend items={[NO_FLARES_ITEM, NOT_LOGGED_ITEM]} />
    </InsightCard>
  );
}

export function StressCard(props: SummaryProps & { today: LocalDate }) {
  const { meanStress, period } = props.summary;
  if (meanStress === null) {
    return <InsightCard title="Stress" caption={`Not logged this ${period.unit}`} />;
  }
  return (
    <InsightCard title="Stress" caption={`${STRESS_SERIES.title}, from 1 to 5`}>
      <DailyChart series={STRESS_SERIES} {...props} />
      <Legend items={[NOT_LOGGED_ITEM]} />
    </InsightCard>
  );
}

export function SymptomsCard({ summary }: SummaryProps) {
  if (summary.symptomCounts.length === 0) return null;
  return (
    <InsightCard title="Symptoms" caption="How many of your flares had each one">
      {summary.symptomCounts.map(({ symptom, flareCount }) => (
        <CountBar
          key={symptom}
          label={SYMPTOM_LABELS[symptom]}
          count={flareCount}
          totalCount={summary.flareCount}
        />
      ))}
    </InsightCard>
  );
}

function formatHour(hour: number): string {
  return hour % 24 === 0 ? 'midnight' : formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`);
}

export function TimeOfDayCard({ summary }: SummaryProps) {
  if (summary.flareCount === 0) return null;
  return (
    <InsightCard title="Time of day" caption="When your flares started">
      {summary.dayParts.map(({ label, startHour, flareCount }) => (
        <CountBar
          key={label}
          label={`${label} · ${formatHour(startHour)} to ${formatHour(startHour + DAY_PART_HOURS)}`}
          count={flareCount}
          totalCount={summary.flareCount}
        />
      ))}
    </InsightCard>
  );
}
