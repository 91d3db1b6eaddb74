import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Food } from '@/api';
import { Artwork, capitalizeText, Column, spacing, Text, Touchable } from '@/design-system';
import { FODMAP_GROUPS, type FoodIndex, LevelBadge } from '@/features/foods';
import { filterFlagsInMeal, type TriggerFlag, TriggerFlagNote } from '@/features/journal';

import { openFood } from './navigation';

interface FoodRowProps {
  index: FoodIndex;
  flags: TriggerFlag[] | undefined;
  food: Food;
  /** Defaults to the food's groups or, if it has none, its serving. */
  subtitle?: string;
}

export const FoodRow = memo(function FoodRow({ index, flags = [], food, subtitle }: FoodRowProps) {
  const [flag] = filterFlagsInMeal(index, flags, { name: food.name });
  const groupLabels = food.groups.map((group) => FODMAP_GROUPS[group].label).join(' · ');
  return (
    <Touchable onPress={() => openFood(food.name)} style={styles.row}>
      <Artwork name={food.artwork} />
      <Column isFlexible>
        <Text variant="label">{capitalizeText(food.name)}</Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {subtitle ?? (groupLabels || capitalizeText(food.serving))}
        </Text>
        {flag && <TriggerFlagNote index={index} flag={flag} />}
      </Column>
      <LevelBadge level={food.level} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
