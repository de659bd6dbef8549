import { LIMITS } from '@home-nursing/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { PhotoFailure } from './photoFailure';
import { discardTemporary } from './temporaryFiles';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'fileSize'>;

const JPEG_QUALITY = 0.8;

/** Empty if she backs out. A browser ignores `limit`, so the caller counts too. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<PickedPhoto[]> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new PhotoFailure('cameraDenied');
  }
  const picking =
    source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        });
  const { assets } = await picking.catch(({ code }: { code?: string }) => {
    // Before Android 10, the camera asks for storage as well.
    throw new PhotoFailure(code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'cameraDenied' : 'badImage');
  });
  return assets ?? [];
}

async function redraw({ uri, fileSize = 0 }: PickedPhoto): Promise<string> {
  if (fileSize > LIMITS.uploadBytes) throw new PhotoFailure('tooLarge');
  // The picker's own width and height can ignore the EXIF turn, so the decoded picture is measured.
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync().catch(() => {
    throw new PhotoFailure('badImage');
  });
  const longSide = upright.width >= upright.height ? 'width' : 'height';
  const fitted =
    upright[longSide] > LIMITS.photoEdgePx
      ? await context.resize({ [longSide]: LIMITS.photoEdgePx }).renderAsync()
      : upright;
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  new Set([context, upright, fitted]).forEach((native) => native.release());
  return saved.uri;
}

/**
 * Gives the temporary URI of an upright JPEG, no larger than the limit and without metadata.
 * The picker's own copy, which may hold the patient's position, is deleted.
 */
export function compressPhoto(picked: PickedPhoto): Promise<string> {
  return redraw(picked).finally(() => discardTemporary(picked.uri));
}

/** Android may close the app while its camera is open, and hands over the picture at the next start. */
export async function recoverPhotos(): Promise<PickedPhoto[]> {
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && 'assets' in pending ? (pending.assets ?? []) : [];
}
