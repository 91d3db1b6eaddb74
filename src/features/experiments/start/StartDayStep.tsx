import { Button, Column, SelectCard, StepScreen } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import type { StepProps } from './stepProps';

interface StartDayStepProps extends StepProps {
  triggerName: string;
  startsTomorrow: boolean;
  onChange: (startsTomorrow: boolean) => void;
}

export function StartDayStep({
  triggerName,
  startsTomorrow,
  onChange,
  onNext,
  ...stepProps
}: StartDayStepProps) {
  const { inlineLabel } = describeTrigger(useCatalog().index, triggerName);
  return (
    <StepScreen
      {...stepProps}
      title="When will you start?"
      description="An ordinary week works best, without travel or big meals out."
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <Column role="radiogroup" aria-label="Start day" gap="sm">
        <SelectCard
          artwork="seedling"
          title="Today"
          subtitle={`If you haven't had ${inlineLabel} yet today`}
          isSelected={!startsTomorrow}
          onPress={() => onChange(false)}
        />
        <SelectCard
          artwork="sunrise"
          title="Tomorrow"
          subtitle="Time to plan your meals and shop"
          isSelected={startsTomorrow}
          onPress={() => onChange(true)}
        />
      </Column>
    </StepScreen>
  );
}
