import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { capitalizeText, ListGroup, SearchScreen, StateMessage } from '@/design-system';
import { type FoodIndex, searchFoods, useCatalog } from '@/features/foods';
import { type LogRequest, LogSheet, useTriggerFlags } from '@/features/journal';

import { CatalogFallback } from '../CatalogFallback';
import { EstimateNote } from '../EstimateNote';
import { FoodRow } from '../FoodRow';
import { BrowseSections } from './BrowseSections';
import { findMatchingAlias, listSearchResults } from './searchResults';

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
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  // Builds the search table, so that the first keystroke doesn't wait for it.
  useEffect(() => void searchFoods(index, ''), [index]);

  return (
    <SearchScreen
      title="Foods"
      label="Search foods and dishes"
      autoFocus
      text={text}
      onChangeText={setText}
    >
      {!catalog && <CatalogFallback />}
      {catalog && query === '' && <BrowseSections index={index} />}
      {catalog && query !== '' && <SearchResults index={index} query={query} />}
    </SearchScreen>
  );
}
