import { router } from 'expo-router';
import { useState } from 'react';

import type { Trigger } from '@/api';
import { Button, Callout, navigateBack, Screen, StateMessage, StepScreen } from '@/design-system';
import { addCalendarDays } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import { FoodStep } from './FoodStep';
import { ReminderOption } from './ReminderOption';
import type { HealthCondition } from './safetyRules';
import { SafetyStep } from './SafetyStep';
import { StartDayStep } from './StartDayStep';
import { useStartExperiment } from './useStartExperiment';
import { ALREADY_ACTIVE_MESSAGE } from '../labels';
import { PlanList } from '../PlanList';

const STEPS = ['food', 'safety', 'startDay', 'plan'] as const;

function BlockedScreen({ activeId }: { activeId: string }) {
  const openExperiment = () => router.replace(`/experiments/${activeId}`);
  return (
    <Screen title="New experiment">
      <StateMessage
        artwork="hourglass-not-done"
        title={ALREADY_ACTIVE_MESSAGE}
        message="With two at once, you couldn't tell which food made the difference."
        action={{ label: 'Open current experiment', onPress: openExperiment }}
      />
    </Screen>
  );
}

interface StartFlowProps {
  triggers: Trigger[];
  initialTrigger: Trigger | undefined;
  activeId: string | undefined;
}

export function StartFlow({ triggers, initialTrigger, activeId }: StartFlowProps) {
  const [stepIndex, setStepIndex] = useState(0);
  const [triggerName, setTriggerName] = useState(initialTrigger?.name ?? '');
  const [conditions, setConditions] = useState<HealthCondition[] | null>(null);
  const [startsTomorrow, setStartsTomorrow] = useState(false);
  const startDate = addCalendarDays(useToday(), startsTomorrow ? 1 : 0);
  const start = useStartExperiment();

  // The experiment that this flow starts is active for a moment before its screen opens.
  const isStarting = start.isPending || start.isSuccess;
  if (activeId && !isStarting) return <BlockedScreen activeId={activeId} />;

  function selectFood(name: string) {
    setTriggerName(name);
    // The safety answers were about the previous food.
    if (name !== triggerName) setConditions(null);
  }

  const position = {
    stepIndex,
    stepCount: STEPS.length,
    onBack: stepIndex === 0 ? navigateBack : () => setStepIndex(stepIndex - 1),
  };
  const stepProps = { ...position, triggerName, onNext: () => setStepIndex(stepIndex + 1) };
  switch (STEPS[stepIndex]) {
    case 'food':
      return <FoodStep {...stepProps} triggers={triggers} onChange={selectFood} />;
    case 'safety':
      return <SafetyStep {...stepProps} conditions={conditions} onChange={setConditions} />;
    case 'startDay':
      return (
        <StartDayStep {...stepProps} startsTomorrow={startsTomorrow} onChange={setStartsTomorrow} />
      );
    default:
      return (
        <StepScreen
          {...position}
          title="Your 7-day plan"
          description="Keep the rest of your meals as usual."
          footer={
            <Button
              label="Start experiment"
              isLoading={isStarting}
              onPress={() => start.mutate({ triggerName, startDate })}
            />
          }
        >
          <PlanList triggerName={triggerName} startDate={startDate} />
          <Callout icon="event-available" title="Check in each evening">
            A result needs six of the seven days. You can end the experiment at any time.
          </Callout>
          <ReminderOption />
        </StepScreen>
      );
  }
}
