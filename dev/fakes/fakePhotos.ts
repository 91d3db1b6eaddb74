import type { PhotoService } from '@/services/photos';

import { createFakePermission, type FakeSettingsStore } from './fakeSettings';

export function createFakePhotos(settings: FakeSettingsStore): PhotoService {
  const { requestPermission } = createFakePermission(settings, 'cameraPermission');
  return {
    async pickPhoto(source) {
      const isDenied = source === 'camera' && (await requestPermission()) === 'denied';
      return isDenied
        ? { outcome: 'denied' }
        : { outcome: 'picked', uri: settings.getState().photoUri };
    },
    deleteCachedPhotos: async () => undefined,
  };
}
