import { router } from 'expo-router';

import { Chip, formatCount, Row } from '@/design-system';
import { useIsOnline, useSyncState } from '@/sync';

/** Says when changes have failed or the phone is offline, and opens the sync status. */
export function SyncNotice() {
  const isOnline = useIsOnline();
  const failedCount = useSyncState(
    (state) => state.queueItems.filter((item) => item.failureStatus !== null).length,
  );
  if (isOnline && failedCount === 0) return null;

  const openSyncStatus = () => router.push('/sync-status');
  return (
    <Row justify="center">
      {failedCount > 0 ? (
        <Chip
          isBorderless
          tone="high"
          icon="sync-problem"
          label={`${formatCount(failedCount, 'change')} couldn't be sent`}
          onPress={openSyncStatus}
        />
      ) : (
        <Chip
          isBorderless
          tone="unknown"
          icon="cloud-off"
          label="Offline · logs are saved on this phone"
          onPress={openSyncStatus}
        />
      )}
    </Row>
  );
}
