import { capitalizeText, Chip, ChipGroup, formatList, Text } from '@/design-system';
import { findFood, type FoodIndex, useCatalog } from '@/features/foods';
import { describeTrigger, findTrigger } from '@/features/triggers';

import { includeUsualIngredients, listUsualNames } from './ingredients';
import type { MealTemplate } from './repeatedMeals';
import { TriggerFlagNote } from './TriggerFlagNote';
import { filterFlagsInMeal, type TriggerFlag } from './triggerFlags';
import { useTriggerFlags } from './useTriggerFlags';

/** Returns "suspected" for the trigger itself, and "suspected (lactose)" for a food that has it. */
function describeFlag(index: FoodIndex, flag: TriggerFlag, ingredientName: string): string {
  if (findTrigger(index, [flag.trigger], ingredientName)) return flag.shortLabel;
  return `${flag.shortLabel} (${describeTrigger(index, flag.trigger.name).inlineLabel})`;
}

interface IngredientChipsProps {
  meal: MealTemplate;
  onRemove: (name: string) => void;
}

export function IngredientChips({ meal, onRemove }: IngredientChipsProps) {
  const { index } = useCatalog();
  const flags = filterFlagsInMeal(index, useTriggerFlags() ?? [], meal);
  const usualNames = listUsualNames(index, meal);
  // A voice draft lists its dish as an ingredient too, which would only repeat the name.
  const listedNames = meal.ingredients.filter(
    (name) =>
      !findFood(index, name)?.isDish || findFood(index, name) !== findFood(index, meal.name),
  );
  const chips = [...new Set([...usualNames, ...listedNames])].map((name) => ({
    name,
    flags: filterFlagsInMeal(index, flags, { name }),
  }));
  const flagsWithoutChip = flags.filter((flag) => !chips.some((chip) => chip.flags.includes(flag)));
  const { excludedIngredients } = includeUsualIngredients(index, meal);

  return (
    <>
      {chips.length > 0 && (
        <ChipGroup>
          {chips.map(({ name, flags: [flag] }) => {
            const labelParts = flag ? [name, describeFlag(index, flag, name)] : [name];
            return (
              <Chip
                key={name}
                label={capitalizeText(labelParts.join(' · '))}
                accessibilityLabel={`Remove ${labelParts.join(', ')}`}
                tone={flag?.tone}
                trailingIcon="close"
                onPress={() => onRemove(name)}
              />
            );
          })}
        </ChipGroup>
      )}
      {flagsWithoutChip.map((flag) => (
        <TriggerFlagNote key={flag.trigger.id} index={index} flag={flag} />
      ))}
      {(usualNames.length > 0 || excludedIngredients.length > 0) && (
        <Text variant="caption" color="secondary">
          {excludedIngredients.length > 0
            ? `Without ${formatList(excludedIngredients, 'or')}.`
            : "Usual ingredients are filled in. Remove any that yours didn't have."}
        </Text>
      )}
    </>
  );
}
