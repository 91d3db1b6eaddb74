import { Badge, Card, Column, ListGroup, Row, Text } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { formatDateRange } from '@/time/format';
import { addCalendarDays, type LocalDate } from '@/time/localDate';

import { getInstructionDetail, getInstructionTitle } from './instructions';
import { PHASE_RANGES } from './schedule';

interface PlanListProps {
  triggerName: string;
  startDate: LocalDate;
}

export function PlanList({ triggerName, startDate }: PlanListProps) {
  const { index } = useCatalog();
  const getDate = (dayIndex: number) => addCalendarDays(startDate, dayIndex - 1);
  return (
    <ListGroup>
      {PHASE_RANGES.map(({ phase, firstDay, lastDay }) => (
        <Card key={phase}>
          <Row isWrapping gap="sm" justify="space-between">
            <Badge tone="experiment" label={`Days ${firstDay}–${lastDay}`} />
            <Text variant="caption" color="secondary">
              {formatDateRange(getDate(firstDay), getDate(lastDay))}
            </Text>
          </Row>
          <Column gap="xxs">
            <Text variant="headline">{getInstructionTitle(index, triggerName, phase)}</Text>
            <Text color="secondary">{getInstructionDetail(index, triggerName, phase)}</Text>
          </Column>
        </Card>
      ))}
    </ListGroup>
  );
}
