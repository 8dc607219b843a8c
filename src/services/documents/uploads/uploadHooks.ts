import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../session/SessionContext';
import { useStoredValue } from '../../storage/useStoredValue';
import {
  enqueueUploads,
  uploadsKey,
  type DocumentUpload,
  type UploadRequest,
} from './uploadQueue';

/** The site's waiting, running and failed uploads, in queue order. */
export function useSiteUploads(siteId: string): DocumentUpload[] {
  return useStoredValue(useSession().durableStore, uploadsKey).filter(
    upload => upload.siteId === siteId,
  );
}

/** A mutation, because copying a file out of a cloud drive takes time and can fail. */
export function usePickFiles({ allowsMultiple }: { allowsMultiple: boolean }) {
  const { device, directories } = useSession();
  return useMutation({
    mutationFn: () =>
      device.filePicker.pickFiles({
        targetDirectory: directories.temporary,
        allowsMultiple,
      }),
  });
}

export function useEnqueueUploads() {
  const session = useSession();
  return useMutation({
    mutationFn: (requests: UploadRequest[]) =>
      enqueueUploads(session, requests),
  });
}
