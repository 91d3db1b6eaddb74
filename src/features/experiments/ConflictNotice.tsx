import { Button, Card, Column, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import { ALREADY_ACTIVE_MESSAGE, formatDayIndex } from './labels';
import { useEndExperiment } from './useEndExperiment';
import { useExperiments } from './useExperiments';

/** Shown while experiments that were started offline on two phones are both active. */
export function ConflictNotice() {
  const { index } = useCatalog();
  const endExperiment = useEndExperiment();
  const activeExperiments = useExperiments()?.filter(({ state }) => state === 'active') ?? [];
  if (activeExperiments.length < 2) return null;
  return (
    <Card tone="moderate">
      <Text variant="label" color="moderate">
        {ALREADY_ACTIVE_MESSAGE}
      </Text>
      <Text variant="caption" color="moderate">
        Another phone started one too, and only one can run at a time. Your check-ins are kept while
        you choose.
      </Text>
      <Column gap="xs">
        {activeExperiments.map((experiment) => {
          const { inlineLabel } = describeTrigger(index, experiment.trigger.name);
          return (
            <Button
              key={experiment.id}
              variant="link"
              label={`End ${inlineLabel} (${formatDayIndex(experiment.dayIndex).toLowerCase()})`}
              onPress={() => endExperiment(experiment)}
            />
          );
        })}
      </Column>
    </Card>
  );
}
