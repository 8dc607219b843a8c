import type { PickedFile } from '../../../device';
import { createMediaId, createRecordId } from '../../../utils/ids';
import { i18n } from '../../../i18n';
import { limits } from '../../api/limits.generated';
import type { UserServices } from '../../session/UserServices';
import type { StorageKey } from '../../storage/JsonStore';
import type { DocumentKind } from '../documentKinds';

export interface UploadRequest {
  siteId: string;
  documentId: string;
  title: string;
  /** Null when the file is a new version of the existing `documentId`. */
  newDocument: DocumentKind | null;
  file: PickedFile;
  revisionLabel: string | null;
  note: string | null;
}

export interface UploadFailure {
  message: string;
  /** False when the file itself was refused, so that sending it again would change nothing. */
  isRetryable: boolean;
}

/** Its ids are fixed when it is queued, so that a retry never creates a duplicate. */
export interface DocumentUpload extends UploadRequest {
  versionId: string;
  mediaId: string;
  failure: UploadFailure | null;
}

/** Apart from the outbox, where a set of large drawings would delay an induction's photos. */
export const uploadsKey: StorageKey<DocumentUpload[]> = {
  name: 'documents.uploads',
  defaultValue: [],
};

/** Moves each file into durable storage, so that its upload continues after a restart. */
export async function enqueueUploads(
  { device, directories, durableStore }: UserServices,
  requests: UploadRequest[],
): Promise<void> {
  for (const request of requests) {
    const mediaId = createMediaId();
    const path = `${directories.durable}/documents/${mediaId}`;
    await device.files.move(request.file.path, path);
    const upload: DocumentUpload = {
      ...request,
      file: { ...request.file, path },
      versionId: createRecordId(),
      mediaId,
      failure: checkFileSize(request.file),
    };
    durableStore.update(uploadsKey, uploads => [...uploads, upload]);
  }
}

export function setUploadFailure(
  { durableStore }: UserServices,
  { mediaId }: DocumentUpload,
  failure: UploadFailure,
): void {
  durableStore.update(uploadsKey, uploads =>
    uploads.map(upload =>
      upload.mediaId === mediaId ? { ...upload, failure } : upload,
    ),
  );
}

/** The upload goes to the end of the queue, so that it does not interrupt the one in progress. */
export function retryUpload(
  { durableStore }: UserServices,
  upload: DocumentUpload,
): void {
  durableStore.update(uploadsKey, uploads => [
    ...uploads.filter(({ mediaId }) => mediaId !== upload.mediaId),
    { ...upload, failure: null },
  ]);
}

/** Retrying a failed version after `sentUpload` would make the older file current again. */
export function rejectSupersededUploads(
  services: UserServices,
  sentUpload: DocumentUpload,
): void {
  const failure = {
    message: i18n.t('documents.upload.superseded'),
    isRetryable: false,
  };
  services.durableStore
    .get(uploadsKey)
    .filter(({ documentId }) => documentId === sentUpload.documentId)
    // Version ids are time-ordered.
    .filter(({ versionId }) => versionId < sentUpload.versionId)
    .forEach(upload => setUploadFailure(services, upload, failure));
}

/** Removing the upload that is in progress aborts it. */
export async function removeUpload(
  { device, durableStore }: UserServices,
  upload: DocumentUpload,
): Promise<void> {
  durableStore.update(uploadsKey, uploads =>
    uploads.filter(({ mediaId }) => mediaId !== upload.mediaId),
  );
  await device.files.remove(upload.file.path);
}

/** The server checks this too, but only after the file has been sent. */
function checkFileSize({ sizeBytes }: PickedFile): UploadFailure | null {
  if (sizeBytes > 0 && sizeBytes <= limits.fileBytes) {
    return null;
  }
  const code = sizeBytes === 0 ? 'file_empty' : 'file_too_large';
  return { message: i18n.t(`errors.api.${code}`), isRetryable: false };
}
