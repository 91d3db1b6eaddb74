import { capitalizeText, Chip, ChipGroup, Section } from '@/design-system';
import { FODMAP_GROUP_IDS, FODMAP_GROUPS, type FoodIndex } from '@/features/foods';
import { useRecords } from '@/sync';

import { openCategory, openFood } from '../navigation';
import { CategoryTiles } from './CategoryTiles';
import { listRecentFoods } from './searchResults';

const RECENT_MEAL_COUNT = 20;

/** What food search shows before anything is typed. */
export function BrowseSections({ index }: { index: FoodIndex }) {
  const meals = useRecords('meals', { isNewestFirst: true, limit: RECENT_MEAL_COUNT });
  if (!meals) return null;
  const recentFoods = listRecentFoods(index, meals);
  return (
    <>
      {recentFoods.length > 0 && (
        <Section title="From your recent meals">
          <ChipGroup>
            {recentFoods.map(({ name, artwork }) => (
              <Chip
                key={name}
                isBorderless
                label={capitalizeText(name)}
                artwork={artwork}
                onPress={() => openFood(name)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <Section title="Browse">
        <CategoryTiles />
      </Section>
      <Section title="By FODMAP group">
        <ChipGroup>
          {FODMAP_GROUP_IDS.map((id) => (
            <Chip
              key={id}
              isBorderless
              label={FODMAP_GROUPS[id].label}
              artwork={FODMAP_GROUPS[id].artwork}
              onPress={() => openCategory(id)}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}
