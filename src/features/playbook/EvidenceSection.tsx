import { router } from 'expo-router';

import { Badge, Button, Card, ListGroup, ListRow, Section, spacing, Text } from '@/design-system';
import {
  DAY_COUNT,
  describeOutcome,
  type ExperimentDetails,
  formatMean,
} from '@/features/experiments';
import { openFinding } from '@/features/patterns';
import { formatDateRange } from '@/time/format';

import { describeProgress, getPatternEvidence, type PlaybookEntry } from './evidence';

function describeCheckIns(experiment: ExperimentDetails): string {
  const { state, means, checkIns } = experiment;
  if (state === 'active') return describeProgress(experiment);
  if (state !== 'completed' || !means) return `${checkIns.length} of ${DAY_COUNT} check-ins`;
  return `Severity ${formatMean(means.baseline)}, then ${formatMean(means.challenge)}`;
}

export function EvidenceSection({ entry }: { entry: PlaybookEntry }) {
  const { experiments, finding } = entry;
  const patternEvidence = getPatternEvidence(entry);
  return (
    <Section title="Evidence">
      {!!patternEvidence && (
        <Card gap="xxs" style={finding && { paddingBottom: spacing.xs }}>
          <Text variant="label">From your journal</Text>
          <Text>{patternEvidence}</Text>
          {finding && (
            <Button
              variant="link"
              label="See the meals behind it"
              onPress={() => openFinding(finding)}
            />
          )}
        </Card>
      )}
      <ListGroup>
        {experiments.map((experiment) => (
          <ListRow
            key={experiment.id}
            artwork="test-tube"
            title={formatDateRange(experiment.startDate, experiment.endDate)}
            subtitle={describeCheckIns(experiment)}
            trailing={<Badge {...describeOutcome(experiment)} />}
            onPress={() => router.push(`/experiments/${experiment.id}`)}
          />
        ))}
        {experiments.length === 0 && (
          <ListRow
            artwork="test-tube"
            title="No experiments yet"
            subtitle="In 7 days you leave it out, bring it back and compare how you feel."
          />
        )}
      </ListGroup>
    </Section>
  );
}
