import { useState } from 'react';

import type { Food, Meal } from '@/api';
import {
  Card,
  Column,
  CountBar,
  formatCount,
  ListGroup,
  ListRow,
  ListSkeleton,
  Section,
  SegmentedControl,
  Text,
} from '@/design-system';
import { getMealArtwork, useCatalog } from '@/features/foods';
import { useLocalQuery } from '@/sync';
import { formatRelativeDateTime } from '@/time/format';
import { addCalendarDays } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import {
  createFoodMatcher,
  FLARE_WINDOW_HOURS,
  type FoodHistory,
  readFoodHistory,
} from './foodHistory';

const RECENT_DAY_COUNT = 90;
const PERIODS = [
  { value: 'recent', label: `${RECENT_DAY_COUNT} days` },
  { value: 'all', label: 'All time' },
];
// With fewer meals on either side, one flare would swing a bar by a quarter or more.
const MIN_COMPARED_MEAL_COUNT = 5;

function HistorySummary({ food, history }: { food: Food; history: FoodHistory }) {
  const { withFood, withoutFood } = history;
  if (withFood.mealCount === 0) {
    return (
      <Card>
        <Text color="secondary">Not in any meal you logged in this time.</Text>
      </Card>
    );
  }
  const isComparable =
    Math.min(withFood.mealCount, withoutFood.mealCount) >= MIN_COMPARED_MEAL_COUNT;
  return (
    <Card gap="md">
      <Column>
        <Text variant="headline">{`In ${formatCount(withFood.mealCount, 'meal')}`}</Text>
        <Text variant="caption" color="secondary">
          {isComparable
            ? `How often a flare followed within ${FLARE_WINDOW_HOURS} hours`
            : 'Too few meals to compare with your flares yet.'}
        </Text>
      </Column>
      {isComparable && (
        <>
          <CountBar
            label={`After meals with ${food.name}`}
            count={withFood.followedCount}
            totalCount={withFood.mealCount}
            tone="experiment"
          />
          <CountBar
            label="After other meals"
            count={withoutFood.followedCount}
            totalCount={withoutFood.mealCount}
            tone="unknown"
          />
          <Text variant="caption" color="secondary">
            {"Counts don't show a cause. Stress and other foods play a part too."}
          </Text>
        </>
      )}
    </Card>
  );
}

interface HistorySectionProps {
  food: Food;
  onOpenMeal: (meal: Meal) => void;
}

export function HistorySection({ food, onOpenMeal }: HistorySectionProps) {
  const { data: catalog, index } = useCatalog();
  const today = useToday();
  const [period, setPeriod] = useState('recent');
  const fromDate = period === 'all' ? undefined : addCalendarDays(today, 1 - RECENT_DAY_COUNT);
  const { data: history, isPlaceholderData } = useLocalQuery({
    key: ['food-history', catalog?.version, food.name, fromDate, today],
    collections: ['meals', 'flares'],
    read: (records) =>
      readFoodHistory(records, createFoodMatcher(index, food.name), { fromDate, toDate: today }),
    shouldKeepPrevious: true,
  });

  return (
    <Section title="Your history" detail={isPlaceholderData ? 'Counting…' : undefined}>
      <SegmentedControl label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      {history ? <HistorySummary food={food} history={history} /> : <ListSkeleton rowCount={2} />}
      {!!history?.recentMeals.length && (
        <ListGroup>
          {history.recentMeals.map((meal) => (
            <ListRow
              key={meal.id}
              artwork={getMealArtwork(index, meal)}
              title={meal.name}
              subtitle={formatRelativeDateTime(meal.eatenAt, today, meal.utcOffsetMinutes)}
              onPress={() => onOpenMeal(meal)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
