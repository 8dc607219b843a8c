import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { createRecordId } from '../../utils/ids';
import type { FilePicker, PickedFile } from '../files';
import { getErrorCode } from './errorCode';
import {
  getParentDirectory,
  parseFileUri,
  prepareTargetPath,
  removeIfPresent,
} from './paths';

export const filePicker: FilePicker = {
  async pickFiles({ targetDirectory, allowsMultiple }) {
    try {
      const documents = await pick({
        type: [types.pdf, types.images],
        allowMultiSelection: allowsMultiple,
      });
      return await Promise.all(
        documents.map(document => importDocument(document, targetDirectory)),
      );
    } catch (error) {
      if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};

async function importDocument(
  { uri, name, type }: DocumentPickerResponse,
  targetDirectory: string,
): Promise<PickedFile> {
  // Another app supplies `name`, so it never becomes part of a path.
  const fileName = createRecordId();
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    throw new Error(`copying ${uri} failed: ${localCopy.copyError}`);
  }

  const path = `${targetDirectory}/${fileName}`;
  const absolutePath = await prepareTargetPath(path);
  const localCopyPath = parseFileUri(localCopy.localUri);
  await moveFile(localCopyPath, absolutePath);
  // Each call of keepLocalCopy creates a directory of its own.
  await removeIfPresent(getParentDirectory(localCopyPath));

  return {
    name: name ?? fileName,
    path,
    // A cloud provider may report no size, so measure the copy.
    sizeBytes: (await stat(absolutePath)).size,
    mimeType: type ?? 'application/octet-stream',
  };
}
