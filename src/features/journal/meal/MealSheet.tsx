import { zodResolver } from '@hookform/resolvers/zod';
import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button, Column, confirmDiscard, useField } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { type Draft, useAttachmentUri } from '@/sync';

import { LogFormSheet } from '../LogFormSheet';
import { getInitialLogTime } from '../logTime';
import { LogTimeField } from '../LogTimeField';
import { useSaveLog } from '../useLogMutations';
import { useSavedToast } from '../useSavedToast';
import { isUnsavedVoiceDraft } from '../voiceDrafts';
import { IngredientChips } from './IngredientChips';
import { IngredientInput } from './IngredientInput';
import { addIngredients, listUsualNames, removeIngredient } from './ingredients';
import { LinkedCheck } from './LinkedCheck';
import { buildMealFormSchema } from './mealForm';
import { MealNameField } from './MealNameField';
import { MealPhotoField } from './MealPhotoField';
import { MEAL_DEFAULTS, type MealTemplate } from './repeatedMeals';

interface MealSheetProps {
  meal: Partial<Draft<'meals'>>;
  onClose: () => void;
}

export function MealSheet({ meal, onClose }: MealSheetProps) {
  const { index } = useCatalog();
  const initialName = meal.name ?? '';
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(buildMealFormSchema(index)),
    defaultValues: {
      name: initialName,
      ingredients: meal.ingredients ?? [],
      ingredientText: '',
      excludedIngredients: meal.excludedIngredients ?? [],
      time: getInitialLogTime(meal.eatenAt, meal.utcOffsetMinutes),
      photoUri: undefined,
    },
  });
  const isDirty = formState.isDirty || isUnsavedVoiceDraft(meal);
  const ingredients = useField(control, 'ingredients');
  const ingredientText = useField(control, 'ingredientText');
  const excludedIngredients = useField(control, 'excludedIngredients');
  const currentMeal = {
    name: useWatch({ control, name: 'name' }),
    ingredients: ingredients.value,
    excludedIngredients: excludedIngredients.value,
  };
  const [lastSuggestion, setLastSuggestion] = useState<MealTemplate>();
  const time = useField(control, 'time');
  const photo = useField(control, 'photoUri');
  const storedPhotoUri = useAttachmentUri('meals', meal).data;
  const isPhotoChanged = photo.value !== undefined;
  const shownPhotoUri = isPhotoChanged ? photo.value : storedPhotoUri;

  const showSavedToast = useSavedToast('meals');
  // A new meal from a recipe, a menu or a food page returns to Today.
  const isLeavingForToday = usePathname() !== '/' && !meal.id;
  const saveLog = useSaveLog('meals', (_id, draft) => {
    showSavedToast(draft.eatenAt, draft.utcOffsetMinutes, isLeavingForToday);
    onClose();
    if (isLeavingForToday) router.dismissTo('/');
  });
  const submitForm = handleSubmit(
    ({ time: { timestamp, utcOffsetMinutes }, photoUri, ...values }) =>
      saveLog({
        draft: { ...MEAL_DEFAULTS, ...meal, ...values, eatenAt: timestamp, utcOffsetMinutes },
        attachmentUri: photoUri,
      }),
  );

  /** Replaces the ingredients that came with the previous name, and keeps those the user added. */
  function applySuggestion(suggestion: MealTemplate) {
    const replacedNames =
      lastSuggestion?.ingredients ?? listUsualNames(index, { name: initialName });
    const addedNames = ingredients.value.filter((name) => !replacedNames.includes(name));
    setValue('name', suggestion.name, { shouldDirty: true, shouldValidate: true });
    ingredients.onChange(addIngredients(suggestion.ingredients, addedNames.join()));
    excludedIngredients.onChange(suggestion.excludedIngredients);
    setLastSuggestion(suggestion);
    Keyboard.dismiss();
  }

  function removeChip(name: string) {
    const changedMeal = removeIngredient(index, currentMeal, name);
    ingredients.onChange(changedMeal.ingredients);
    excludedIngredients.onChange(changedMeal.excludedIngredients);
  }

  async function closeAndNavigate(path: string) {
    if (isDirty && !(await confirmDiscard())) return;
    onClose();
    router.push(path);
  }

  return (
    <LogFormSheet
      collection="meals"
      id={meal.id}
      newEntryTitle="Log a meal"
      isDirty={isDirty}
      onSave={submitForm}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <MealNameField
            ref={ref}
            value={value}
            error={fieldState.error?.message}
            onChange={onChange}
            onSelect={applySuggestion}
          />
        )}
      />
      <Column gap="sm">
        <IngredientInput
          {...ingredientText}
          onAdd={(text) => ingredients.onChange(addIngredients(ingredients.value, text))}
        />
        <IngredientChips meal={currentMeal} onRemove={removeChip} />
        {meal.id && meal.recipeId && (
          <Button
            variant="link"
            icon="menu-book"
            label="Open recipe"
            onPress={() => closeAndNavigate(`/meal-ideas/${meal.recipeId}`)}
          />
        )}
      </Column>
      {meal.fodmapCheckId && (
        <LinkedCheck
          checkId={meal.fodmapCheckId}
          mealName={initialName}
          // A new meal's form is already on top of its check.
          onOpen={meal.id ? () => closeAndNavigate(`/snap-check/${meal.fodmapCheckId}`) : undefined}
        />
      )}
      <LogTimeField title="When" {...time} />
      <MealPhotoField
        hasPhoto={!!shownPhotoUri || (!isPhotoChanged && !!meal.photoKey)}
        uri={shownPhotoUri}
        onChange={photo.onChange}
      />
    </LogFormSheet>
  );
}
