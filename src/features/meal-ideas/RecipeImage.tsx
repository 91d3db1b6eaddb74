import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '@/api';
import { Artwork, type Tint, useTheme } from '@/design-system';
import { type FoodIndex, getMealArtwork } from '@/features/foods';
import { useServices } from '@/services';

const IMAGE_ASPECT_RATIO = 1074 / 360;
const MEAL_TYPE_TINTS: Record<Recipe['mealType'], Tint> = {
  breakfast: 'sand',
  lunch: 'mint',
  dinner: 'rose',
};

/** The recipe's illustration, or bundled artwork if that can't be loaded. */
export function RecipeImage({ index, recipe }: { index: FoodIndex; recipe: Recipe }) {
  const { apiUrl } = useServices();
  const backgroundColor = useTheme().tints[MEAL_TYPE_TINTS[recipe.mealType]];
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      {hasFailed ? (
        <Artwork name={getMealArtwork(index, { name: recipe.title })} size="hero" />
      ) : (
        <Image
          alt=""
          source={apiUrl + recipe.imageUrl}
          contentFit="contain"
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
