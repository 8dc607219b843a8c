import { screen } from '@testing-library/react-native';
import {
  buildRequirements,
  buildRevisionDocument,
  buildRevisionNotice,
  buildSavedCard,
} from '../../dev/builders/inductions';
import { buildDocument } from '../../dev/builders/documents';
import { buildSite } from '../../dev/builders/sites';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

async function renderSiteDetail(
  requirements,
  { documents = [], savedCards = [] } = {},
) {
  const { api, device } = await createLoggedInPhone({ sites: [buildSite()] });
  api.respondTo('get', '/sites/{siteId}/outstanding-requirements', () =>
    buildRequirements(requirements),
  );
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  api.respondTo('get', '/me/cards', () => savedCards);
  await renderApp(device);
  await pressControl(/Lot 4 Build/);
  await advanceTime(10);
  return api;
}

async function acknowledgeChangedNotices() {
  await pressControl('Read');
  await pressControl('I have read these');
}

it('acknowledges changed notices with the revision that was shown', async () => {
  const api = await renderSiteDetail({
    revisionNumber: 5,
    notices: [buildRevisionNotice('Crane lift')],
  });

  await acknowledgeChangedNotices();

  const [request] = api.listRequests(
    'post',
    '/sites/{siteId}/acknowledgements',
  );
  expect(request.body).toMatchObject({
    revisionNumber: 5,
    documentVersionId: null,
  });
});

it('hides a prompt while its acknowledgement is still in the outbox', async () => {
  await renderSiteDetail({ notices: [buildRevisionNotice('Crane lift')] });

  await acknowledgeChangedNotices();

  expect(await screen.findByText('My induction')).toBeOnTheScreen();
  expect(screen.queryByText('1 notice is new or changed')).toBeNull();
});

it('acknowledges a required version that was opened elsewhere', async () => {
  const api = await renderSiteDetail(
    { documents: [buildRevisionDocument()] },
    { documents: [buildDocument({ category: 'safety', isOpened: true })] },
  );

  const requests = api.listRequests('post', '/sites/{siteId}/acknowledgements');
  expect(requests.map(request => request.body.documentVersionId)).toEqual([
    'document-1-v1',
  ]);
});

it('sends a newly required licence from the saved card with no typing', async () => {
  const savedCards = [
    buildSavedCard({ licenceType: 'Forklift', number: 'LF 4471' }),
  ];
  const api = await renderSiteDetail(
    { licenceTypes: ['Forklift'] },
    { savedCards },
  );
  await pressControl('Add');
  await screen.findByDisplayValue('LF 4471');

  await pressControl('Send to site');

  const [request] = api.listRequests('post', '/sites/{siteId}/cards');
  expect(request.body.card).toMatchObject({
    licenceType: 'Forklift',
    number: 'LF 4471',
    sourceMediaId: 'saved-photo-1',
  });
});

it('shows no prompt when every required version has been opened', async () => {
  await renderSiteDetail(
    {
      documents: [
        buildRevisionDocument({ id: 'plan', versionId: 'plan-v1' }),
        buildRevisionDocument({ id: 'map', versionId: 'map-v1' }),
      ],
    },
    {
      documents: ['plan', 'map'].map(id =>
        buildDocument({ id, isOpened: true }),
      ),
    },
  );

  expect(screen.queryByText(/is now required|updates since/)).toBeNull();
});

it('lists several updates behind one banner', async () => {
  await renderSiteDetail({
    documents: [buildRevisionDocument({ versionNumber: 2 })],
    licenceTypes: ['Forklift'],
  });

  await pressControl('View');

  expect(
    await screen.findByText('Site safety plan has a new version'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Forklift is now required')).toBeOnTheScreen();
});
