import type { ExperimentDay } from '@/api';
import { Badge, Card, ListGroup, Row, Section, Text } from '@/design-system';
import { getSeverityTone, SEVERITY_LABELS, STOOL_FORM_LABELS } from '@/features/symptoms';

function describeAnswers({ stoolForm, adhered }: ExperimentDay): string {
  const stool = stoolForm === null ? 'No bowel movement' : STOOL_FORM_LABELS[stoolForm];
  return `${stool} · ${adhered ? 'Followed the plan' : 'Off the plan'}`;
}

export function CheckInList({ title, checkIns }: { title: string; checkIns: ExperimentDay[] }) {
  if (checkIns.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {checkIns.map((checkIn) => (
          <Card key={checkIn.id} accessible gap="xxs">
            <Row isWrapping gap="sm" justify="space-between">
              <Text variant="label">Day {checkIn.dayIndex}</Text>
              <Badge
                tone={getSeverityTone(checkIn.severity)}
                label={`${checkIn.severity} · ${SEVERITY_LABELS[checkIn.severity]}`}
              />
            </Row>
            <Text variant="caption" color="secondary">
              {describeAnswers(checkIn)}
            </Text>
            {!!checkIn.note && <Text variant="caption">{checkIn.note}</Text>}
          </Card>
        ))}
      </ListGroup>
    </Section>
  );
}
