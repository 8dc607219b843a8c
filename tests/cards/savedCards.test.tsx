import { screen, userEvent } from '@testing-library/react-native';
import { buildSavedCard } from '../../dev/builders/inductions';
import { buildSite } from '../../dev/builders/sites';
import { pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

async function renderSavedCards(savedCards) {
  const sites = [
    buildSite(),
    buildSite({ id: 'site-2', name: 'Harbour View' }),
  ];
  const { api, device } = await createLoggedInPhone({ sites });
  api.respondTo('get', '/me/cards', () => savedCards);
  await renderApp(device);
  await pressControl('Settings');
  await pressControl(/^My cards/);
  return api;
}

it('marks a card that is near its expiry date', async () => {
  await renderSavedCards([buildSavedCard({ expiryDate: '2027-01-26' })]);

  expect(await screen.findByText('Expires in 12 days')).toBeOnTheScreen();
});

it('keeps the edits when saving fails with no connection', async () => {
  await renderSavedCards([buildSavedCard()]);
  await pressControl(/^Safety card/);
  await userEvent.paste(
    await screen.findByLabelText('Card number'),
    '7700 1234',
  );

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /^This needs signal/,
  );
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('7700 1234');
});

it('rejects a new licence whose name is already saved', async () => {
  await renderSavedCards([buildSavedCard({ licenceType: 'Forklift' })]);
  await pressControl('Add a licence');

  await userEvent.paste(
    await screen.findByLabelText('Licence name'),
    ' forklift ',
  );

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That licence is already in My cards.',
  );
});

it('sends a renewed card only to the sites that hold the old one', async () => {
  const api = await renderSavedCards([
    buildSavedCard({ outdatedSiteIds: ['site-2'] }),
  ]);
  api.respondTo('post', '/sites/{siteId}/cards', () => undefined);
  await pressControl('Send new card');

  await pressControl('Send to 1 site');

  const requests = api.listRequests('post', '/sites/{siteId}/cards');
  expect(requests.map(request => request.pathname)).toEqual([
    '/sites/site-2/cards',
  ]);
});
