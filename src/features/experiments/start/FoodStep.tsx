import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type Trigger, zTrigger } from '@/api';
import { Button, Column, SelectCard, StepScreen, TextBox } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger, STATUS_LABELS } from '@/features/triggers';

import { listFoodOptions } from './foodOptions';
import type { StepProps } from './stepProps';

interface FoodStepProps extends StepProps {
  triggers: Trigger[];
  /** Empty until a food is chosen. */
  triggerName: string;
  onChange: (triggerName: string) => void;
}

export function FoodStep({ triggers, triggerName, onChange, onNext, ...stepProps }: FoodStepProps) {
  const { index } = useCatalog();
  const [query, setQuery] = useState('');
  const [initialName] = useState(triggerName);

  let options = listFoodOptions(index, triggers, query);
  if (initialName && !query) {
    // A food that was chosen before this step opened comes first, so that it is in view.
    const initialOption = options.find(({ name }) => name === initialName) ?? { name: initialName };
    options = [initialOption, ...options.filter((option) => option !== initialOption)];
  }
  const hasSelection = options.some(({ name }) => name === triggerName);

  return (
    <StepScreen
      {...stepProps}
      title="What would you like to test?"
      description="One food at a time gives the clearest answer."
      footer={<Button label="Continue" isDisabled={!hasSelection} onPress={onNext} />}
    >
      <TextBox
        icon="search"
        label="Type a food"
        placeholder="Type a food"
        autoCapitalize="none"
        returnKeyType="done"
        maxLength={Number(zTrigger.shape.name.maxLength)}
        value={query}
        onChangeText={setQuery}
      />
      <Column role="radiogroup" aria-label="Food to test" gap="sm">
        {options.map(({ name, status }) => {
          const { label, artwork, examples } = describeTrigger(index, name);
          return (
            <SelectCard
              key={name}
              artwork={artwork}
              title={label}
              subtitle={[status && STATUS_LABELS[status], examples].filter(Boolean).join(' · ')}
              isSelected={name === triggerName}
              onPress={() => {
                Keyboard.dismiss();
                onChange(name);
              }}
            />
          );
        })}
      </Column>
    </StepScreen>
  );
}
