import type {
  Camera,
  FilePicker,
  PhotoResult,
  Sharing,
} from '../../../src/device';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
} from '../../../src/device/camera';
import { browserFiles, writeBlob } from './browserFiles';
import { isSwitchOn } from './previewSettings';

/** The browser's file dialog stands in for the camera and for the photo library. */
export const browserCamera: Camera = {
  takePhoto: async targetPath =>
    isSwitchOn('cameraDenied') ? 'permission_denied' : choosePhoto(targetPath),
  choosePhoto,
};

export const browserFilePicker: FilePicker = {
  async pickFiles({ targetDirectory, allowsMultiple }) {
    const files = await openFileDialog({ multiple: allowsMultiple });
    return Promise.all(
      files.map(async file => {
        const path = `${targetDirectory}/${crypto.randomUUID()}`;
        await writeBlob(path, file);
        return {
          path,
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        };
      }),
    );
  },
};

/** A shared file becomes a download, which needs no copy. */
export const browserSharing: Sharing = {
  async shareFile({ path, fileName }) {
    const href = await browserFiles.getUri(path);
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
  shareText: async message => localStorage.setItem('sharedText', message),
  removeSharedCopy: async () => undefined,
};

async function choosePhoto(targetPath: string): Promise<PhotoResult> {
  const [file] = await openFileDialog({ accept: 'image/*' });
  if (!file) {
    return 'cancelled';
  }
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_MAX_EDGE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  await writeBlob(
    targetPath,
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY,
    }),
  );
  return 'saved';
}

function openFileDialog(attributes: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}
