import type { DocumentFile } from '../../src/services/documents/documentFiles';
import type { FakeDevice } from '../device/fake/createFakeDevice';

/**
 * Answers the download of each of `files` with a body of its `sizeBytes`, which the app checks.
 * Returns a list that collects the requested media ids.
 */
export function installFakeDownloads(
  device: FakeDevice,
  files: DocumentFile[],
): string[] {
  const requestedMediaIds: string[] = [];
  device.transfers.download = async ({ url, path }) => {
    const file = files.find(({ mediaId }) => url.endsWith(`/media/${mediaId}`));
    if (!file) {
      throw new Error(`no fake download for ${url}`);
    }
    requestedMediaIds.push(file.mediaId);
    device.fileContentsByPath.set(path, 'x'.repeat(file.sizeBytes));
    return { status: 200, body: '' };
  };
  return requestedMediaIds;
}
