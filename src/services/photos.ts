import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
// At 1600 px, a JPEG of this quality is far below the server's 10 MB limit.
const JPEG_QUALITY = 0.85;
// Where expo-camera, expo-image-picker and expo-image-manipulator write their output.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoService {
  /** Opens the system's camera or gallery, and returns a JPEG of at most 1600 px. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Deletes the temporary copies of every photo that was taken or picked. */
  deleteCachedPhotos(): Promise<void>;
}

export async function downscalePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_EDGE_PIXELS) {
    const longEdge = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: MAX_EDGE_PIXELS }).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const nativePhotos: PhotoService = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { outcome: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { outcome: 'cancelled' };
    return { outcome: 'picked', uri: await downscalePhoto(asset.uri) };
  },
  async deleteCachedPhotos() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
