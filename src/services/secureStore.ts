import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

export interface SecureStoreService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

// Readable while the screen is locked, when audio keeps the app running, and never backed up.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. This file does not, so a reinstalled app starts signed out. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

export const nativeSecureStore: SecureStoreService = {
  async getItem(key) {
    if (!getMarkerFile(key).exists) return null;
    // Android rejects every read of an item that it cannot decrypt, until the item is replaced.
    return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    getMarkerFile(key).write('');
  },
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
