import { type ReactNode, useState } from 'react';

import { Button, Callout, IconButton, Screen, Sheet } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import { InstructionCard } from './InstructionCard';
import { useShiftedDayEnd } from './useShiftedDayEnd';
import { ConflictNotice } from '../ConflictNotice';
import type { ExperimentDetails } from '../experimentDetails';
import { PlanList } from '../PlanList';
import { getPhase } from '../schedule';
import { useEndExperiment } from '../useEndExperiment';

const SEVERE_SEVERITY = 8;

export function isReintroductionSevere({ checkIns, dayIndex }: ExperimentDetails): boolean {
  return (
    getPhase(dayIndex) === 'reintroduce' &&
    checkIns.some((day) => day.phase === 'reintroduce' && day.severity >= SEVERE_SEVERITY)
  );
}

interface DayScreenProps {
  experiment: ExperimentDetails;
  /** Shown above everything else. */
  notice?: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout of a running experiment: today's instruction, and a menu with the plan. */
export function DayScreen({ experiment, notice, footer, onBack, children }: DayScreenProps) {
  const { trigger, startDate, state } = experiment;
  const { label } = describeTrigger(useCatalog().index, trigger.name);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const shiftedDayEnd = useShiftedDayEnd(experiment);
  const endExperiment = useEndExperiment();
  const endAction = {
    label: 'End experiment',
    onPress: () => {
      setIsMenuOpen(false);
      endExperiment(experiment);
    },
  };
  return (
    <Screen
      title={`${label} experiment`}
      headerAction={
        <IconButton
          icon="more-horiz"
          label="Plan and options"
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={footer}
      onBack={onBack}
    >
      {notice}
      <ConflictNotice />
      {isReintroductionSevere(experiment) && (
        <Callout tone="moderate" title="That was a hard day" action={endAction}>
          It&apos;s fine to stop here and not have any more. See a clinician if symptoms stay severe
          or get worse.
        </Callout>
      )}
      <InstructionCard experiment={experiment} />
      {shiftedDayEnd && (
        <Callout icon="flight" title={`Each day ends at ${shiftedDayEnd} here`}>
          The experiment keeps the time zone where it started.
        </Callout>
      )}
      {children}
      {isMenuOpen && (
        <Sheet
          title="Your plan"
          footer={state === 'active' && <Button variant="outlined" isDestructive {...endAction} />}
          onClose={() => setIsMenuOpen(false)}
        >
          <PlanList triggerName={trigger.name} startDate={startDate} />
        </Sheet>
      )}
    </Screen>
  );
}
