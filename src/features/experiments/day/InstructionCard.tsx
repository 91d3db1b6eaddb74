import { useMemo } from 'react';

import { Artwork, Card, Column, Row, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import { DayProgress } from '../DayProgress';
import type { ExperimentDetails } from '../experimentDetails';
import { getInstructionDetail, getInstructionTitle } from '../instructions';
import { formatDayIndex, PHASE_LABELS } from '../labels';
import { getPhase } from '../schedule';
import { getTestFood } from '../testFood';

export function InstructionCard({ experiment }: { experiment: ExperimentDetails }) {
  const { index } = useCatalog();
  const { name } = experiment.trigger;
  const hasStarted = experiment.dayIndex >= 1;
  const phase = getPhase(experiment.dayIndex);
  // This scans the catalog, and the card renders on each keystroke in the form below it.
  const detail = useMemo(() => getInstructionDetail(index, name, phase), [index, name, phase]);
  const picturedName = phase === 'reintroduce' ? getTestFood(index, name).name : name;
  return (
    <Card tone="experiment" gap="md">
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <Text variant="captionStrong" color="experiment">
              {formatDayIndex(experiment.dayIndex)}
              {hasStarted && ` · ${PHASE_LABELS[phase]}`}
            </Text>
            <Text role="heading" variant="subheading">
              {hasStarted ? getInstructionTitle(index, name, phase) : 'Eat as usual'} today
            </Text>
          </Column>
          <Artwork name={describeTrigger(index, picturedName).artwork} size="large" />
        </Row>
        <Text>{hasStarted ? detail : 'Your first check-in is tomorrow evening.'}</Text>
      </Column>
      <DayProgress experiment={experiment} trackColor="card" />
    </Card>
  );
}
