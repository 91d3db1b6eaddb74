/** The parts of a food's page that come from the catalog. One with no content renders nothing. */

import type { Food } from '@/api';
import {
  Badge,
  capitalizeText,
  Chip,
  ChipGroup,
  formatList,
  ListGroup,
  ListRow,
  Section,
} from '@/design-system';
import { FODMAP_GROUPS, type FoodIndex, LevelBadge } from '@/features/foods';
import { useTriggerFlags } from '@/features/journal';
import { describeTrigger } from '@/features/triggers';

import { FoodRow } from '../FoodRow';
import { openCategory, openFood } from '../navigation';
import { listDishIngredients, listSwaps } from './foodDetails';

interface FoodSectionProps {
  index: FoodIndex;
  food: Food;
}

export function ServingSection({ food }: { food: Food }) {
  return (
    <ListGroup>
      <ListRow
        title={capitalizeText(food.serving)}
        subtitle="Normal serving"
        trailing={<LevelBadge level={food.level} />}
      />
      {food.smallServing && (
        <ListRow
          title={capitalizeText(food.smallServing)}
          subtitle="Smaller serving"
          trailing={<Badge label="Usually fine" tone="low" />}
        />
      )}
    </ListGroup>
  );
}

export function IngredientSection({ index, food }: FoodSectionProps) {
  if (!food.isDish) return null;
  return (
    <Section title="Usually made with" hint="Recipes vary, so check the label or ask the kitchen.">
      <ChipGroup>
        {listDishIngredients(index, food).map(({ name, level }) => (
          <Chip
            key={name}
            isBorderless
            label={capitalizeText(level === 'low' ? name : `${name} · ${level}`)}
            tone={level === 'low' ? undefined : level}
            onPress={() => openFood(name)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

export function GroupSection({ index, food }: FoodSectionProps) {
  if (food.groups.length === 0) return null;
  const ingredients = listDishIngredients(index, food);
  return (
    <Section title="FODMAP groups">
      <ListGroup>
        {food.groups.map((id) => {
          const { label, examples, artwork } = FODMAP_GROUPS[id];
          const names = ingredients
            .filter(({ groups }) => groups.includes(id))
            .map(({ name }) => name);
          return (
            <ListRow
              key={id}
              artwork={artwork}
              title={label}
              subtitle={names.length > 0 ? `From the ${formatList(names)}` : examples}
              onPress={() => openCategory(id)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

export function SwapSection({ index, food }: FoodSectionProps) {
  const flags = useTriggerFlags();
  const swaps = listSwaps(index, food);
  if (swaps.length === 0) return null;
  return (
    <Section title="Swaps">
      <ListGroup>
        {swaps.map((swap) => (
          <FoodRow
            key={swap.replacedName ?? swap.food.name}
            index={index}
            flags={flags}
            food={swap.food}
            subtitle={swap.replacedName && `Instead of ${swap.replacedName}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function TagSection({ index, food }: FoodSectionProps) {
  const tags = food.tags.flatMap((id) => index.tags.get(id) ?? []);
  if (tags.length === 0) return null;
  return (
    <Section title="Other common triggers">
      <ListGroup>
        {tags.map(({ id, label, description }) => (
          <ListRow
            key={id}
            artwork={describeTrigger(index, id).artwork}
            title={label}
            subtitle={description}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
