import { useMutation } from '@tanstack/react-query';
import { createRecordId } from '../../utils/ids';
import { sanitizeFileName } from '../../utils/text';
import type { PathWith, RequestOptions } from '../api/types';
import type { UrlParameters } from '../api/urls';
import { useSession } from '../session/SessionContext';

interface SharedDownload<Path extends PathWith<'get'>> {
  parameters: RequestOptions<'get', Path> & UrlParameters;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  /** Defaults to `application/pdf`. */
  mimeType?: string;
  startTimeoutMs?: number;
}

/** A mutation that downloads the file at `apiPath` and opens the share sheet with it. */
export function useShareDownload<Path extends PathWith<'get'>>(apiPath: Path) {
  const { device, directories, transfers } = useSession();
  return useMutation({
    async mutationFn({
      parameters,
      fileName,
      mimeType = 'application/pdf',
      startTimeoutMs,
    }: SharedDownload<Path>) {
      // This directory is emptied at each launch and log-out.
      const path = `${directories.temporary}/${createRecordId()}`;
      await transfers.downloadFile(apiPath, parameters, path, {
        startTimeoutMs,
      });
      await device.sharing.shareFile({
        path,
        fileName: sanitizeFileName(fileName),
        mimeType,
      });
    },
  });
}
