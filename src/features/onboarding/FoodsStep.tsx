import { useState } from 'react';

import { zTrigger } from '@/api';
import { Button, Chip, ChipGroup, IconButton, StepScreen, TextField } from '@/design-system';
import { FODMAP_GROUPS, useCatalog } from '@/features/foods';
import { describeTrigger, findTrigger } from '@/features/triggers';

import { type StepProps, toggleSuspectedName } from './steps';

const COMMON_SUSPECTS = [
  'onion',
  'garlic',
  'wheat',
  'milk',
  'coffee',
  'beans',
  'spicy food',
  'fatty food',
  'alcohol',
  'apple',
];

export function FoodsStep({ progress, answers, onChange, onNext }: StepProps) {
  const { index } = useCatalog();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const chosenFoods = answers.suspectedNames.filter((name) => !Object.hasOwn(FODMAP_GROUPS, name));

  /** Adds the foods in the text field, and returns whether they were valid. */
  function addTypedFoods(): boolean {
    const typedNames = text
      .split(/[,;]/)
      .map((name) => name.trim())
      .filter(Boolean);
    if (typedNames.some((name) => !zTrigger.shape.name.safeParse(name).success)) {
      setError(`Keep each food to ${zTrigger.shape.name.maxLength} characters`);
      return false;
    }
    const names = new Set(answers.suspectedNames);
    for (const typedName of typedNames) {
      const knownFoods = [...names, ...COMMON_SUSPECTS].map((name) => ({ name }));
      names.add(findTrigger(index, knownFoods, typedName)?.name ?? typedName);
    }
    onChange({ ...answers, suspectedNames: [...names] });
    setText('');
    setError(undefined);
    return true;
  }

  return (
    <StepScreen
      {...progress}
      title="Any foods you already suspect?"
      description="They go into your playbook as suspected. You can change them at any time."
      footer={<Button label="Continue" onPress={() => addTypedFoods() && onNext()} />}
    >
      <ChipGroup>
        {[...new Set([...COMMON_SUSPECTS, ...chosenFoods])].map((name) => {
          const { label, artwork } = describeTrigger(index, name);
          return (
            <Chip
              key={name}
              label={label}
              artwork={artwork}
              isSelected={chosenFoods.includes(name)}
              onPress={() => onChange(toggleSuspectedName(answers, name))}
            />
          );
        })}
      </ChipGroup>
      <TextField
        label="Another food"
        placeholder="For example, tomatoes"
        value={text}
        error={error}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedFoods}
        trailing={<IconButton icon="add" color="action" label="Add" onPress={addTypedFoods} />}
      />
    </StepScreen>
  );
}
