import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { PatternAnalysis, PatternFinding, PatternSubject } from '@/api';
import {
  Artwork,
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  ListGroup,
  ListRow,
  ListSkeleton,
  Row,
  Screen,
  Section,
  StateMessage,
  Text,
} from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';
import { useCatalog } from '@/features/foods';
import { type LogRequest, LogSheet } from '@/features/journal';
import { describeTrigger, STATUS_LABELS, STATUS_TONES } from '@/features/triggers';
import { useToday } from '@/time/useClock';

import { FindingCounts } from './FindingCard';
import { FindingMeals } from './FindingMeals';
import { listFoodFindings } from './findings';
import {
  CONFIDENCE_BADGES,
  CONFIDENCE_EXPLANATIONS,
  describeAnalysisDate,
  formatDelay,
  formatHeadline,
} from './labels';
import { usePatternAnalysis } from './usePatternAnalysis';
import { useSubjectActions } from './useSubjectActions';

function AlternativeRow({ subject }: { subject: PatternSubject }) {
  const { label, artwork, examples } = describeTrigger(useCatalog().index, subject.name);
  const { testAction } = useSubjectActions(subject);
  return (
    <ListRow
      artwork={artwork}
      title={label}
      subtitle={examples}
      value={testAction.label}
      onPress={testAction.onPress}
    />
  );
}

function EvidenceCard({ finding }: { finding: PatternFinding }) {
  return (
    <Card gap="md">
      <FindingCounts finding={finding} />
      {finding.delay && (
        <Row gap="sm">
          <Icon name="schedule" size="medium" />
          <Text variant="label" isFlexible>
            Usually {formatDelay(finding.delay)}
          </Text>
        </Row>
      )}
      <Divider />
      <Text variant="caption" color="secondary">
        {CONFIDENCE_EXPLANATIONS[finding.confidence]}
      </Text>
    </Card>
  );
}

function FindingDetails({
  finding,
  analysis,
}: {
  finding: PatternFinding;
  analysis: PatternAnalysis;
}) {
  const today = useToday();
  const { label, artwork, examples } = describeTrigger(useCatalog().index, finding.name);
  const { trigger, testAction, suspectAction } = useSubjectActions(finding);
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
  const footer = (
    <>
      <Button {...testAction} />
      {suspectAction && <Button variant="text" {...suspectAction} />}
    </>
  );
  return (
    <Screen title="Pattern" footer={footer}>
      <Column gap="sm" align="center">
        <Artwork name={artwork} size="hero" />
        <Text role="heading" variant="heading" align="center">
          {formatHeadline(label)}
        </Text>
        {!!examples && <Text align="center">{examples}</Text>}
        <Row isWrapping gap="sm" justify="center">
          <Badge {...CONFIDENCE_BADGES[finding.confidence]} />
          {trigger && (
            <Badge label={STATUS_LABELS[trigger.status]} tone={STATUS_TONES[trigger.status]} />
          )}
        </Row>
        <Text variant="caption" color="secondary" align="center">
          {describeAnalysisDate(analysis, today)}
        </Text>
      </Column>
      <EvidenceCard finding={finding} />
      {finding.indistinguishableFrom.length > 0 && (
        <Section
          title="Hard to tell apart from"
          hint="You mostly have these in the same meals. Testing one at a time can separate them."
        >
          <ListGroup>
            {finding.indistinguishableFrom.map((subject) => (
              <AlternativeRow key={subject.name} subject={subject} />
            ))}
          </ListGroup>
        </Section>
      )}
      <FindingMeals finding={finding} onOpenEntry={setLogRequest} />
      <Button variant="text" icon="help-outline" {...buildHowItWorksAction('patterns')} />
      <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
    </Screen>
  );
}

export function FindingScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  const analysis = usePatternAnalysis();
  const finding = analysis && listFoodFindings(analysis).find((item) => item.name === name);
  if (finding) return <FindingDetails finding={finding} analysis={analysis} />;
  return (
    <Screen title="Pattern">
      {analysis === undefined ? (
        <ListSkeleton />
      ) : (
        <StateMessage
          artwork="magnifying-glass-tilted-left"
          title="This isn't in your latest patterns"
          action={{ label: 'See your patterns', onPress: () => router.dismissTo('/patterns') }}
        />
      )}
    </Screen>
  );
}
