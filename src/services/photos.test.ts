import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { downscalePhoto, nativePhotos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('resizes a %i × %i photo with %j', async (width, height, expectedCalls) => {
  const image = { width, height, saveAsync: async () => ({ uri: 'file:///small.jpg' }) };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis() };
  ImageManipulator.manipulate.mockReturnValue(context);

  await downscalePhoto('file:///large.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotos.pickPhoto('camera')).toEqual({ outcome: 'denied' });
});

it('reports a cancelled gallery', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickPhoto('gallery')).toEqual({ outcome: 'cancelled' });
});

it("deletes the picker's copy of a photo from the cache", async () => {
  const file = new File(Paths.cache, 'ImagePicker/original.jpg');
  file.create({ intermediates: true });

  await nativePhotos.deleteCachedPhotos();

  expect(file.exists).toBe(false);
});
