import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  Button,
  Callout,
  formatList,
  ListSkeleton,
  Screen,
  Skeleton,
  StateMessage,
  Text,
} from '@/design-system';
import { type LogRequest, LogSheet } from '@/features/journal';
import { describeTrigger } from '@/features/triggers';

import { RecipeHeadingCard } from './RecipeCard';
import { RecipeLoader } from './RecipeLoader';
import { buildRecipeMeal, listRecipeConflicts } from './recipeMatching';
import { IngredientChecklist, StepList } from './recipeSections';
import type { RecipeLibrary } from './useRecipeLibrary';

const TITLE = 'Recipe';
const HEADING_SKELETON_HEIGHT = 260;

function RecipeDetails({ recipes, index, triggerNames }: RecipeLibrary) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
  const recipe = recipes.find((candidate) => candidate.id === id);

  if (!recipe) {
    return (
      <Screen title={TITLE}>
        <StateMessage
          artwork="green-salad"
          title="This recipe is no longer here"
          action={{ label: "See today's ideas", onPress: () => router.dismissTo('/meal-ideas') }}
        />
      </Screen>
    );
  }

  const conflictLabels = listRecipeConflicts(index, recipe, triggerNames).map(
    (name) => describeTrigger(index, name).inlineLabel,
  );
  const logRecipe = () =>
    setLogRequest({ collection: 'meals', record: buildRecipeMeal(index, recipe) });
  return (
    <Screen title={TITLE} footer={<Button label="Log as meal" onPress={logRecipe} />}>
      <RecipeHeadingCard index={index} recipe={recipe} />
      {conflictLabels.length > 0 && (
        <Callout tone="moderate" icon="error-outline">
          {`Its ingredients match ${formatList(conflictLabels)} in your playbook.`}
        </Callout>
      )}
      <IngredientChecklist recipe={recipe} />
      <StepList recipe={recipe} />
      <Text variant="caption" color="secondary">
        Recipes are model-written and not kitchen-tested, and the level is an estimate. Check labels
        for allergens.
      </Text>
      <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
    </Screen>
  );
}

export function RecipeScreen() {
  const skeleton = (
    <>
      <Skeleton height={HEADING_SKELETON_HEIGHT} />
      <ListSkeleton />
    </>
  );
  return (
    <RecipeLoader title={TITLE} skeleton={skeleton}>
      {(library) => <RecipeDetails {...library} />}
    </RecipeLoader>
  );
}
