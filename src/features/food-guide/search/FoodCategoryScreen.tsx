import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Chip,
  ChipGroup,
  Column,
  createStyles,
  Divider,
  radius,
  Screen,
  spacing,
  Text,
} from '@/design-system';
import { useCatalog } from '@/features/foods';
import { useTriggerFlags } from '@/features/journal';

import { CatalogFallback } from '../CatalogFallback';
import { EstimateNote } from '../EstimateNote';
import { FoodRow } from '../FoodRow';
import { findCategoryLabel, listCategoryFoods } from './categories';

const LEVEL_FILTERS = [
  { level: undefined, label: 'All' },
  { level: 'low', label: 'Low' },
  { level: 'moderate', label: 'Moderate' },
  { level: 'high', label: 'High' },
];

export function FoodCategoryScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: catalog, index } = useCatalog();
  const flags = useTriggerFlags();
  const [selectedLevel, setSelectedLevel] = useState<string>();
  const categoryFoods = useMemo(() => listCategoryFoods(index, id), [index, id]);
  const filterFoodsByLevel = (level: string | undefined) =>
    categoryFoods.filter((food) => !level || food.level === level);
  const foods = filterFoodsByLevel(selectedLevel);
  const filters = LEVEL_FILTERS.filter(({ level }) => filterFoodsByLevel(level).length > 0);
  const title = findCategoryLabel(id);
  const description = index.groups.get(id)?.description;

  if (!title) return <Redirect href="/foods" />;
  if (!catalog) {
    return (
      <Screen title={title}>
        <CatalogFallback />
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <Column gap="xs" style={styles.filters}>
        {description && <Text color="secondary">{description}</Text>}
        <ChipGroup>
          {filters.map(({ level, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={level === selectedLevel}
              onPress={() => setSelectedLevel(level)}
            />
          ))}
        </ChipGroup>
      </Column>
      <FlatList
        key={selectedLevel}
        data={foods}
        keyExtractor={(food) => food.name}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
        ListFooterComponent={EstimateNote}
        renderItem={({ item, index: rowIndex }) => (
          <View
            style={[
              styles.row,
              rowIndex === 0 && styles.firstRow,
              rowIndex === foods.length - 1 && styles.lastRow,
            ]}
          >
            {rowIndex > 0 && <Divider inset="lg" />}
            <FoodRow index={index} flags={flags} food={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg },
  row: { backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
