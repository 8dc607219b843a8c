import { useEffect } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { i18n } from '../../../i18n';
import { describeError } from '../../api/describeError';
import { isRefusal, NetworkError } from '../../api/errors';
import type { ApiClient } from '../../api/types';
import { useSession } from '../../session/SessionContext';
import type { UserServices } from '../../session/UserServices';
import { useStoredValue } from '../../storage/useStoredValue';
import { storeDocument } from '../documentCache';
import type { SiteDocument } from '../documentQueries';
import { setUploadProgress } from './uploadProgress';
import {
  rejectSupersededUploads,
  removeUpload,
  retryUpload,
  setUploadFailure,
  uploadsKey,
  type DocumentUpload,
  type UploadFailure,
} from './uploadQueue';

/** Sends the queued documents one at a time. A failed one is skipped, and the rest go on. */
export function useUploadRunner(showToast: (message: string) => void): void {
  const session = useSession();
  const isOnline = useIsOnline();
  const nextUpload = useStoredValue(session.durableStore, uploadsKey).find(
    upload => !upload.failure,
  );

  useEffect(() => {
    if (!nextUpload) {
      return;
    }
    const controller = new AbortController();
    sendUpload(session, nextUpload, controller.signal)
      .then(() => {
        if (session.durableStore.get(uploadsKey).length === 0) {
          showToast(i18n.t('documents.upload.done'));
        }
      })
      .catch((error: Error) => {
        if (!controller.signal.aborted) {
          setUploadFailure(session, nextUpload, describeFailure(error));
        }
      });
    return () => {
      controller.abort();
      setUploadProgress(null);
    };
  }, [session, nextUpload, showToast]);

  useEffect(() => {
    if (isOnline) {
      session.durableStore
        .get(uploadsKey)
        .filter(upload => upload.failure?.isRetryable)
        .forEach(upload => retryUpload(session, upload));
    }
  }, [session, isOnline]);
}

async function sendUpload(
  services: UserServices,
  upload: DocumentUpload,
  signal: AbortSignal,
): Promise<void> {
  const { mediaId, file } = upload;
  setUploadProgress({ mediaId, fraction: 0 });
  await services.transfers.uploadMedia(
    { mediaId, path: file.path, mimeType: file.mimeType },
    {
      signal,
      onProgress: fraction => setUploadProgress({ mediaId, fraction }),
    },
  );
  storeDocument(services, await attachUpload(services.api, upload));
  rejectSupersededUploads(services, upload);
  await removeUpload(services, upload);
}

function attachUpload(
  api: ApiClient,
  upload: DocumentUpload,
): Promise<SiteDocument> {
  const { siteId, documentId, title, newDocument } = upload;
  const { versionId, mediaId, revisionLabel, note } = upload;
  const version = { versionId, mediaId, revisionLabel, note };
  return newDocument
    ? api.post('/sites/{siteId}/documents', {
        path: { siteId },
        body: { id: documentId, title, ...newDocument, ...version },
      })
    : api.post('/sites/{siteId}/documents/{documentId}/versions', {
        path: { siteId, documentId },
        body: version,
      });
}

function describeFailure(error: Error): UploadFailure {
  return {
    message:
      error instanceof NetworkError
        ? i18n.t('documents.upload.interrupted')
        : describeError(error),
    isRetryable: !isRefusal(error),
  };
}
