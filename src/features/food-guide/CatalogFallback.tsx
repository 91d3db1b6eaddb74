import { FailureMessage, ListSkeleton } from '@/design-system';
import { useCatalog } from '@/features/foods';

/** What a screen shows until the catalog has been downloaded once. */
export function CatalogFallback() {
  const { isLoading, isOffline, refetch } = useCatalog();
  if (isLoading) return <ListSkeleton rowCount={6} />;
  return (
    <FailureMessage
      isOffline={isOffline}
      offlineMessage="The food guide downloads once, and then works without a connection."
      onRetry={refetch}
    />
  );
}
