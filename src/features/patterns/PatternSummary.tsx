import type { PatternAnalysis, Trigger } from '@/api';
import { Button, Column, ListGroup, ListRow, Row, spacing, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { useToday } from '@/time/useClock';

import { FindingCard } from './FindingCard';
import { selectFeaturedFinding } from './findings';
import { describeAnalysisDate, describeCoverage } from './labels';
import { openPatterns } from './navigation';

const INTRODUCTION = {
  artwork: 'magnifying-glass-tilted-left',
  title: 'Find your patterns',
  subtitle: 'See which foods come before flares',
};

/** Describes an analysis that has no finding about a food. */
function describeResult(analysis: PatternAnalysis) {
  const [missingData] = analysis.missingData;
  if (missingData) {
    return { artwork: 'seedling', title: 'Not enough data yet', subtitle: missingData.message };
  }
  if (analysis.findings.some((finding) => finding.kind === 'stress')) {
    return { artwork: 'cyclone', title: 'Stress stands out', subtitle: analysis.stress.message };
  }
  return { artwork: 'herb', title: 'No food stands out', subtitle: describeCoverage(analysis) };
}

interface PatternSummaryProps {
  analysis: PatternAnalysis | null;
  triggers: readonly Trigger[];
}

/** One card for the playbook, which leads to the whole analysis. */
export function PatternSummary({ analysis, triggers }: PatternSummaryProps) {
  const { index } = useCatalog();
  const today = useToday();
  if (!analysis) {
    return (
      <ListGroup>
        <ListRow {...INTRODUCTION} onPress={openPatterns} />
      </ListGroup>
    );
  }

  const finding = selectFeaturedFinding(index, analysis, triggers);
  const findingCount = analysis.findings.length;
  return (
    <Column style={{ marginBottom: -spacing.md }}>
      {finding ? (
        <FindingCard finding={finding} />
      ) : (
        <ListGroup>
          <ListRow {...describeResult(analysis)} onPress={openPatterns} />
        </ListGroup>
      )}
      <Row gap="md" style={{ paddingHorizontal: spacing.xl }}>
        <Text variant="caption" color="secondary" isFlexible>
          {describeAnalysisDate(analysis, today)}
        </Text>
        <Button
          variant="link"
          label={findingCount > 1 ? `All ${findingCount} patterns` : 'Full results'}
          onPress={openPatterns}
        />
      </Row>
    </Column>
  );
}
