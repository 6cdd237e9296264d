import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { Lens, Photo, Shot } from './camera.types';
import { withoutAutoLock } from './auto-lock';

const MAX_WIDTH = 2000;

function remove(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

function describePhoto(uri: string): Photo {
  // React Native's FormData takes a file by its address, which the DOM's types do not know.
  const upload = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { uri, upload, discard: () => remove(uri) };
}

/** A JPEG of a size that uploads quickly, whatever the camera made. The API reads no HEIC. */
async function convertShot(shot: ImagePickerAsset) {
  const image = await ImageManipulator.manipulate(shot.uri)
    .resize({ width: Math.min(shot.width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  remove(shot.uri);
  return describePhoto(uri);
}

export async function takePhoto(lens: Lens): Promise<Shot> {
  if (!(await withoutAutoLock(requestCameraPermissionsAsync)).granted) return 'denied';
  const [shot] =
    (await withoutAutoLock(() => launchCameraAsync({ cameraType: CameraType[lens] }))).assets ?? [];
  return shot ? convertShot(shot) : 'cancelled';
}

/** The photo that the camera took after Android had killed the app. It is returned only once. */
export async function takePendingPhoto(): Promise<Photo | undefined> {
  const result = await getPendingResultAsync();
  const [shot] = (result && 'assets' in result && result.assets) || [];
  return shot && convertShot(shot);
}

/** A photo from before a restart, unless the system has cleared it away since. */
export const reopenPhoto = (uri: string) => (new File(uri).exists ? describePhoto(uri) : undefined);
