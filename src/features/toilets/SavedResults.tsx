import { Button, Callout, StateMessage } from '@/design-system';
import type { Position } from '@/services/location';
import { formatRelativeDateTime } from '@/time/format';
import { useToday } from '@/time/useClock';

import { ToiletList, ToiletListSkeleton } from './ToiletList';
import { useMapsSearchAction } from './useMapsActions';
import { useSavedToilets } from './useToilets';

interface SavedResultsProps {
  origin?: Position;
  isOffline: boolean;
  onRetry?: () => void;
}

/** Shown when toilets can't be fetched: the cause, and the last results if there are any. */
export function SavedResults({ origin, isOffline, onRetry }: SavedResultsProps) {
  const { data: saved, isPending } = useSavedToilets();
  const mapsSearchAction = useMapsSearchAction(origin);
  const today = useToday();
  const title = isOffline ? "You're offline" : "That didn't load";
  const retryAction = onRetry && { label: 'Try again', onPress: onRetry };

  if (isPending) return <ToiletListSkeleton origin={origin} />;
  if (!saved) {
    return (
      <StateMessage
        artwork={isOffline ? 'satellite-antenna' : 'fallen-leaf'}
        title={title}
        message="Your maps app may still find a toilet nearby."
      >
        <Button icon="map" {...mapsSearchAction} />
        {retryAction && <Button variant="text" {...retryAction} />}
      </StateMessage>
    );
  }
  return (
    <>
      <Callout icon="cloud-off" title={title}>
        {`Last results: ${formatRelativeDateTime(saved.fetchedAt, today)}`}
      </Callout>
      <ToiletList list={saved.list} origin={origin} isSaved />
    </>
  );
}
