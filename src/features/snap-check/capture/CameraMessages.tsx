import { StateMessage } from '@/design-system';
import { useServices } from '@/services';
import { usePermission } from '@/services/usePermission';

const GALLERY_HINT = 'You can still check a photo from your gallery.';

export function CameraPermissionMessage() {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = usePermission('camera');
  return permission === 'denied' ? (
    <StateMessage
      artwork="camera"
      title="Camera access is off"
      message={GALLERY_HINT}
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    />
  ) : (
    <StateMessage
      artwork="camera"
      title="Check a menu or a plate"
      message="Allow the camera, or choose a photo from your gallery."
      action={{ label: 'Allow camera', onPress: requestPermission }}
    />
  );
}

export function CameraFailureMessage({ onRetry }: { onRetry: () => void }) {
  return (
    <StateMessage
      artwork="camera"
      title="The camera didn't start"
      message={GALLERY_HINT}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
