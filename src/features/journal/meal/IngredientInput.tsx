import { capitalizeText, Chip, Column, type Field, IconButton, TextField } from '@/design-system';
import { searchFoods, useCatalog } from '@/features/foods';

import { splitLastIngredient } from './ingredients';
import { SuggestionRow } from './SuggestionRow';

const SUGGESTION_COUNT = 8;

interface IngredientInputProps extends Field<string> {
  /** `text` may name several ingredients. */
  onAdd: (text: string) => void;
}

export function IngredientInput({ value, error, onChange, onAdd }: IngredientInputProps) {
  const { index } = useCatalog();
  const { completeText, partialText } = splitLastIngredient(value);

  function submitText(text: string) {
    onAdd(text);
    onChange('');
  }

  return (
    <Column gap="xs">
      <TextField
        label="Ingredients"
        aria-label="Add an ingredient"
        placeholder="Add an ingredient"
        autoCapitalize="none"
        value={value}
        error={error}
        submitBehavior={value === '' ? 'blurAndSubmit' : 'submit'}
        onChangeText={onChange}
        onSubmitEditing={() => submitText(value)}
        trailing={
          <IconButton
            icon="add"
            color="action"
            label="Add"
            isDisabled={value.trim() === ''}
            onPress={() => submitText(value)}
          />
        }
      />
      {partialText.trim() !== '' && (
        <SuggestionRow key={partialText}>
          {searchFoods(index, partialText, SUGGESTION_COUNT).map(({ name, artwork }) => (
            <Chip
              key={name}
              isBorderless
              label={capitalizeText(name)}
              accessibilityLabel={`Add ${name}`}
              artwork={artwork}
              onPress={() => submitText(`${completeText},${name}`)}
            />
          ))}
        </SuggestionRow>
      )}
    </Column>
  );
}
