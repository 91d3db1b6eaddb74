import { useState } from 'react';

import { Button, Column, FieldError, SelectCard, StepScreen } from '@/design-system';
import { DisclaimerCards } from '@/features/safety';

import type { StepProps } from './steps';
import { useFinishOnboarding } from './useFinishOnboarding';

export function DisclaimerStep({ progress, answers }: StepProps) {
  const finish = useFinishOnboarding();
  const [isAccepted, setIsAccepted] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitAnswers() {
    setIsSubmitted(true);
    if (isAccepted) finish.mutate(answers);
  }

  const footer = (
    <Column gap="sm">
      <SelectCard
        role="checkbox"
        title="I understand and accept"
        isSelected={isAccepted}
        onPress={() => setIsAccepted(!isAccepted)}
      />
      {isSubmitted && !isAccepted && <FieldError message="Please accept this to continue" />}
      <Button label="Start my journal" isLoading={finish.isPending} onPress={submitAnswers} />
    </Column>
  );
  return (
    <StepScreen {...progress} title="Before you start" footer={footer}>
      <DisclaimerCards />
    </StepScreen>
  );
}
