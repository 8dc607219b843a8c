import { fireEvent, screen } from '@testing-library/react-native';
import { buildTokens, buildUser } from '../../dev/builders/accounts';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { installFakeApi, refuseWith } from '../../dev/testing/fakeApi';
import { fillField, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let api;
let device;

beforeEach(() => {
  device = createFakeDevice();
  api = installFakeApi();
  api.respondTo('get', '/capabilities', () => ({ isSmsAvailable: true }));
  api.respondTo('post', '/auth/code', () => undefined);
});

async function requestCode(mobile = '0491 570 156') {
  await renderApp(device);
  await fillField('Mobile number', mobile);
  await pressControl('Send code');
}

it('sends a typed mobile number as E.164', async () => {
  await requestCode('(04) 9157-0156');

  await screen.findByText('Enter your code');
  expect(api.listRequests('post', '/auth/code')[0].body).toEqual({
    contact: '+61491570156',
  });
});

it('keeps an invalid number and shows its error', async () => {
  await requestCode('0491');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Check the mobile number and its country.',
  );
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('0491');
});

it('shows "Connect to sign in" when offline', async () => {
  device.setOnline(false);

  await renderApp(device);

  expect(await screen.findByText('Connect to sign in')).toBeVisible();
});

it('offers only e-mail when the server has no SMS sender', async () => {
  api.respondTo('get', '/capabilities', () => ({ isSmsAvailable: false }));

  await renderApp(device);

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Mobile' })).toBeNull();
});

it('shows the refusal of an incorrect code', async () => {
  api.respondTo('post', '/auth/verify', refuseWith(422, 'code_incorrect'));
  await requestCode();

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /That code isn’t right/,
  );
});

it('opens Profile setup after the first log-in', async () => {
  const user = buildUser({ hasProfile: false, fullName: '' });
  api.respondTo('post', '/auth/verify', () => ({
    user,
    tokens: buildTokens(),
  }));
  api.respondTo('get', '/me', () => user);
  await requestCode();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123 456');

  expect(
    await screen.findByRole('heading', { name: 'About you' }),
  ).toBeVisible();
});

describe('a second request that is rate limited', () => {
  beforeEach(async () => {
    device.setTime('2027-01-14T03:00:00Z');
    await requestCode();
    await pressControl('Back');
    api.respondTo('post', '/auth/code', refuseWith(429, 'rate_limited'));
  });

  it('lets the user enter the first code', async () => {
    await pressControl('Send code');

    expect(await screen.findByText('Enter your code')).toBeVisible();
  });

  it('is refused for another number', async () => {
    await fillField('Mobile number', '0491 570 157');

    await pressControl('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many tries/);
  });

  it('is refused once the first code has expired', async () => {
    device.setTime('2027-01-14T03:10:00Z');

    await pressControl('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many tries/);
  });
});
