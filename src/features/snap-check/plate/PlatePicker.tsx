import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { FodmapCheck } from '@/api';
import {
  Button,
  Chip,
  ChipGroup,
  formatCount,
  playSaveHaptic,
  Row,
  Screen,
  Section,
  sizes,
  Text,
  TextBox,
  useLeaveConfirmation,
} from '@/design-system';

import { CheckHeading } from '../CheckHeading';
import { CHECK_KINDS } from '../checkKinds';
import { MAX_NAME_LENGTH } from '../items/itemText';
import { useCheckEditor } from '../items/useCheckEditor';
import { RatingError } from '../RatingError';
import { QuickPicks, SearchResults } from './FoodSuggestions';
import {
  addFoods,
  buildPlateFood,
  hasSameName,
  parseTypedFoods,
  type PlateFood,
} from './plateFoods';

function ChosenFoods({
  foods,
  onRemove,
}: {
  foods: PlateFood[];
  onRemove: (food: PlateFood) => void;
}) {
  return (
    <Section title={CHECK_KINDS.plate.statedTitle}>
      {foods.length === 0 ? (
        <Row style={{ minHeight: sizes.touchTarget }}>
          <Text color="secondary">Nothing added yet</Text>
        </Row>
      ) : (
        <ChipGroup>
          {foods.map((food) => (
            <Chip
              key={food.name}
              label={food.name}
              accessibilityLabel={`Remove ${food.name}`}
              tone="selected"
              trailingIcon="close"
              onPress={() => onRemove(food)}
            />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}

/** Asks for the foods on a plate, starting from those that the vision model named. */
export function PlatePicker({ check }: { check: FodmapCheck }) {
  const [initialFoods] = useState(() =>
    addFoods(
      [],
      check.items.map((item) => buildPlateFood(item.name)),
    ),
  );
  const [foods, setFoods] = useState(initialFoods);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const confirmation = useMutation({
    mutationFn: useCheckEditor(check).replaceItems,
    onSuccess: playSaveHaptic,
    // The footer shows the failure.
    onError: () => undefined,
  });
  useLeaveConfirmation(foods !== initialFoods || isSearching);

  function chooseFoods(addedFoods: PlateFood[]) {
    setFoods(addFoods(foods, addedFoods));
    setQuery('');
  }

  function removeFood(removedFood: PlateFood) {
    setFoods(foods.filter((food) => !hasSameName(food, removedFood)));
  }

  const foodCount = foods.length;
  // Search results take the footer's space above the keyboard.
  const footer = !isSearching && (
    <>
      <RatingError error={confirmation.error} />
      <Button
        label={foodCount > 0 ? `Check ${formatCount(foodCount, 'food')}` : 'Check foods'}
        isDisabled={foodCount === 0}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate(foods)}
      />
    </>
  );

  return (
    <Screen title={CHECK_KINDS.plate.title} footer={footer}>
      <CheckHeading
        check={check}
        title="What's on the plate?"
        subtitle={
          initialFoods.length > 0
            ? 'This is our best guess. Remove or add anything.'
            : 'Add each food, and any sauce or dressing.'
        }
      />
      <TextBox
        label="Search foods"
        placeholder="Search foods and dishes"
        icon="search"
        autoCapitalize="none"
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={query}
        submitBehavior={isSearching ? 'submit' : 'blurAndSubmit'}
        onChangeText={setQuery}
        onSubmitEditing={() => chooseFoods(parseTypedFoods(query))}
      />
      {isSearching && <SearchResults query={query} onAdd={chooseFoods} />}
      <ChosenFoods foods={foods} onRemove={removeFood} />
      {!isSearching && <QuickPicks chosenFoods={foods} onAdd={chooseFoods} onRemove={removeFood} />}
    </Screen>
  );
}
