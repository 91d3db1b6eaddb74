import { router } from 'expo-router';
import { useState } from 'react';

import type { Food } from '@/api';
import { Badge, ListGroup, ListRow, ListSkeleton, Section } from '@/design-system';
import { useActiveExperiment } from '@/features/experiments';
import type { FoodIndex } from '@/features/foods';
import { describeTrigger, STATUS_LABELS, STATUS_TONES } from '@/features/triggers';
import { useRecords } from '@/sync';

import { AddToPlaybookSheet } from './AddToPlaybookSheet';
import { listRelatedTriggers, type RelatedTrigger } from './foodDetails';

const RELATION_LABELS: Record<RelatedTrigger['relation'], string> = {
  same: 'In your playbook',
  contained: 'Usually in this',
  sameGroup: 'Same FODMAP group',
};

export function PlaybookSection({ index, food }: { index: FoodIndex; food: Food }) {
  const triggers = useRecords('triggers');
  const testedTriggerId = useActiveExperiment()?.trigger.id;
  const [isAdding, setIsAdding] = useState(false);
  if (!triggers) return <ListSkeleton rowCount={1} />;

  // Onboarding leaves most groups untested, which says nothing about this food.
  const relatedTriggers = listRelatedTriggers(index, food, triggers).filter(
    ({ trigger, relation }) =>
      relation === 'same' || trigger.status !== 'untested' || trigger.id === testedTriggerId,
  );
  const isInPlaybook = relatedTriggers.some(({ relation }) => relation === 'same');
  return (
    <Section title="Your triggers">
      <ListGroup>
        {relatedTriggers.map(({ trigger, relation }) => {
          const { label, artwork } = describeTrigger(index, trigger.name);
          return (
            <ListRow
              key={trigger.id}
              artwork={artwork}
              title={label}
              subtitle={RELATION_LABELS[relation]}
              trailing={
                trigger.id === testedTriggerId ? (
                  <Badge label="Under test" tone="experiment" />
                ) : (
                  <Badge
                    label={STATUS_LABELS[trigger.status]}
                    tone={STATUS_TONES[trigger.status]}
                  />
                )
              }
              onPress={() => router.push(`/playbook/${trigger.id}`)}
            />
          );
        })}
        {relatedTriggers.length === 0 && <ListRow artwork="herb" title="None of your triggers" />}
        {!isInPlaybook && (
          <ListRow artwork="green-book" title="Add to playbook" onPress={() => setIsAdding(true)} />
        )}
      </ListGroup>
      {isAdding && (
        <AddToPlaybookSheet index={index} food={food} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
