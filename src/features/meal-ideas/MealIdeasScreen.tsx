import { router } from 'expo-router';

import {
  Callout,
  Column,
  formatList,
  OfflineCallout,
  Screen,
  Skeleton,
  spacing,
  StateMessage,
  Text,
} from '@/design-system';
import { describeTrigger } from '@/features/triggers';
import { formatDate } from '@/time/format';
import { useToday } from '@/time/useClock';

import { RecipeCard } from './RecipeCard';
import { RecipeLoader } from './RecipeLoader';
import { DAILY_IDEA_COUNT } from './rotation';
import { useDailyRecipes } from './useDailyRecipes';
import type { RecipeLibrary } from './useRecipeLibrary';

const TITLE = 'Meal ideas';
const FEW_RECIPES_TITLE = 'Few recipes match your triggers';
const FEW_RECIPES_MESSAGE = 'More appear when a food moves to tolerated in your playbook.';
const PLAYBOOK_ACTION = { label: 'Open playbook', onPress: () => router.push('/playbook') };
const COUNT_WORDS = ['None', 'One', 'Two', 'Three'];
const MAX_NAMED_TRIGGER_COUNT = 6;
const CARD_SKELETON_HEIGHT = 194;

function describeFilter({ index, triggerNames }: RecipeLibrary): string {
  if (triggerNames.length === 0) return 'Triggers you add to your playbook will be left out.';
  const labels = triggerNames
    .slice(0, MAX_NAMED_TRIGGER_COUNT)
    .map((name) => describeTrigger(index, name).inlineLabel);
  if (triggerNames.length > labels.length) labels.push('your other triggers');
  return `Without ${formatList(labels, 'or')}.`;
}

function IdeasSkeleton() {
  return (
    <Column accessible aria-busy aria-label="Loading" gap="md">
      <Skeleton height={spacing.xxl} width="45%" />
      <Skeleton height={spacing.md} width="60%" />
      {Array.from({ length: DAILY_IDEA_COUNT }, (_, index) => (
        <Skeleton key={index} height={CARD_SKELETON_HEIGHT} />
      ))}
    </Column>
  );
}

function DailyIdeas({ library }: { library: RecipeLibrary }) {
  const today = useToday();
  const recipes = useDailyRecipes(library, today);
  if (!recipes) return <IdeasSkeleton />;
  if (recipes.length === 0) {
    return (
      <StateMessage
        artwork="green-salad"
        title={FEW_RECIPES_TITLE}
        message={`Each one has a food you're avoiding. ${FEW_RECIPES_MESSAGE}`}
        action={PLAYBOOK_ACTION}
      />
    );
  }
  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="subheading">
          {`${COUNT_WORDS[recipes.length]} for ${formatDate(today, 'weekday')}`}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={4}>
          {describeFilter(library)}
        </Text>
      </Column>
      {recipes.map((recipe) => (
        <RecipeCard key={recipe.id} index={library.index} recipe={recipe} />
      ))}
      {recipes.length < DAILY_IDEA_COUNT && (
        <Callout title={FEW_RECIPES_TITLE} action={PLAYBOOK_ACTION}>
          {FEW_RECIPES_MESSAGE}
        </Callout>
      )}
    </Column>
  );
}

export function MealIdeasScreen() {
  return (
    <RecipeLoader title={TITLE} skeleton={<IdeasSkeleton />}>
      {(library, isOffline) => (
        <Screen title={TITLE}>
          {isOffline && (
            <OfflineCallout>These ideas come from the recipes saved on this phone.</OfflineCallout>
          )}
          <DailyIdeas library={library} />
        </Screen>
      )}
    </RecipeLoader>
  );
}
