import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Lens, Shot } from './camera.types';
import { asErrand } from './errand';

const MAX_WIDTH = 2000;

function remove(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** A JPEG of a size that uploads quickly, whatever the camera made. The API reads no HEIC. */
export async function takePhoto(lens: Lens): Promise<Shot> {
  if (!(await asErrand(requestCameraPermissionsAsync)).granted) return 'denied';
  const [shot] =
    (await asErrand(() => launchCameraAsync({ cameraType: CameraType[lens] }))).assets ?? [];
  if (!shot) return 'cancelled';

  const image = await ImageManipulator.manipulate(shot.uri)
    .resize({ width: Math.min(shot.width || MAX_WIDTH, MAX_WIDTH) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  remove(shot.uri);
  // React Native's FormData takes a file by its address, which the DOM's types do not know.
  const upload = { uri, name: `${lens}.jpg`, type: 'image/jpeg' } as unknown as Blob;
  return { uri, upload, discard: () => remove(uri) };
}
