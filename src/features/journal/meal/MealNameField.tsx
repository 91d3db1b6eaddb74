import { type Ref, useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

import { Chip, Column, type Field, TextField } from '@/design-system';
import { getMealArtwork, useCatalog } from '@/features/foods';

import { createMealSearch } from './mealSuggestions';
import type { MealTemplate } from './repeatedMeals';
import { SuggestionRow } from './SuggestionRow';
import { useRankedMeals } from './useFrequentMeals';

const SEARCHED_MEAL_COUNT = 500;

interface MealNameFieldProps extends Field<string> {
  ref: Ref<TextInput>;
  onSelect: (meal: MealTemplate) => void;
}

export function MealNameField({ onChange, onSelect, ...field }: MealNameFieldProps) {
  const { index } = useCatalog();
  const earlierMeals = useRankedMeals(SEARCHED_MEAL_COUNT);
  const [isSuggesting, setIsSuggesting] = useState(field.value === '');
  // Undefined in the first render, so the sheet opens before the search table is built.
  const searchMeals = useMemo(
    () => earlierMeals && createMealSearch(index, earlierMeals),
    [index, earlierMeals],
  );
  const suggestions = searchMeals?.(field.value) ?? [];

  return (
    <Column gap="xs">
      <TextField
        {...field}
        label="What did you eat?"
        placeholder="A dish, snack or drink"
        returnKeyType="done"
        onChangeText={(text) => {
          setIsSuggesting(true);
          onChange(text);
        }}
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      {isSuggesting && (field.value !== '' || suggestions.length > 0) && (
        // The key scrolls the row back to the best match.
        <SuggestionRow key={field.value}>
          {suggestions.map(({ meal, isEarlierMeal }) => (
            <Chip
              key={meal.name}
              isBorderless
              label={meal.name}
              accessibilityLabel={`Use ${meal.name}${isEarlierMeal ? ', as last time' : ''}`}
              artwork={getMealArtwork(index, meal)}
              trailingIcon={isEarlierMeal ? 'history' : undefined}
              onPress={() => {
                setIsSuggesting(false);
                onSelect(meal);
              }}
            />
          ))}
        </SuggestionRow>
      )}
    </Column>
  );
}
