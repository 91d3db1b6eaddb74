import { useEffect, useEffectEvent } from 'react';

import { usePermission } from '@/services/usePermission';

/** Shows the system's prompt once. A first refusal on Android leaves the state undetermined. */
export function useCameraPermissionPrompt(): void {
  const { permission, requestPermission } = usePermission('camera');
  const showPrompt = useEffectEvent(requestPermission);
  useEffect(() => {
    if (permission === 'undetermined') void showPrompt();
  }, [permission]);
}
