import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../../device';
import { sanitizeFileName } from '../../utils/text';
import { fileExtensions } from '../documents/documentFiles';
import { formatVersionName } from '../documents/documentTitles';
import type { ViewedDocument } from './useViewedDocument';

/** Keeps a file name in any script within the file system's limit of 255 bytes. */
const MAX_TITLE_LENGTH = 60;

/** Opens the share sheet on the file at a path. Its name carries the revision, as a copy can go stale. */
export function useSaveCopy({ document, version }: ViewedDocument) {
  const { sharing } = useDevice();
  const { mimeType } = version;
  const title = [...document.title].slice(0, MAX_TITLE_LENGTH).join('');
  const fileName = sanitizeFileName(
    `${title} (${formatVersionName(version)}).${fileExtensions[mimeType]}`,
  );
  return useMutation({
    mutationFn: (path: string) =>
      sharing.shareFile({ path, fileName, mimeType }),
  });
}
