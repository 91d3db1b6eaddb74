import { router } from 'expo-router';

import type { Recipe } from '@/api';
import {
  capitalizeText,
  Column,
  createStyles,
  radius,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { type FoodIndex, LevelBadge } from '@/features/foods';

import { RecipeImage } from './RecipeImage';

interface RecipeCardProps {
  index: FoodIndex;
  recipe: Recipe;
}

function formatFacts({ mealType, minutes, isVegetarian }: Recipe): string {
  const facts = [capitalizeText(mealType), `${minutes} min`];
  return (isVegetarian ? [...facts, 'Vegetarian'] : facts).join(' · ');
}

export function RecipeCard({ index, recipe }: RecipeCardProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push(`/meal-ideas/${recipe.id}`)} style={styles.card}>
      <RecipeImage index={index} recipe={recipe} />
      <Row gap="md" align="flex-start" style={styles.body}>
        <Column isFlexible>
          <Text variant="headline">{recipe.title}</Text>
          <Text variant="caption" color="secondary">
            {formatFacts(recipe)}
          </Text>
        </Column>
        <LevelBadge level={recipe.level} />
      </Row>
    </Touchable>
  );
}

/** The card at the top of the Recipe screen. */
export function RecipeHeadingCard({ index, recipe }: RecipeCardProps) {
  const styles = useStyles();
  return (
    <Column style={styles.card}>
      <RecipeImage index={index} recipe={recipe} />
      <Column gap="sm" style={styles.body}>
        <Text role="heading" variant="heading">
          {recipe.title}
        </Text>
        <Text color="secondary">{recipe.description}</Text>
        <Row gap="md">
          <Text variant="captionStrong" isFlexible>
            {formatFacts(recipe)}
          </Text>
          <LevelBadge level={recipe.level} />
        </Row>
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, overflow: 'hidden' },
  body: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xl },
}));
