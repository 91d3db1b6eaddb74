import { router } from 'expo-router';

import type { Food } from '@/api';
import { capitalizeText, Chip, ChipGroup, ListGroup, ListRow, Section } from '@/design-system';
import { findFood, findTriggerClass, useCatalog } from '@/features/foods';

function openFood({ name }: Food): void {
  router.push({ pathname: '/foods/[name]', params: { name } });
}

/** Links a group or tag to its typical foods, and a food to its own page. */
export function CatalogSection({ triggerName }: { triggerName: string }) {
  const { index } = useCatalog();

  const triggerClass = findTriggerClass(index, triggerName);
  if (triggerClass) {
    const exampleFoods = triggerClass.examples.flatMap((name) => findFood(index, name) ?? []);
    return (
      <Section title="Typical foods" hint={triggerClass.description}>
        <ChipGroup>
          {exampleFoods.map((food) => (
            <Chip
              key={food.name}
              label={capitalizeText(food.name)}
              artwork={food.artwork}
              onPress={() => openFood(food)}
            />
          ))}
        </ChipGroup>
      </Section>
    );
  }

  const food = findFood(index, triggerName);
  if (!food) return null;
  return (
    <ListGroup>
      <ListRow
        artwork={food.artwork}
        title={`About ${food.name}`}
        subtitle="FODMAP level, servings and your history"
        onPress={() => openFood(food)}
      />
    </ListGroup>
  );
}
