import { type Action, Button, StateMessage } from '@/design-system';
import { useServices } from '@/services';
import { usePermission } from '@/services/usePermission';

import type { LocationFailure } from './useDeviceLocation';
import { useMapsSearchAction } from './useMapsActions';

interface LocationFailureMessageProps {
  failure: LocationFailure;
  onRetry: () => void;
}

export function LocationFailureMessage({ failure, onRetry }: LocationFailureMessageProps) {
  const { location, openSystemSettings } = useServices();
  const { requestPermission } = usePermission('location');
  const mapsSearchAction = useMapsSearchAction();
  const messages: Record<LocationFailure, { title: string; message: string; action: Action }> = {
    declined: {
      title: 'Location is off for Lovage',
      message: 'Search for a place above, or allow location to see toilets near you.',
      action: { label: 'Allow location', onPress: requestPermission },
    },
    denied: {
      title: 'Location is off for Lovage',
      message: 'Search for a place above, or allow location in settings.',
      action: { label: 'Open settings', onPress: openSystemSettings },
    },
    disabled: {
      title: 'Location services are off',
      message: "Search for a place above, or turn them on in your phone's settings.",
      action: { label: 'Open settings', onPress: () => location.openLocationSettings() },
    },
    unavailable: {
      title: "Couldn't find you",
      message: 'The signal can be weak indoors. Try again, or search for a place above.',
      action: { label: 'Try again', onPress: onRetry },
    },
  };
  return (
    <StateMessage artwork="compass" {...messages[failure]}>
      <Button variant="text" icon="map" {...mapsSearchAction} />
    </StateMessage>
  );
}
