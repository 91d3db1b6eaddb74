import type { IconName } from '@/design-system';
import { useIsOnline, useSyncState } from '@/sync';

export function useSyncSummary(): { icon: IconName; label: string } {
  const isOnline = useIsOnline();
  const hasError = useSyncState((state) => state.hasError);
  const items = useSyncState((state) => state.queueItems);
  const failedCount = items.filter((item) => item.failureStatus !== null).length;

  if (failedCount > 0) return { icon: 'sync-problem', label: `${failedCount} couldn't be sent` };
  if (items.length > 0) return { icon: 'cloud-queue', label: `${items.length} not sent yet` };
  if (!isOnline) return { icon: 'cloud-off', label: "You're offline" };
  if (hasError) return { icon: 'cloud-off', label: "Can't reach Lovage" };
  return { icon: 'cloud-done', label: 'Up to date' };
}
