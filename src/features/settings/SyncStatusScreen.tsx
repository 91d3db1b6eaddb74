import { useMutation } from '@tanstack/react-query';

import { Button, ListGroup, ListRow, Screen, Section, showToast } from '@/design-system';
import { useSyncState, useUserData } from '@/sync';
import { formatRelativeDateTime } from '@/time/format';
import { useToday } from '@/time/useClock';

import { FailedItemCard } from './FailedItemCard';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusScreen() {
  const { sync } = useUserData();
  const today = useToday();
  const { icon, label } = useSyncSummary();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const failedItems = useSyncState((state) => state.queueItems).filter(
    (item) => item.failureStatus !== null,
  );
  const syncNow = useMutation({
    mutationFn: () => sync.syncNow(),
    onSuccess: () => showToast('Sync finished'),
  });

  return (
    <Screen
      title="Sync"
      footer={<Button label="Sync now" isLoading={syncNow.isPending} onPress={syncNow.mutate} />}
    >
      <Section
        title="Status"
        hint="Entries are saved on this phone first, and sent when there's a connection."
      >
        <ListGroup>
          <ListRow icon={icon} title={label} />
          {lastSyncedAt !== null && (
            <ListRow
              icon="schedule"
              title="Last synced"
              value={formatRelativeDateTime(lastSyncedAt, today)}
            />
          )}
        </ListGroup>
      </Section>
      {failedItems.length > 0 && (
        <Section title="Needs a look">
          {failedItems.map((item) => (
            <FailedItemCard key={item.mutationId} item={item} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
