export { DeleteAccountScreen } from './DeleteAccountScreen';
export { SettingsScreen } from './SettingsScreen';
export { SyncStatusScreen } from './SyncStatusScreen';
