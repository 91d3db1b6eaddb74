import { useIsOnline } from '@/sync';

import { LocationFailureMessage } from './LocationFailureMessage';
import { OriginBar } from './OriginBar';
import { SavedResults } from './SavedResults';
import { ToiletListSkeleton } from './ToiletList';
import { ToiletResults } from './ToiletResults';
import type { DeviceLocation } from './useDeviceLocation';

const MAX_PRECISE_ACCURACY_METRES = 500;

/** The toilets around the device, or the reason why its position is unknown. */
export function DeviceResults({ location }: { location: DeviceLocation }) {
  const { fix, failure, isLastKnown, isLocating, refreshFix } = location;
  const isOnline = useIsOnline();

  if (fix) {
    return (
      <ToiletResults
        origin={fix.position}
        icon="near-me"
        label={isLastKnown ? 'Near your last known location' : 'Near you'}
        isApproximate={!isLocating && (fix.accuracyMetres ?? 0) > MAX_PRECISE_ACCURACY_METRES}
        isUpdating={isLocating}
        onRefresh={refreshFix}
      />
    );
  }
  if (!failure) {
    return (
      <>
        <OriginBar icon="near-me" label="Finding your location…" isUpdating />
        {isOnline ? <ToiletListSkeleton /> : <SavedResults isOffline />}
      </>
    );
  }
  if (!isOnline) return <SavedResults isOffline />;
  return <LocationFailureMessage failure={failure} onRetry={refreshFix} />;
}
