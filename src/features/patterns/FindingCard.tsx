import { StyleSheet } from 'react-native';

import type { PatternFinding } from '@/api';
import {
  Badge,
  Button,
  Card,
  Column,
  CountBar,
  Divider,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { useCatalog } from '@/features/foods';
import { describeTrigger, STATUS_LABELS, STATUS_TONES } from '@/features/triggers';

import { CardHeader } from './CardHeader';
import { formatDelay, formatHeadline } from './labels';
import { openFinding } from './navigation';
import { useSubjectActions } from './useSubjectActions';

export function FindingCounts({ finding }: { finding: PatternFinding }) {
  const { inlineLabel } = describeTrigger(useCatalog().index, finding.name);
  const { exposed, unexposed } = finding;
  return (
    <Column gap="md">
      <CountBar
        label={`Flare after meals with ${inlineLabel}`}
        count={exposed.flareCount}
        totalCount={exposed.totalCount}
        tone="high"
      />
      <CountBar
        label="After other meals"
        count={unexposed.flareCount}
        totalCount={unexposed.totalCount}
        tone="unknown"
      />
    </Column>
  );
}

export function FindingCard({ finding }: { finding: PatternFinding }) {
  const { label, artwork, examples } = describeTrigger(useCatalog().index, finding.name);
  const { trigger, testAction, suspectAction } = useSubjectActions(finding);
  return (
    <Card gap="xs" style={{ paddingBottom: spacing.xs }}>
      <Touchable
        accessibilityHint="Shows the meals behind this pattern"
        onPress={() => openFinding(finding)}
        style={styles.summary}
      >
        <CardHeader
          artwork={artwork}
          title={formatHeadline(label)}
          subtitle={examples}
          confidence={finding.confidence}
        />
        <FindingCounts finding={finding} />
        <Row gap="xs">
          <Text variant="caption" color="secondary" isFlexible>
            {finding.delay && `Usually ${formatDelay(finding.delay)}`}
          </Text>
          <Text variant="caption" color="secondary">
            Details
          </Text>
          <Icon name="chevron-right" size="small" />
        </Row>
      </Touchable>
      <Divider />
      <Row isWrapping justify="space-between" style={styles.actions}>
        {suspectAction && <Button variant="link" {...suspectAction} />}
        {!suspectAction && trigger && (
          <Badge label={STATUS_LABELS[trigger.status]} tone={STATUS_TONES[trigger.status]} />
        )}
        <Button variant="link" {...testAction} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  actions: { columnGap: spacing.lg },
});
