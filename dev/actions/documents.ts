import type { Schemas } from '../../src/services/api/types';
import { createMediaId, createRecordId } from '../../src/utils/ids';
import type { ApiUser } from './accounts';

interface VersionInput {
  content: Uint8Array;
  revisionLabel?: string;
  note?: string;
}

interface DocumentInput extends VersionInput {
  title: string;
  category: Schemas['DocumentCategory'];
  required?: boolean;
}

export async function createDocument(
  manager: ApiUser,
  siteId: string,
  { title, category, required = false, ...version }: DocumentInput,
): Promise<Schemas['Document']> {
  const firstVersion = await uploadVersion(manager, version);
  return manager.api.post('/sites/{siteId}/documents', {
    path: { siteId },
    body: { id: createRecordId(), title, category, required, ...firstVersion },
  });
}

export async function addDocumentVersion(
  manager: ApiUser,
  { id: documentId, siteId }: Schemas['Document'],
  version: VersionInput,
): Promise<Schemas['Document']> {
  return manager.api.post('/sites/{siteId}/documents/{documentId}/versions', {
    path: { siteId, documentId },
    body: await uploadVersion(manager, version),
  });
}

/** Records that `user` has opened the current version of the document. */
export async function recordDocumentView(
  user: ApiUser,
  { siteId, versionId }: Schemas['Document'],
  now: number,
): Promise<void> {
  const openedAt = new Date(now).toISOString();
  await user.api.post('/sites/{siteId}/document-views', {
    path: { siteId },
    body: { versionId, openedAt, sentAt: openedAt },
  });
}

async function uploadVersion(
  manager: ApiUser,
  { content, revisionLabel, note }: VersionInput,
): Promise<Schemas['NewDocumentVersion']> {
  const mediaId = createMediaId();
  await manager.uploadMedia(mediaId, content);
  return { versionId: createRecordId(), mediaId, revisionLabel, note };
}
