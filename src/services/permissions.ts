/** `denied` means that the system will not ask again, so only its settings can change it. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
