import { useState } from 'react';

import type { Flare, Meal, PatternFinding, PatternMeal } from '@/api';
import { Button, Column, formatCount, ListSkeleton, Section, Text } from '@/design-system';
import { type LogEntry, LogEntryList } from '@/features/journal';
import { type RecordStore, useLocalQuery } from '@/sync';
import { formatRelativeDate } from '@/time/format';
import { getLocalDate, HOUR_MS } from '@/time/localDate';
import { useToday } from '@/time/useClock';

const INITIAL_MEAL_COUNT = 4;

interface MealOutcome {
  meal: Meal;
  flare: Flare | null;
}

/** Reads the current records, and omits meals that were deleted after the analysis. */
async function readOutcomes(records: RecordStore, meals: PatternMeal[]): Promise<MealOutcome[]> {
  const outcomes: MealOutcome[] = [];
  for (const { mealId, flareId } of meals) {
    const meal = await records.findRecord('meals', mealId);
    const flare = flareId ? await records.findRecord('flares', flareId) : null;
    if (meal) outcomes.push({ meal, flare });
  }
  return outcomes;
}

function describeOutcome({ meal, flare }: MealOutcome): string {
  if (!flare) return 'No flare';
  const delayHours = Math.round((Date.parse(flare.startedAt) - Date.parse(meal.eatenAt)) / HOUR_MS);
  // An edit can move the flare before its meal.
  const direction = delayHours < 0 ? 'earlier' : 'later';
  return `Flare ${formatCount(Math.abs(delayHours), 'hour')} ${direction}`;
}

function listEntries({ meal, flare }: MealOutcome): LogEntry[] {
  const entries: LogEntry[] = [{ collection: 'meals', record: meal, timestamp: meal.eatenAt }];
  if (flare) entries.push({ collection: 'flares', record: flare, timestamp: flare.startedAt });
  return entries;
}

interface FindingMealsProps {
  finding: PatternFinding;
  onOpenEntry: (entry: LogEntry) => void;
}

export function FindingMeals({ finding, onOpenEntry }: FindingMealsProps) {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(INITIAL_MEAL_COUNT);
  const { data: outcomes } = useLocalQuery({
    key: ['finding-meals', finding.meals],
    collections: ['meals', 'flares'],
    read: (records) => readOutcomes(records, finding.meals),
  });
  if (!outcomes) return <ListSkeleton />;

  const hiddenCount = outcomes.length - visibleCount;
  const isTruncated = finding.meals.length < finding.exposed.totalCount;
  return (
    <>
      <Column gap="xxs">
        <Text role="heading" variant="headline">
          {isTruncated ? 'The latest meals behind it' : 'The meals behind it'}
        </Text>
        <Text variant="caption" color="secondary">
          {outcomes.length === 0
            ? 'These meals are no longer in your journal.'
            : 'Tap an entry to correct it. The counts change when you next refresh patterns.'}
        </Text>
      </Column>
      {outcomes.slice(0, visibleCount).map((outcome) => {
        const { id, eatenAt, utcOffsetMinutes } = outcome.meal;
        return (
          <Section
            key={id}
            title={formatRelativeDate(getLocalDate(eatenAt, utcOffsetMinutes), today)}
            detail={describeOutcome(outcome)}
            detailColor={outcome.flare ? 'high' : 'low'}
          >
            <LogEntryList entries={listEntries(outcome)} onOpen={onOpenEntry} />
          </Section>
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="outlined"
          label={`Show ${formatCount(hiddenCount, 'more meal')}`}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}
