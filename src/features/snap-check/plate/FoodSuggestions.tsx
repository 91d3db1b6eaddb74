import { Chip, ChipGroup, Icon, ListGroup, ListRow, Section } from '@/design-system';
import { getMealArtwork, searchFoods, useCatalog } from '@/features/foods';
import { useFrequentMeals } from '@/features/journal';

import {
  buildMealFood,
  buildPlateFood,
  hasSameName,
  parseTypedFoods,
  type PlateFood,
} from './plateFoods';

const SEARCH_RESULT_COUNT = 6;
const COMMON_FOODS = [
  'chicken',
  'beef',
  'salmon',
  'egg',
  'rice',
  'pasta',
  'potato',
  'bread',
  'cheese',
  'tomato',
  'broccoli',
  'onion',
].map(buildPlateFood);

interface SearchResultsProps {
  query: string;
  onAdd: (foods: PlateFood[]) => void;
}

/** The catalog's matches for `query`, then the text as it was typed. */
export function SearchResults({ query, onAdd }: SearchResultsProps) {
  const { index } = useCatalog();
  const matches = searchFoods(index, query, SEARCH_RESULT_COUNT).map(({ name, artwork }) => ({
    food: buildPlateFood(name),
    artwork,
  }));
  const hasExactMatch = matches.some(({ food }) => hasSameName(food, buildPlateFood(query)));
  const addIcon = <Icon name="add" color="action" />;
  return (
    <ListGroup>
      {matches.map(({ food, artwork }) => (
        <ListRow
          key={food.name}
          artwork={artwork}
          title={food.name}
          trailing={addIcon}
          onPress={() => onAdd([food])}
        />
      ))}
      {!hasExactMatch && (
        <ListRow
          artwork="memo"
          title={`Add “${query.trim()}”`}
          trailing={addIcon}
          onPress={() => onAdd(parseTypedFoods(query))}
        />
      )}
    </ListGroup>
  );
}

interface QuickPicksProps {
  chosenFoods: PlateFood[];
  onAdd: (foods: PlateFood[]) => void;
  onRemove: (food: PlateFood) => void;
}

export function QuickPicks({ chosenFoods, onAdd, onRemove }: QuickPicksProps) {
  const { index } = useCatalog();
  const sections = [
    { title: 'Your frequent meals', foods: useFrequentMeals()?.map(buildMealFood) ?? [] },
    { title: 'Common foods', foods: COMMON_FOODS },
  ].filter((section) => section.foods.length > 0);

  return sections.map(({ title, foods }) => (
    <Section key={title} title={title}>
      <ChipGroup>
        {foods.map((food) => {
          const isChosen = chosenFoods.some((chosen) => hasSameName(chosen, food));
          return (
            <Chip
              key={food.name}
              label={food.name}
              artwork={getMealArtwork(index, food)}
              isSelected={isChosen}
              onPress={() => (isChosen ? onRemove(food) : onAdd([food]))}
            />
          );
        })}
      </ChipGroup>
    </Section>
  ));
}
