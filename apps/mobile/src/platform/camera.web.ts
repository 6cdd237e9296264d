import { MAX_PHOTO_BYTES } from '@florin/contract';
import { CameraType, launchCameraAsync } from 'expo-image-picker';
import type { Lens, Photo, Shot } from './camera.types';
import { withoutAutoLock } from './auto-lock';

/** A phone's browser opens the camera; a computer's asks for a file. */
export async function takePhoto(lens: Lens): Promise<Shot> {
  const [shot] =
    (await withoutAutoLock(() => launchCameraAsync({ cameraType: CameraType[lens] }))).assets ?? [];
  if (!shot?.file) return 'cancelled';
  if (shot.file.size > MAX_PHOTO_BYTES) return 'tooLarge';
  return { uri: shot.uri, upload: shot.file, discard: () => URL.revokeObjectURL(shot.uri) };
}

// A browser's photos last only as long as its page.
export const takePendingPhoto = async (): Promise<Photo | undefined> => undefined;
export const reopenPhoto = (_uri: string): Photo | undefined => undefined;
