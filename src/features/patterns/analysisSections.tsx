import { router } from 'expo-router';

import type { MissingData, StressLink, SuggestedExperiment, ToleratedFood } from '@/api';
import { Button, Card, Column, CountBar, ListGroup, ListRow, Section, Text } from '@/design-system';
import { findFood, useCatalog } from '@/features/foods';
import { describeTrigger, isAvoided } from '@/features/triggers';
import { useRecords } from '@/sync';

import { CardHeader } from './CardHeader';
import { findSubjectTrigger } from './findings';
import { formatDelay } from './labels';
import { useSubjectActions } from './useSubjectActions';

const MISSING_DATA_LABELS: Record<MissingData['kind'], string> = {
  days: 'Days with a meal',
  meals: 'Meals',
  flares: 'Flares',
};

export function MissingDataCard({ missingData }: { missingData: MissingData[] }) {
  return (
    <Card gap="lg">
      <CardHeader artwork="seedling" title="Not enough data yet" />
      {missingData.map(({ kind, count, requiredCount, message }) => (
        <Column key={kind} gap="sm">
          <CountBar label={MISSING_DATA_LABELS[kind]} count={count} totalCount={requiredCount} />
          <Text>{message}</Text>
        </Column>
      ))}
    </Card>
  );
}

export function NextExperimentSection({ suggestion }: { suggestion: SuggestedExperiment }) {
  const { label, artwork, examples } = describeTrigger(useCatalog().index, suggestion.name);
  const { trigger, testAction } = useSubjectActions(suggestion);
  // The user may have confirmed the trigger since the analysis.
  if (trigger?.status === 'confirmed') return null;
  return (
    <Section title="Most useful to test next">
      <Card gap="md">
        <CardHeader artwork={artwork} title={label} subtitle={examples} />
        <Text>{suggestion.reason}</Text>
        <Button variant="outlined" icon="science" {...testAction} />
      </Card>
    </Section>
  );
}

export function StressSection({ link }: { link: StressLink }) {
  const { status, highStressDays, otherDays, message } = link;
  const confidence = status === 'likely' || status === 'possible' ? status : undefined;
  return (
    <Section title="Beyond food">
      <Card gap="md">
        <CardHeader
          artwork="cyclone"
          title={confidence ? 'Stress stands out' : 'Stress'}
          confidence={confidence}
        />
        {!confidence && <Text>{message}</Text>}
        {status !== 'unknown' && (
          <>
            <CountBar
              label="Flare on high-stress days"
              count={highStressDays.flareCount}
              totalCount={highStressDays.totalCount}
              tone={confidence ? 'high' : 'unknown'}
            />
            <CountBar
              label="On other days"
              count={otherDays.flareCount}
              totalCount={otherDays.totalCount}
              tone="unknown"
            />
          </>
        )}
      </Card>
    </Section>
  );
}

function ToleratedFoodRow({ food }: { food: ToleratedFood }) {
  const name = findFood(useCatalog().index, food.name)?.name;
  const { flareCount, totalCount } = food.counts;
  return (
    <ListRow
      artwork={food.artwork}
      title={food.label}
      subtitle={`No flare after ${totalCount - flareCount} of ${totalCount} meals`}
      onPress={
        name ? () => router.push({ pathname: '/foods/[name]', params: { name } }) : undefined
      }
    />
  );
}

/** Omits a food that the user has marked as suspected or confirmed since the analysis. */
export function ToleratedFoodsSection({ foods }: { foods: ToleratedFood[] }) {
  const { index } = useCatalog();
  const avoidedTriggers = useRecords('triggers')?.filter(isAvoided) ?? [];
  const visibleFoods = foods.filter((food) => !findSubjectTrigger(index, avoidedTriggers, food));
  const [firstFood] = visibleFoods;
  if (!firstFood) return null;
  return (
    <Section
      title="Often eaten without trouble"
      hint={`Counts flares that started ${formatDelay(firstFood.delay)}.`}
    >
      <ListGroup>
        {visibleFoods.map((food) => (
          <ToleratedFoodRow key={food.name} food={food} />
        ))}
      </ListGroup>
    </Section>
  );
}
