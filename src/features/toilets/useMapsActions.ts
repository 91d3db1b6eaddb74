import { type Action, showToast } from '@/design-system';
import { useServices } from '@/services';
import type { Position } from '@/services/location';

function showMapsFailure(): void {
  showToast("Couldn't open a maps app on this phone");
}

export function useOpenDirections(destination: Position): () => void {
  const { maps } = useServices();
  return () => void maps.openWalkingDirections(destination).catch(showMapsFailure);
}

export function useMapsSearchAction(center?: Position): Action {
  const { maps } = useServices();
  return {
    label: 'Search in Maps',
    onPress: () => void maps.openSearch('public toilets', center).catch(showMapsFailure),
  };
}
