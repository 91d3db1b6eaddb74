import { useMutation } from '@tanstack/react-query';

import { Chip, ChipGroup, playSaveHaptic, showToast, Text } from '@/design-system';
import { useUserData } from '@/sync';

import { resolveLogTime } from '../logTime';
import { MEAL_DEFAULTS, type MealTemplate } from './repeatedMeals';
import { useFrequentMeals } from './useFrequentMeals';

interface FrequentMealsProps {
  /** False on a past day, where a tap opens the form so that the user can choose the time. */
  isOneTapEnabled: boolean;
  onOpenForm: (meal: MealTemplate) => void;
}

export function FrequentMeals({ isOneTapEnabled, onOpenForm }: FrequentMealsProps) {
  const { records } = useUserData();
  const meals = useFrequentMeals();
  const undo = useMutation({ mutationFn: (id: string) => records.deleteRecord('meals', id) });
  const log = useMutation({
    mutationFn: async (meal: MealTemplate) => {
      const { timestamp: eatenAt, utcOffsetMinutes } = resolveLogTime('now', new Date());
      const id = await records.saveRecord('meals', {
        ...MEAL_DEFAULTS,
        ...meal,
        eatenAt,
        utcOffsetMinutes,
      });
      playSaveHaptic();
      showToast(`${meal.name} logged`, { label: 'Undo', onPress: () => undo.mutate(id) });
    },
  });

  if (meals?.length === 0) {
    return (
      <Text variant="caption" color="secondary" align="center">
        Meals you log appear here, to repeat in one tap.
      </Text>
    );
  }
  return (
    <ChipGroup>
      {meals?.map((meal) => (
        <Chip
          key={meal.name}
          isBorderless
          label={meal.name}
          accessibilityLabel={`Log ${meal.name}`}
          accessibilityHint="Long press to change it first"
          onPress={() => (isOneTapEnabled ? log.mutate(meal) : onOpenForm(meal))}
          onLongPress={() => onOpenForm(meal)}
        />
      ))}
    </ChipGroup>
  );
}
