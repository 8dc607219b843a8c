import {
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  moveFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
  type Camera,
  type PhotoResult,
} from '../camera';
import { getErrorCode } from './errorCode';
import { prepareTargetPath, removeIfPresent } from './paths';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: PHOTO_MAX_EDGE_PX,
  compressImageMaxHeight: PHOTO_MAX_EDGE_PX,
  compressImageQuality: PHOTO_JPEG_QUALITY,
  forceJpg: true,
} as const;

export function createCamera(): Camera {
  // If Android killed the app while the camera was open, savePhoto never removed the original.
  removeOriginalPhotos();
  return {
    takePhoto: targetPath =>
      savePhoto(ImagePicker.openCamera(PICKER_OPTIONS), targetPath),
    choosePhoto: targetPath =>
      savePhoto(ImagePicker.openPicker(PICKER_OPTIONS), targetPath),
  };
}

async function savePhoto(
  pendingImage: Promise<Image>,
  targetPath: string,
): Promise<PhotoResult> {
  try {
    const image = await pendingImage;
    await moveFile(image.path, await prepareTargetPath(targetPath));
    return 'saved';
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'E_PICKER_CANCELLED':
        return 'cancelled';
      case 'E_NO_CAMERA_PERMISSION':
      case 'E_NO_LIBRARY_PERMISSION':
        return 'permission_denied';
      default:
        throw error;
    }
  } finally {
    await removeOriginalPhotos();
  }
}

/** On Android the picker leaves the full-size photo in one of these directories, all the app's own. */
async function removeOriginalPhotos(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const directories = [
    `${ExternalDirectoryPath}/Pictures`,
    `${ExternalCachesDirectoryPath}/temp`,
    `${TemporaryDirectoryPath}/react-native-image-crop-picker`,
  ];
  await Promise.allSettled(directories.map(removeIfPresent));
}
