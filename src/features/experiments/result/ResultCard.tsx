import { Card, Column, Row, Text, type Tone } from '@/design-system';

import { SeverityChart } from './SeverityChart';
import type { ExperimentDetails } from '../experimentDetails';
import { formatChange, formatMean, VERDICT_TONES } from '../labels';

function Statistic({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Column accessible isFlexible align="center">
      <Text variant="caption" color="secondary" scaleLimit="tile">
        {label}
      </Text>
      <Text variant="title" color={tone} scaleLimit="tile">
        {value}
      </Text>
    </Column>
  );
}

export function ResultCard({ experiment }: { experiment: ExperimentDetails }) {
  const { checkIns, means, verdict } = experiment;
  if (checkIns.length === 0) return null;
  return (
    <Card gap="xs">
      {verdict && means ? (
        <Row>
          <Statistic label="Days 1–3" value={formatMean(means.baseline)} />
          <Statistic label="Days 4–7" value={formatMean(means.challenge)} />
          <Statistic
            label="Change"
            value={formatChange(means.change)}
            tone={VERDICT_TONES[verdict]}
          />
        </Row>
      ) : (
        <Text variant="label">Daily symptoms, out of 10</Text>
      )}
      <SeverityChart checkIns={checkIns} />
    </Card>
  );
}
