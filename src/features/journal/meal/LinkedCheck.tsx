import { Icon, ListGroup, ListRow, Row, Section } from '@/design-system';
import { LevelBadge } from '@/features/foods';
import { useRecord } from '@/sync';

import { summarizeCheck } from './checkSummary';

interface LinkedCheckProps {
  checkId: string;
  mealName: string;
  onOpen: (() => void) | undefined;
}

/** The result of the Snap Check that a meal was logged from, unless that check was deleted. */
export function LinkedCheck({ checkId, mealName, onOpen }: LinkedCheckProps) {
  const check = useRecord('fodmap-checks', checkId);
  if (!check) return null;
  const { level, details } = summarizeCheck(check, mealName);
  return (
    <Section title="FODMAP check">
      <ListGroup>
        <ListRow
          title={check.kind === 'menu' ? 'From a menu' : 'From your plate'}
          subtitle={details.join(' · ')}
          trailing={
            <Row gap="xs">
              {level && <LevelBadge level={level} />}
              {onOpen && <Icon name="chevron-right" size="medium" />}
            </Row>
          }
          onPress={onOpen}
        />
      </ListGroup>
    </Section>
  );
}
