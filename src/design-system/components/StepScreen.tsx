import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useBackButton } from '../useBackButton';
import { Column } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';
import { Text } from './Text';

interface IntroProps {
  title: string;
  description?: string;
}

/** The large heading at the top of a screen's content. */
export function Intro({ title, description }: IntroProps) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {!!description && <Text color="secondary">{description}</Text>}
    </Column>
  );
}

interface StepScreenProps extends IntroProps {
  stepIndex: number;
  stepCount: number;
  onBack: (() => void) | null;
  footer: ReactNode;
  children: ReactNode;
}

/** One question of a flow, under a progress bar. */
export function StepScreen({
  stepIndex,
  stepCount,
  onBack,
  footer,
  children,
  ...introProps
}: StepScreenProps) {
  useBackButton(() => onBack?.(), useIsFocused() && stepIndex > 0);
  const label = `Step ${stepIndex + 1} of ${stepCount}`;
  return (
    <Screen
      key={stepIndex}
      title={<ProgressBar label={label} fraction={(stepIndex + 1) / stepCount} />}
      onBack={onBack}
      footer={footer}
    >
      <Intro {...introProps} />
      {children}
    </Screen>
  );
}
