import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildTokens, buildUser } from '../../dev/builders/accounts';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { installFakeApi } from '../../dev/testing/fakeApi';
import { ApiError } from '../../src/services/api/errors';
import { renderApp } from '../support/renderApp';

let api;

beforeEach(() => {
  api = installFakeApi();
  api.respondTo('get', '/capabilities', () => ({ isSmsAvailable: true }));
  api.respondTo('post', '/auth/code', () => undefined);
});

async function requestCode(mobile = '0491 570 156') {
  await renderApp(createFakeDevice());
  await userEvent.paste(await screen.findByLabelText('Mobile number'), mobile);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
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
  const device = createFakeDevice();
  device.setOnline(false);

  await renderApp(device);

  expect(await screen.findByText('Connect to sign in')).toBeVisible();
});

it('offers only e-mail when the server has no SMS sender', async () => {
  api.respondTo('get', '/capabilities', () => ({ isSmsAvailable: false }));

  await renderApp(createFakeDevice());

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Mobile' })).toBeNull();
});

it('shows the refusal of an incorrect code', async () => {
  api.respondTo('post', '/auth/verify', () => {
    throw new ApiError(422, { code: 'code_incorrect', message: '' });
  });
  await requestCode();

  await userEvent.paste(await screen.findByLabelText('6-digit code'), '000000');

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

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

  expect(
    await screen.findByRole('heading', { name: 'About you' }),
  ).toBeVisible();
});
