import { type IconName, ListGroup, ListRow, Section } from '@/design-system';
import { useServices } from '@/services';
import { type PermissionOwner, usePermission } from '@/services/usePermission';

interface PermissionRowProps {
  service: PermissionOwner;
  icon: IconName;
  title: string;
  deniedHint: string;
}

const STATE_LABELS = { granted: 'On', denied: 'Off', undetermined: 'Not asked yet' };

function PermissionRow({ service, deniedHint, ...rowProps }: PermissionRowProps) {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = usePermission(service);

  async function changePermission() {
    // When asking changes nothing, only the system's settings can.
    if ((await requestPermission()) === permission) await openSystemSettings();
  }

  return (
    <ListRow
      {...rowProps}
      subtitle={permission === 'denied' ? deniedHint : undefined}
      value={permission && STATE_LABELS[permission]}
      onPress={changePermission}
    />
  );
}

export function PermissionsSection() {
  return (
    <Section title="Permissions">
      <ListGroup>
        <PermissionRow
          service="camera"
          icon="photo-camera"
          title="Camera"
          deniedHint="Photos can only come from your gallery. Tap to allow the camera."
        />
        <PermissionRow
          service="reminders"
          icon="notifications-none"
          title="Notifications"
          deniedHint="Reminders can't be shown. Tap to allow them."
        />
        <PermissionRow
          service="speech"
          icon="mic-none"
          title="Microphone"
          deniedHint="Voice is hidden until you allow the microphone and speech recognition."
        />
        <PermissionRow
          service="location"
          icon="my-location"
          title="Location"
          deniedHint="Toilets can only be found by place name. Tap to allow it."
        />
      </ListGroup>
    </Section>
  );
}
