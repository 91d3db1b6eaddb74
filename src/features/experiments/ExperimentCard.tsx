import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Artwork, Card, Column, Row, spacing, Text, Touchable } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { useSubscription } from '@/features/subscription';
import { describeTrigger } from '@/features/triggers';

import { DayProgress } from './DayProgress';
import type { ExperimentDetails } from './experimentDetails';
import { getShortInstruction } from './instructions';
import { formatDayIndex } from './labels';
import { DAY_COUNT, getPhase } from './schedule';
import { useExperiments } from './useExperiments';

// A result that the user prefers not to add leaves Today by itself.
const LAST_RESULT_DAY_INDEX = DAY_COUNT + 30;
const LAST_INCONCLUSIVE_DAY_INDEX = DAY_COUNT + 1;

interface LinkCardProps {
  experiment: ExperimentDetails;
  status: string;
  message: string;
  actionLabel: string;
  children?: ReactNode;
}

function LinkCard({ experiment, status, message, actionLabel, children }: LinkCardProps) {
  const { label, artwork } = describeTrigger(useCatalog().index, experiment.trigger.name);
  return (
    <Touchable onPress={() => router.push(`/experiments/${experiment.id}`)}>
      <Card style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
        <Row gap="sm">
          <Artwork name={artwork} />
          <Column isFlexible>
            <Text variant="label">
              {label} · {status}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {message}
            </Text>
          </Column>
          <Text variant="label" color="action" scaleLimit="control">
            {actionLabel}
          </Text>
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}

export function ActiveExperimentCard({ experiment }: { experiment: ExperimentDetails }) {
  const { index } = useCatalog();
  const { status, isCacheExpired } = useSubscription();
  const isLocked = status === 'locked';
  const { dayIndex, todayCheckIn, trigger } = experiment;
  let message = getShortInstruction(index, trigger.name, getPhase(dayIndex));
  if (isCacheExpired) message = 'Connect to continue.';
  else if (isLocked) message = 'Needs Lovage Plus to continue.';
  else if (dayIndex < 1) message = 'Eat as usual today.';
  const isCheckInDue = !isLocked && dayIndex >= 1 && !todayCheckIn;
  const viewLabel = todayCheckIn ? 'Checked in' : 'View';
  return (
    <LinkCard
      experiment={experiment}
      status={formatDayIndex(dayIndex)}
      message={message}
      actionLabel={isCheckInDue ? 'Check in' : viewLabel}
    >
      <DayProgress experiment={experiment} trackColor="track" />
    </LinkCard>
  );
}

/** For Today: the active experiment, or the latest result until it is added to the playbook. */
export function ExperimentCard() {
  const experiments = useExperiments() ?? [];
  const { status } = useSubscription();
  const experiment = experiments.find(({ state }) => state === 'active') ?? experiments[0];
  if (experiment?.state === 'active') return <ActiveExperimentCard experiment={experiment} />;
  if (!experiment || experiment.record.addedToPlaybookAt || status !== 'active') return null;

  const { state, dayIndex } = experiment;
  const linkProps = { experiment, actionLabel: 'View' };
  if (state === 'completed' && dayIndex <= LAST_RESULT_DAY_INDEX) {
    return <LinkCard {...linkProps} status="Finished" message="Your result is ready." />;
  }
  if (state === 'inconclusive' && dayIndex <= LAST_INCONCLUSIVE_DAY_INDEX) {
    return <LinkCard {...linkProps} status="Inconclusive" message="Two days had no check-in." />;
  }
  return null;
}
