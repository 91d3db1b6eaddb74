import { useState } from 'react';

import {
  Button,
  ListGroup,
  ListRow,
  SelectCard,
  Column,
  StepScreen,
  SwitchRow,
} from '@/design-system';
import { useSignOut } from '@/features/accounts';
import { FODMAP_GROUP_IDS, FODMAP_GROUPS, useCatalog } from '@/features/foods';
import { useServices } from '@/services';

import { DisclaimerStep } from './DisclaimerStep';
import { FoodsStep } from './FoodsStep';
import { type StepProps, toggleSuspectedName } from './steps';
import type { OnboardingAnswers } from './useFinishOnboarding';

function GroupsStep({ progress, answers, onChange, onNext }: StepProps) {
  const hasChoice = FODMAP_GROUP_IDS.some((group) => answers.suspectedNames.includes(group));
  return (
    <StepScreen
      {...progress}
      title="Do any of these seem to bother you?"
      description="FODMAPs are sugars and fibres that some guts find hard work. A hunch is enough."
      footer={<Button label={hasChoice ? 'Continue' : "I'm not sure yet"} onPress={onNext} />}
    >
      <Column gap="sm">
        {FODMAP_GROUP_IDS.map((group) => (
          <SelectCard
            key={group}
            role="checkbox"
            title={FODMAP_GROUPS[group].label}
            subtitle={FODMAP_GROUPS[group].examples}
            artwork={FODMAP_GROUPS[group].artwork}
            isSelected={answers.suspectedNames.includes(group)}
            onPress={() => onChange(toggleSuspectedName(answers, group))}
          />
        ))}
      </Column>
    </StepScreen>
  );
}

function RiskTimeStep({ progress, answers, onChange, onNext }: StepProps) {
  const { DateTimeInput } = useServices();
  return (
    <StepScreen
      {...progress}
      title="When does your day start?"
      description="With Lovage Plus, your flare risk is ready at this time each morning, once you have three days of logs."
      footer={<Button label="Continue" onPress={onNext} />}
    >
      <ListGroup>
        <ListRow
          artwork="sunrise"
          title="Risk is ready at"
          trailing={
            <DateTimeInput
              label="Risk time"
              mode="time"
              value={answers.riskTime}
              onChange={(riskTime) => onChange({ ...answers, riskTime })}
            />
          }
        />
        <SwitchRow
          artwork="bell"
          title="Remind me"
          subtitle="For your risk and experiment check-ins. Reminders show no health details."
          isOn={answers.isReminderEnabled}
          onChange={(isReminderEnabled) => onChange({ ...answers, isReminderEnabled })}
        />
      </ListGroup>
    </StepScreen>
  );
}

const STEPS = [GroupsStep, FoodsStep, RiskTimeStep, DisclaimerStep];

export function OnboardingScreen() {
  // Starts the download during the first step, since the second one shows the catalog's artwork.
  useCatalog();
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<OnboardingAnswers>({
    suspectedNames: [],
    riskTime: '07:00',
    isReminderEnabled: true,
  });
  const Step = STEPS[stepIndex] ?? DisclaimerStep;
  const onBack = stepIndex === 0 ? signOut : () => setStepIndex(stepIndex - 1);
  return (
    <Step
      progress={{ stepIndex, stepCount: STEPS.length, onBack }}
      answers={answers}
      onChange={setAnswers}
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
