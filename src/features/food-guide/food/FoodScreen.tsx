import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Food } from '@/api';
import {
  Badge,
  Button,
  capitalizeText,
  Column,
  FramedArtwork,
  Screen,
  StateMessage,
  Text,
} from '@/design-system';
import { findFood, useCatalog } from '@/features/foods';
import { type LogRequest, LogSheet } from '@/features/journal';

import { CatalogFallback } from '../CatalogFallback';
import { EstimateNote } from '../EstimateNote';
import {
  GroupSection,
  IngredientSection,
  ServingSection,
  SwapSection,
  TagSection,
} from './catalogSections';
import { HistorySection } from './HistorySection';
import { PlaybookSection } from './PlaybookSection';

function FoodHeading({ food }: { food: Food }) {
  return (
    <Column gap="sm" align="center">
      <FramedArtwork name={food.artwork} size="hero" />
      <Text role="heading" variant="heading" align="center">
        {capitalizeText(food.name)}
      </Text>
      <Badge label={`${capitalizeText(food.level)} FODMAP`} tone={food.level} />
    </Column>
  );
}

export function FoodScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  const { data: catalog, index } = useCatalog();
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
  const food = findFood(index, name);

  if (!food) {
    return (
      <Screen title="Food">
        {catalog ? (
          <StateMessage
            artwork="magnifying-glass-tilted-left"
            title="Not in the guide"
            message="Its level is unknown. It may be listed under another name."
            action={{ label: 'Search foods', onPress: () => router.dismissTo('/foods') }}
          />
        ) : (
          <CatalogFallback />
        )}
      </Screen>
    );
  }

  const logFood = () =>
    setLogRequest({ collection: 'meals', record: { name: capitalizeText(food.name) } });
  return (
    <Screen title="Food" footer={<Button label="Log as meal" onPress={logFood} />}>
      <FoodHeading food={food} />
      <ServingSection food={food} />
      <PlaybookSection index={index} food={food} />
      <IngredientSection index={index} food={food} />
      <GroupSection index={index} food={food} />
      <SwapSection index={index} food={food} />
      <TagSection index={index} food={food} />
      <HistorySection
        food={food}
        onOpenMeal={(record) => setLogRequest({ collection: 'meals', record })}
      />
      <EstimateNote />
      <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
    </Screen>
  );
}
