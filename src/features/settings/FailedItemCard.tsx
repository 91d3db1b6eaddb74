import { useMutation } from '@tanstack/react-query';

import { Button, Card, confirmAction, Row, Text } from '@/design-system';
import { type CollectionName, type QueueItem, useRecord, useUserData } from '@/sync';
import { formatDate, formatTime } from '@/time/format';
import { getLocalDate } from '@/time/localDate';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  profiles: 'Times and reminders',
  meals: 'Meal',
  flares: 'Flare',
  'stress-entries': 'Stress',
  triggers: 'Trigger',
  experiments: 'Experiment',
  'experiment-days': 'Check-in',
  'risk-scores': 'Flare risk',
  'fodmap-checks': 'Snap Check',
  'flare-support-messages': 'Flare Support message',
  reports: 'Report',
};

function describeFailure({ kind, collection, failureStatus, failureMessage }: QueueItem): string {
  if (failureStatus === 409 && collection === 'experiments') return `${failureMessage}.`;
  if (failureStatus === 404) return 'It belongs to something that has been deleted.';
  if (kind === 'upload')
    return failureStatus === 413 ? 'Its file is too large.' : "Its file couldn't be read.";
  return "The server didn't accept this change.";
}

export function FailedItemCard({ item }: { item: QueueItem }) {
  const { sync } = useUserData();
  const record = useRecord(item.collection, item.recordId);
  const retry = useMutation({ mutationFn: () => sync.retryItem(item) });
  const discard = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Discard this change?',
        message: "It's removed from this phone. Anything that was sent before stays as it was.",
        confirmLabel: 'Discard change',
        isDestructive: true,
      });
      if (isConfirmed) await sync.discardItem(item);
    },
  });

  return (
    <Card gap="xxs">
      <Text variant="label" numberOfLines={2}>
        {COLLECTION_LABELS[item.collection]}
        {record && 'name' in record && `: ${record.name}`}
      </Text>
      {record && (
        <Text variant="caption" color="secondary">
          Changed {formatDate(getLocalDate(record.updatedAt))}, {formatTime(record.updatedAt)}
        </Text>
      )}
      <Text variant="caption" color="high">
        {describeFailure(item)}
      </Text>
      <Row gap="xxl">
        <Button variant="link" label="Retry" onPress={retry.mutate} />
        <Button variant="link" isDestructive label="Discard" onPress={discard.mutate} />
      </Row>
    </Card>
  );
}
