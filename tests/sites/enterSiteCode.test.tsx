import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildMembership,
  buildRevision,
  buildSite,
} from '../../dev/builders/sites';
import { refuseWith } from '../../dev/testing/fakeApi';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

const uninductedSite = buildSite({
  requiredLicenceTypes: ['Working at heights'],
  membership: buildMembership({
    inductionState: 'not_inducted',
    inductionId: null,
  }),
});

let api;
let device;

beforeEach(async () => {
  ({ api, device } = await createLoggedInPhone());
  api.respondTo('get', '/sites/{siteId}/revision', () => buildRevision());
});

function acceptLookup(site) {
  api.respondTo('post', '/sites/lookup', () => {
    api.respondTo('get', '/sites', () => [site]);
    return site;
  });
}

async function enterCode(text = 'K7M4QX') {
  await renderApp(device);
  await pressControl('Enter site code');
  fireEvent.changeText(screen.getByLabelText('Site code'), text);
  await advanceTime(100);
}

it('looks up a pasted code without its case, spaces and hyphens', async () => {
  acceptLookup(uninductedSite);

  await enterCode(' k7m-4qx ');

  const bodies = api
    .listRequests('post', '/sites/lookup')
    .map(({ body }) => body);
  expect(bodies).toEqual([{ code: 'K7M4QX' }]);
});

it('names the licences to have ready', async () => {
  acceptLookup(uninductedSite);

  await enterCode();

  expect(await screen.findByText('Working at heights')).toBeVisible();
});

it('downloads the induction before it is started', async () => {
  acceptLookup(uninductedSite);

  await enterCode();

  expect(api.listRequests('get', '/sites/{siteId}/revision')).not.toEqual([]);
});

it('leads an inducted worker to sign in', async () => {
  acceptLookup(buildSite());

  await enterCode();

  expect(await screen.findByText('Arrival time')).toBeVisible();
});

it.each([
  [404, 'site_code_not_found', 'Code not found'],
  [409, 'site_closed', 'Site closed'],
  [403, 'member_blocked', /removed your access/],
  [429, 'rate_limited', /^Too many tries/],
])('explains %i %s', async (status, code, expectedMessage) => {
  api.respondTo('post', '/sites/lookup', refuseWith(status, code));

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('sends an unknown code once, because the server counts failures', async () => {
  api.respondTo(
    'post',
    '/sites/lookup',
    refuseWith(404, 'site_code_not_found'),
  );

  await enterCode('ZZZZZZ');
  await advanceTime(60_000);

  expect(api.listRequests('post', '/sites/lookup')).toHaveLength(1);
});

it('retries the typed code on reconnection', async () => {
  device.setOnline(false);
  await enterCode();
  await screen.findByRole('button', { name: 'Waiting for signal' });
  acceptLookup(uninductedSite);

  act(() => device.setOnline(true));
  await advanceTime(2000);

  expect(screen.getByRole('button', { name: 'Start induction' })).toBeVisible();
});

it('looks up the code of a link that arrives while the app is open', async () => {
  let openLink;
  device.links.subscribe = listener => {
    openLink = listener;
    return () => undefined;
  };
  acceptLookup(uninductedSite);
  await renderApp(device);

  act(() => openLink('tallygate://site/K7M4QX'));

  expect(
    await screen.findByRole('button', { name: 'Start induction' }),
  ).toBeVisible();
});
