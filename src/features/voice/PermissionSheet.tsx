import { Sheet, StateMessage } from '@/design-system';
import { useServices } from '@/services';

export function PermissionSheet({ onClose }: { onClose: () => void }) {
  const { openSystemSettings } = useServices();
  return (
    <Sheet title="Log by voice" onClose={onClose}>
      <StateMessage
        artwork="studio-microphone"
        title="The microphone is off"
        message="Allow the microphone and speech recognition for Lovage in your phone's settings."
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    </Sheet>
  );
}
