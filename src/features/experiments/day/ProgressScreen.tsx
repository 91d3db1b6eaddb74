import { Button, Callout, Card, navigateBack, Section, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { RedFlagNotice } from '@/features/safety';

import { DayScreen, isReintroductionSevere } from './DayScreen';
import { useShiftedDayEnd } from './useShiftedDayEnd';
import { CheckInList } from '../CheckInList';
import type { ExperimentDetails } from '../experimentDetails';
import { getInstructionDetail, getInstructionTitle } from '../instructions';
import { PlanList } from '../PlanList';
import { getPhase } from '../schedule';

function TomorrowSection({ experiment }: { experiment: ExperimentDetails }) {
  const { trigger, dayIndex } = experiment;
  const { index } = useCatalog();
  const phase = getPhase(dayIndex + 1);
  const isSamePhase = phase === getPhase(dayIndex);
  return (
    <Section title={isReintroductionSevere(experiment) ? 'Tomorrow, if you carry on' : 'Tomorrow'}>
      <Card gap="xxs">
        <Text variant="label">{getInstructionTitle(index, trigger.name, phase)}</Text>
        <Text variant="caption" color="secondary">
          {isSamePhase ? 'The same as today.' : getInstructionDetail(index, trigger.name, phase)}
        </Text>
      </Card>
    </Section>
  );
}

interface ProgressScreenProps {
  experiment: ExperimentDetails;
  /** Opens today's check-in. Undefined before day 1. */
  onEdit: (() => void) | undefined;
}

/** An active experiment with no check-in due: today's is saved, or it starts tomorrow. */
export function ProgressScreen({ experiment, onEdit }: ProgressScreenProps) {
  const { trigger, startDate, checkIns, todayCheckIn } = experiment;
  const dayEnd = useShiftedDayEnd(experiment) ?? 'midnight';
  return (
    <DayScreen
      experiment={experiment}
      notice={<RedFlagNotice text={todayCheckIn?.note ?? ''} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      {onEdit ? (
        <>
          <Callout
            tone="selected"
            icon="check-circle"
            title="Check-in saved"
            action={{ label: "Change today's check-in", onPress: onEdit }}
          >
            You can change it until {dayEnd}.
          </Callout>
          <TomorrowSection experiment={experiment} />
          <CheckInList title="So far" checkIns={[...checkIns].reverse()} />
        </>
      ) : (
        <Section title="Your plan">
          <PlanList triggerName={trigger.name} startDate={startDate} />
        </Section>
      )}
    </DayScreen>
  );
}
