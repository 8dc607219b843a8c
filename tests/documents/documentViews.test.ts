import { recordDocumentOpened } from '../../src/services/documents/documentViews';
import { advanceTime, startSession } from '../support/renderApp';

const VIEWS_PATH = '/sites/{siteId}/document-views';
const view = { siteId: 'site-1', versionId: 'version-1' };

it('reports an offline view later, with the time at which it happened', async () => {
  const { api, device, session } = await startSession();
  recordDocumentOpened(session, view);
  await advanceTime(10);

  device.setTime('2027-01-15T00:00:00Z');
  api.respondTo('post', VIEWS_PATH, () => undefined);
  await advanceTime(5000);

  expect(api.listRequests('post', VIEWS_PATH).at(-1).body).toEqual({
    versionId: 'version-1',
    openedAt: '2027-01-14T03:41:00.000Z',
    sentAt: '2027-01-15T00:00:00.000Z',
  });
});

it('reports each version once', async () => {
  const { api, session } = await startSession();
  api.respondTo('post', VIEWS_PATH, () => undefined);

  recordDocumentOpened(session, view);
  recordDocumentOpened(session, view);
  await advanceTime(10);

  expect(api.listRequests('post', VIEWS_PATH)).toHaveLength(1);
});
