/** `denied` means that the system will not ask again, so only its settings can change it. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

/** Converts the permission response of an Expo module. */
export function getPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
