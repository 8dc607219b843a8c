import { screen } from '@testing-library/react-native';
import { buildManagedSite } from '../../dev/builders/sites';
import { enqueueUploads } from '../../src/services/documents/uploads/uploadQueue';
import { pressControl } from '../support/interactions';
import { renderApp, startSession } from '../support/renderApp';

async function renderSettingsWithQueuedUpload() {
  const site = buildManagedSite();
  const { api, device, session, stopSession } = await startSession({
    sites: [site],
  });
  api.respondTo('get', '/me/owned-sites', () => []);
  device.fileContentsByPath.set('plan.pdf', 'pdf');
  await enqueueUploads(session, [
    {
      siteId: site.id,
      documentId: 'document-1',
      title: 'Site plan',
      newDocument: null,
      file: {
        name: 'plan.pdf',
        path: 'plan.pdf',
        sizeBytes: 2048,
        mimeType: 'application/pdf',
      },
      revisionLabel: null,
      note: null,
    },
  ]);
  stopSession();
  await renderApp(device);
  await pressControl('Settings');
}

it('does not claim that everything was sent while a document upload is queued', async () => {
  await renderSettingsWithQueuedUpload();

  expect(screen.getByText('1 document hasn’t been uploaded.')).toBeVisible();
  expect(screen.queryByText('Everything has been sent')).toBeNull();
});

it('warns of a queued document upload before log-out', async () => {
  await renderSettingsWithQueuedUpload();

  await pressControl('Sign out');

  expect(screen.getByText(/^1 item hasn’t been sent/)).toBeOnTheScreen();
});

it('warns of a queued document upload before account deletion', async () => {
  await renderSettingsWithQueuedUpload();

  await pressControl('Delete account');

  expect(
    await screen.findByText('1 unsent item on this phone will be lost.'),
  ).toBeVisible();
});
