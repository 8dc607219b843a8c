import { buildDocument } from '../../dev/builders/documents';
import { installFakeDownloads } from '../../dev/testing/fakeDownloads';
import { NetworkError } from '../../src/services/api/errors';
import {
  savedFilesKey,
  saveDocumentFile,
} from '../../src/services/documents/documentFiles';
import { startSession } from '../support/renderApp';

const plan = { ...buildDocument(), documentId: 'document-1' };

it('downloads a saved file only once', async () => {
  const { session, device } = await startSession();
  const requestedMediaIds = installFakeDownloads(device, [plan]);
  await saveDocumentFile(session, plan);

  await saveDocumentFile(session, plan);

  expect(requestedMediaIds).toEqual([plan.mediaId]);
});

it('keeps nothing of a download that is shorter than the file', async () => {
  const { session, device } = await startSession();
  installFakeDownloads(device, [{ ...plan, sizeBytes: 100 }]);

  const result = saveDocumentFile(session, plan);

  await expect(result).rejects.toBeInstanceOf(NetworkError);
  expect(session.cacheStore.get(savedFilesKey)).toEqual({});
  expect(device.fileContentsByPath.size).toBe(0);
});

it('downloads a saved file again when it has gone from the disk', async () => {
  const { session, device } = await startSession();
  installFakeDownloads(device, [plan]);
  await device.files.remove(await saveDocumentFile(session, plan));

  const path = await saveDocumentFile(session, plan);

  expect(device.fileContentsByPath.get(path)).toHaveLength(plan.sizeBytes);
});

it('saves under a relative path, which survives a change of the base directory', async () => {
  const { session, device, user } = await startSession();
  installFakeDownloads(device, [plan]);

  const path = await saveDocumentFile(session, plan);

  expect(path).toBe(`users/${user.id}/cache/documents/${plan.mediaId}.pdf`);
});
