import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  capitalizeText,
  Chip,
  ChipGroup,
  FormTextField,
  IconButton,
  Section,
  showToast,
  TextBox,
  useField,
} from '@/design-system';
import { type Draft, useAttachmentUri } from '@/sync';

import { LogFormSheet } from '../LogFormSheet';
import { getInitialLogTime } from '../logTime';
import { LogTimeField } from '../LogTimeField';
import { useSaveLog } from '../useLogMutations';
import { addIngredients } from './ingredients';
import { mealFormSchema } from './mealForm';
import { MealPhotoField } from './MealPhotoField';
import { MEAL_DEFAULTS } from './repeatedMeals';

interface MealSheetProps {
  meal: Partial<Draft<'meals'>>;
  onClose: () => void;
}

export function MealSheet({ meal, onClose }: MealSheetProps) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(mealFormSchema),
    defaultValues: {
      name: meal.name ?? '',
      ingredients: meal.ingredients ?? [],
      ingredientText: '',
      excludedIngredients: meal.excludedIngredients ?? [],
      time: getInitialLogTime(meal.eatenAt, meal.utcOffsetMinutes),
      photoUri: undefined,
    },
  });
  const ingredients = useField(control, 'ingredients');
  const ingredientText = useField(control, 'ingredientText');
  const time = useField(control, 'time');
  const photo = useField(control, 'photoUri');
  const storedPhotoUri = useAttachmentUri('meals', meal).data;
  const isPhotoChanged = photo.value !== undefined;
  const shownPhotoUri = isPhotoChanged ? photo.value : storedPhotoUri;

  const saveLog = useSaveLog('meals', () => {
    showToast('Meal saved');
    onClose();
  });
  const submitForm = handleSubmit(
    ({ time: { timestamp, utcOffsetMinutes }, photoUri, ...values }) =>
      saveLog({
        draft: { ...MEAL_DEFAULTS, ...meal, ...values, eatenAt: timestamp, utcOffsetMinutes },
        attachmentUri: photoUri,
      }),
  );

  function addTypedIngredients() {
    ingredients.onChange(addIngredients(ingredients.value, ingredientText.value));
    ingredientText.onChange('');
  }

  return (
    <LogFormSheet
      collection="meals"
      id={meal.id}
      newEntryTitle="Log a meal"
      isDirty={formState.isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="What did you eat?"
        placeholder="A dish, snack or drink"
      />
      <Section title="Ingredients" error={ingredientText.error}>
        {ingredients.value.length > 0 && (
          <ChipGroup>
            {ingredients.value.map((name) => (
              <Chip
                key={name}
                label={capitalizeText(name)}
                accessibilityLabel={`Remove ${name}`}
                trailingIcon="close"
                onPress={() =>
                  ingredients.onChange(ingredients.value.filter((other) => other !== name))
                }
              />
            ))}
          </ChipGroup>
        )}
        <TextBox
          label="Add an ingredient"
          placeholder="Add an ingredient"
          value={ingredientText.value}
          error={ingredientText.error}
          submitBehavior="submit"
          onChangeText={ingredientText.onChange}
          onSubmitEditing={addTypedIngredients}
          trailing={
            <IconButton icon="add" color="action" label="Add" onPress={addTypedIngredients} />
          }
        />
      </Section>
      <LogTimeField title="When" {...time} />
      <MealPhotoField
        hasPhoto={!!shownPhotoUri || (!isPhotoChanged && !!meal.photoKey)}
        uri={shownPhotoUri}
        onChange={photo.onChange}
      />
    </LogFormSheet>
  );
}
