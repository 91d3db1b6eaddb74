import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  capitalizeText,
  IconButton,
  ListGroup,
  Screen,
  spacing,
  StateMessage,
  TextBox,
} from '@/design-system';
import { type FoodIndex, searchFoods, useCatalog } from '@/features/foods';
import { type LogRequest, LogSheet, useTriggerFlags } from '@/features/journal';

import { CatalogFallback } from '../CatalogFallback';
import { EstimateNote } from '../EstimateNote';
import { FoodRow } from '../FoodRow';
import { BrowseSections } from './BrowseSections';
import { findMatchingAlias, listSearchResults } from './searchResults';

const MAX_QUERY_LENGTH = 100;

function SearchResults({ index, query }: { index: FoodIndex; query: string }) {
  const flags = useTriggerFlags();
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
  const foods = useMemo(() => listSearchResults(index, query), [index, query]);

  if (foods.length === 0) {
    const record = { name: capitalizeText(query) };
    return (
      <>
        <StateMessage
          artwork="magnifying-glass-tilted-left"
          title="Not in the guide"
          message="Its level is unknown. Try another name, or one of its ingredients."
          action={{
            label: 'Log as meal',
            onPress: () => setLogRequest({ collection: 'meals', record }),
          }}
        />
        <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
      </>
    );
  }
  return (
    <>
      <ListGroup>
        {foods.map((food) => {
          const alias = findMatchingAlias(food, query);
          const subtitle = alias && `Matches “${alias}”`;
          return (
            <FoodRow key={food.name} index={index} flags={flags} food={food} subtitle={subtitle} />
          );
        })}
      </ListGroup>
      <EstimateNote />
    </>
  );
}

export function FoodSearchScreen() {
  const { data: catalog, index } = useCatalog();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  // Builds the search table, so that the first keystroke doesn't wait for it.
  useEffect(() => void searchFoods(index, ''), [index]);
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <Screen title="Foods" isScrollable={false}>
      <View style={styles.searchBar}>
        <TextBox
          label="Search foods and dishes"
          placeholder="Search foods and dishes"
          icon="search"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
          trailing={
            text !== '' && (
              <IconButton
                icon="close"
                size="medium"
                label="Clear search"
                onPress={() => setText('')}
              />
            )
          }
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {!catalog && <CatalogFallback />}
        {catalog && query === '' && <BrowseSections index={index} />}
        {catalog && query !== '' && <SearchResults index={index} query={query} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
