import { act, screen } from '@testing-library/react-native';
import { buildDocument } from '../../dev/builders/documents';
import { buildRevisionDocument } from '../../dev/builders/inductions';
import { buildRevision } from '../../dev/builders/sites';
import { pressControl } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import {
  completePageLoad,
  createViewerDevice,
  installFakeViewerPage,
} from '../viewer/renderViewer';
import { resumeInduction, startInductionSession } from './support';

const [firstVersion, secondVersion] = [1, 2].map(version =>
  buildDocument({ title: 'Site safety plan', category: 'safety', version }),
);

/** Makes the API list `documents`, and require them in the site's revision. */
function serveDocuments(api, documents) {
  const safetyDocuments = documents.map(({ versionId, version, mediaId }) =>
    buildRevisionDocument({ versionId, versionNumber: version, mediaId }),
  );
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  api.respondTo('get', '/sites/{siteId}/revision', () =>
    buildRevision({ safetyDocuments }),
  );
}

/** Opens the documents step with `firstVersion` on the phone, and lets every query go stale. */
async function renderDocumentsStep() {
  const device = createViewerDevice();
  installFakeViewerPage(device);
  const phone = await startInductionSession({ device });
  serveDocuments(phone.api, [firstVersion]);
  phone.api.respondTo(
    'get',
    '/sites/{siteId}/documents/{documentId}/versions',
    () => [firstVersion],
  );
  await resumeInduction(phone, 'documents');
  await advanceTime(10_000);
  return phone;
}

async function viewRequiredDocument() {
  await pressControl(/^Site safety plan/);
  await completePageLoad();
  await pressControl('Back');
}

it('drops a deleted document on return from the viewer', async () => {
  const { api } = await renderDocumentsStep();
  serveDocuments(api, []);

  await viewRequiredDocument();

  expect(screen.getByText('No safety documents yet')).toBeOnTheScreen();
});

it('opens a deleted document while the newer revision cannot be loaded', async () => {
  const { api } = await renderDocumentsStep();
  serveDocuments(api, []);
  api.respondTo('get', '/sites/{siteId}/revision', () =>
    Promise.reject(new Error('no connection')),
  );

  await viewRequiredDocument();

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

it('requires a new version once it has been downloaded', async () => {
  const { api } = await renderDocumentsStep();
  serveDocuments(api, [secondVersion]);

  await viewRequiredDocument();

  expect(
    screen.getByText('Open 1 more document to continue'),
  ).toBeOnTheScreen();
});

it('accepts the saved version while the new one cannot be downloaded', async () => {
  const { api, device } = await renderDocumentsStep();
  serveDocuments(api, [secondVersion]);
  device.transfers.download.mockRejectedValue(new Error('no connection'));
  // Reconnecting loads the newer revision.
  act(() => device.setOnline(false));
  act(() => device.setOnline(true));
  await advanceTime(10);

  await viewRequiredDocument();

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});
