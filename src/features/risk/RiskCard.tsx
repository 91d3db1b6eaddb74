import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { RiskScore } from '@/api';
import {
  type Action,
  Artwork,
  Button,
  capitalizeText,
  Column,
  formatCount,
  Ring,
  Row,
  Skeleton,
  spacing,
  Text,
  type Tone,
  Touchable,
} from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';
import { useCatalog } from '@/features/foods';
import { openPaywall, useSubscription } from '@/features/subscription';
import type { Draft } from '@/sync';
import { formatTimeOfDay } from '@/time/format';
import type { LocalDate } from '@/time/localDate';

import { REQUIRED_DAY_COUNT, useRisk } from './useRisk';

const BAND_TONES: Record<RiskScore['band'], Tone> = {
  low: 'low',
  medium: 'moderate',
  high: 'high',
};
const MAX_RING_DIAMETER = 148;

const EXPLAIN_ACTION = buildHowItWorksAction('risk');

interface RiskLayoutProps {
  fraction?: number;
  tone?: Tone;
  center?: ReactNode;
  children: ReactNode;
}

function RiskLayout({ fraction = 0, tone = 'unknown', center, children }: RiskLayoutProps) {
  const diameter = Math.min(MAX_RING_DIAMETER, useWindowDimensions().width * 0.41);
  return (
    <Row gap="lg">
      <Ring diameter={diameter} strokeWidth={diameter / 12} fraction={fraction} tone={tone}>
        <Text variant="caption" color="secondary" scaleLimit="tile">
          Flare risk
        </Text>
        {center}
      </Ring>
      <Column isFlexible gap="sm">
        {children}
      </Column>
    </Row>
  );
}

function ScoreSummary({ score }: { score: Draft<'risk-scores'> }) {
  const tone = BAND_TONES[score.band];
  const center = (
    <>
      <Text variant="display" scaleLimit="tile" style={{ marginVertical: -spacing.xxs }}>
        {score.score}
      </Text>
      <Text variant="captionStrong" color={tone} scaleLimit="tile">
        {capitalizeText(score.band)}
      </Text>
    </>
  );
  return (
    <Touchable accessibilityHint={EXPLAIN_ACTION.label} onPress={EXPLAIN_ACTION.onPress}>
      <RiskLayout fraction={score.score / 100} tone={tone} center={center}>
        <Column gap="xs">
          {score.terms.map(({ title, detail, points }) => (
            <Row key={title} gap="xs">
              <Column isFlexible>
                <Text variant="label" scaleLimit="control" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="caption" color="secondary" scaleLimit="control">
                  {detail}
                </Text>
              </Column>
              <Text variant="caption" color="secondary" scaleLimit="control">
                +{points}
              </Text>
            </Row>
          ))}
          {score.score === 0 && (
            <Text color="secondary">No recent flares, triggers or stress in your journal.</Text>
          )}
          <Text variant="captionStrong" color="action" scaleLimit="control">
            {EXPLAIN_ACTION.label}
          </Text>
        </Column>
      </RiskLayout>
    </Touchable>
  );
}

interface RiskNoticeProps {
  artwork: string;
  title: string;
  message: string;
  action?: Action;
}

function RiskNotice({ artwork, title, message, action = EXPLAIN_ACTION }: RiskNoticeProps) {
  return (
    <RiskLayout
      center={
        <Column style={{ marginTop: spacing.xs }}>
          <Artwork name={artwork} size="large" />
        </Column>
      }
    >
      <Column>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
        <Button variant="link" {...action} />
      </Column>
    </RiskLayout>
  );
}

function LockedNotice() {
  const { isCacheExpired } = useSubscription();
  return isCacheExpired ? (
    <RiskNotice
      artwork="locked"
      title="Connect to check"
      message="Lovage Plus needs a connection every three days."
    />
  ) : (
    <RiskNotice
      artwork="locked"
      title="Your morning score"
      message="You've logged enough for a daily score and its reasons."
      action={{ label: 'Unlock with Plus', onPress: () => openPaywall('risk') }}
    />
  );
}

export function RiskCard({ date }: { date: LocalDate }) {
  const risk = useRisk(date);
  const catalog = useCatalog();
  switch (risk.status) {
    case 'ready':
      return <ScoreSummary score={risk.score} />;
    case 'notEnoughData': {
      const unit = risk.loggedDayCount > 0 ? 'more day' : 'day';
      const days = formatCount(REQUIRED_DAY_COUNT - risk.loggedDayCount, unit);
      return (
        <RiskNotice
          artwork="herb"
          title="Not enough data yet"
          message={`Your daily score appears after ${days} of logs.`}
        />
      );
    }
    case 'locked':
      return <LockedNotice />;
    case 'waiting':
      return (
        <RiskNotice
          artwork="sunrise"
          title={`Ready at ${formatTimeOfDay(risk.riskTime)}`}
          message="From your recent flares, meals and stress."
        />
      );
    case 'notComputed':
      return (
        <RiskNotice
          artwork="herb"
          title="No score for this day"
          message="A score is worked out when you open Lovage that day."
        />
      );
    case 'noCatalog':
      return (
        <RiskNotice
          artwork="sunrise"
          title="Connect once"
          message="Your score needs the food list. After that, it works offline."
          action={{ label: 'Try again', onPress: catalog.refetch }}
        />
      );
    case 'loading':
    case 'computing':
      return (
        <RiskLayout>
          <Skeleton height={spacing.lg} width="60%" />
          <Skeleton height={spacing.lg} width="85%" />
          <Skeleton height={spacing.lg} width="70%" />
        </RiskLayout>
      );
  }
}
