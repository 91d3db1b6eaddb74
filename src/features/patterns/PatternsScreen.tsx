import type { PatternAnalysis } from '@/api';
import {
  Button,
  Column,
  ListSkeleton,
  Screen,
  StateMessage,
  Text,
  TextCard,
} from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';
import { useToday } from '@/time/useClock';

import {
  MissingDataCard,
  NextExperimentSection,
  StressSection,
  ToleratedFoodsSection,
} from './analysisSections';
import { FindingCard } from './FindingCard';
import { listFoodFindings } from './findings';
import { describeAnalysisDate, describeCoverage } from './labels';
import { RefreshPatternsButton } from './RefreshPatternsButton';
import { usePatternAnalysis } from './usePatternAnalysis';

function FoodFindings({ analysis }: { analysis: PatternAnalysis }) {
  if (analysis.missingData.length > 0)
    return <MissingDataCard missingData={analysis.missingData} />;
  const findings = listFoodFindings(analysis);
  if (findings.length === 0) {
    return (
      <TextCard
        artwork="herb"
        title="No food stands out"
        paragraphs={[
          'Nothing in your journal is clearly linked with your flares so far. A weaker link can take several more weeks of logs to show.',
        ]}
      />
    );
  }
  return findings.map((finding) => <FindingCard key={finding.name} finding={finding} />);
}

function AnalysisResults({ analysis }: { analysis: PatternAnalysis }) {
  const today = useToday();
  return (
    <>
      <Column>
        <Text variant="captionStrong" color="secondary" align="center">
          {describeAnalysisDate(analysis, today)}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {describeCoverage(analysis)}
        </Text>
      </Column>
      <FoodFindings analysis={analysis} />
      {analysis.nextExperiment && <NextExperimentSection suggestion={analysis.nextExperiment} />}
      <StressSection link={analysis.stress} />
      <ToleratedFoodsSection foods={analysis.toleratedFoods} />
    </>
  );
}

export function PatternsScreen() {
  const analysis = usePatternAnalysis();
  return (
    <Screen title="Patterns" footer={<RefreshPatternsButton />}>
      {analysis === undefined && <ListSkeleton />}
      {analysis === null && (
        <StateMessage
          artwork="magnifying-glass-tilted-left"
          title="No patterns yet"
          message="After a week of logs, refresh to compare your meals and stress with your flares."
        />
      )}
      {analysis && <AnalysisResults analysis={analysis} />}
      <Button variant="text" icon="help-outline" {...buildHowItWorksAction('patterns')} />
    </Screen>
  );
}
