import { Icon, Row, Text } from '@/design-system';
import type { FoodIndex } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import type { TriggerFlag } from './triggerFlags';

export function TriggerFlagNote({ index, flag }: { index: FoodIndex; flag: TriggerFlag }) {
  const { trigger, label, tone } = flag;
  return (
    <Row gap="xs">
      <Icon name={tone === 'experiment' ? 'science' : 'error-outline'} size="small" color={tone} />
      <Text variant="caption" color={tone} isFlexible numberOfLines={2}>
        {`${describeTrigger(index, trigger.name).label}: ${label}`}
      </Text>
    </Row>
  );
}
