import { useState } from 'react';

import { Button, Card, Column, SelectCard, Sheet, StepScreen, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';

import { type HealthCondition, listSafetyAdvice } from './safetyRules';
import type { StepProps } from './stepProps';
import { getTestFood } from '../testFood';

interface SafetyStepProps extends StepProps {
  triggerName: string;
  /** Null until the question is answered, and empty for "None of these". */
  conditions: HealthCondition[] | null;
  onChange: (conditions: HealthCondition[] | null) => void;
}

export function SafetyStep({
  triggerName,
  conditions,
  onChange,
  onNext,
  ...stepProps
}: SafetyStepProps) {
  const { index } = useCatalog();
  const [isAdviceOpen, setIsAdviceOpen] = useState(false);
  const food = getTestFood(index, triggerName).name;
  const selected = conditions ?? [];
  const advice = listSafetyAdvice(index, triggerName, selected);
  const isBlocked = advice.some((item) => item.isBlocking);
  const options: { condition: HealthCondition; title: string; subtitle?: string }[] = [
    {
      condition: 'allergy',
      title: `I'm allergic to ${food}`,
      subtitle: 'Include any ingredient, or a suspected allergy',
    },
    { condition: 'coeliac', title: 'I have coeliac disease' },
    { condition: 'pregnancy', title: "I'm pregnant" },
    { condition: 'eatingDisorder', title: "I have, or I've had, an eating disorder" },
  ];

  function toggleCondition(condition: HealthCondition) {
    const others = selected.filter((other) => other !== condition);
    const next = selected.includes(condition) ? others : [...others, condition];
    onChange(next.length > 0 ? next : null);
  }

  const adviceFooter = isBlocked ? (
    <Button label="Choose another food" onPress={stepProps.onBack} />
  ) : (
    <Button label="I understand" onPress={onNext} />
  );
  return (
    <StepScreen
      {...stepProps}
      title="Do any of these apply?"
      description={`On days 4 and 5 you'll have ${food}. Your answers here aren't saved.`}
      footer={
        <Button
          label="Continue"
          isDisabled={conditions === null}
          onPress={advice.length > 0 ? () => setIsAdviceOpen(true) : onNext}
        />
      }
    >
      <Column gap="sm">
        {options.map(({ condition, ...text }) => (
          <SelectCard
            key={condition}
            role="checkbox"
            {...text}
            isSelected={selected.includes(condition)}
            onPress={() => toggleCondition(condition)}
          />
        ))}
        <SelectCard
          role="checkbox"
          title="None of these"
          isSelected={conditions?.length === 0}
          onPress={() => onChange(conditions?.length === 0 ? null : [])}
        />
      </Column>
      {isAdviceOpen && (
        <Sheet
          title="Before you start"
          artwork={isBlocked ? 'shield' : 'stethoscope'}
          footer={adviceFooter}
          onClose={() => setIsAdviceOpen(false)}
        >
          {advice.map(({ title, message }) => (
            <Card key={message} tone={isBlocked ? 'high' : 'moderate'} gap="xs">
              <Text variant="headline" color={isBlocked ? 'high' : 'moderate'}>
                {title}
              </Text>
              <Text>{message}</Text>
            </Card>
          ))}
        </Sheet>
      )}
    </StepScreen>
  );
}
