import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sanitizeFileName } from '../../utils/text';
import type { Sharing } from '../files';
import { removeIfPresent, toAbsolutePath, toFileUri } from './paths';

/** On Android, react-native-share can grant another app access only to the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

const MAX_FILE_NAME_BYTES = 255;

export const sharing: Sharing = {
  async shareFile({ path, fileName, mimeType }) {
    // The receiving app may read the copy after the sheet has closed, so the next share removes it.
    await removeIfPresent(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const copyPath = `${SHARE_DIRECTORY}/${truncateFileName(sanitizeFileName(fileName))}`;
    await copyFile(toAbsolutePath(path), copyPath);
    await Share.open({
      url: toFileUri(copyPath),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  removeSharedCopy: () => removeIfPresent(SHARE_DIRECTORY),
};

/** Shortens `fileName` to the file system's limit, and keeps its extension. */
function truncateFileName(fileName: string): string {
  const extension = /\.\w{1,4}$/.exec(fileName)?.[0] ?? '';
  const stem = [...fileName.slice(0, fileName.length - extension.length)];
  while (countUtf8Bytes(stem.join('') + extension) > MAX_FILE_NAME_BYTES) {
    stem.pop();
  }
  return stem.join('') + extension;
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}
