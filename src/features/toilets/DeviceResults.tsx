import { Callout } from '@/design-system';
import { useServices } from '@/services';
import { useIsOnline } from '@/sync';

import { LocationFailureMessage } from './LocationFailureMessage';
import { OriginBar } from './OriginBar';
import { SavedResults } from './SavedResults';
import { ToiletListSkeleton } from './ToiletList';
import { ToiletResults } from './ToiletResults';
import type { DeviceLocation } from './useDeviceLocation';

const MAX_PRECISE_ACCURACY_METERS = 500;

function ApproximateLocationNotice() {
  const { openSystemSettings } = useServices();
  return (
    <Callout
      icon="location-searching"
      title="Your location is approximate"
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    >
      Another toilet may be nearer. Check that precise location is on.
    </Callout>
  );
}

/** The toilets around the device, or the reason why its position is unknown. */
export function DeviceResults({ location }: { location: DeviceLocation }) {
  const { fix, failure, isLastKnown, isLocating, refreshFix } = location;
  const isOnline = useIsOnline();

  if (fix) {
    const isApproximate = !isLocating && (fix.accuracyMeters ?? 0) > MAX_PRECISE_ACCURACY_METERS;
    const label = isLastKnown ? 'Near your last known location' : 'Near you';
    return (
      <ToiletResults
        origin={fix.position}
        icon="near-me"
        label={isApproximate ? 'Near your approximate location' : label}
        notice={isApproximate && <ApproximateLocationNotice />}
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
