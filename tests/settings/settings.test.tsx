import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/builders/accounts';
import { buildManagedSite } from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import { fillField, pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

async function renderSettings(options?) {
  const phone = await createLoggedInPhone(options);
  await renderApp(phone.device);
  await pressControl('Settings');
  return phone;
}

it('keeps the chosen appearance across a restart', async () => {
  const { device } = await renderSettings();
  await pressControl('Dark', 'tab');
  screen.unmount();

  await renderApp(device);
  await pressControl('Settings');

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

it('marks a managed site that has no report address', async () => {
  const site = buildManagedSite({
    settings: { code: 'K7M4QX', reportEmail: null, editVersion: 2 },
  });

  await renderSettings({ sites: [site] });

  expect(screen.getByText('Needs an address')).toBeVisible();
});

it('shows a refused profile field inline and keeps the typed text', async () => {
  const { api } = await renderSettings();
  api.respondTo('put', '/me', () => {
    throw new ApiError(422, {
      code: 'required',
      message: '',
      field: 'company',
    });
  });
  await pressControl('Edit profile');
  await fillField('Trade', 'Data cabler');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
  expect(screen.getByLabelText('Trade')).toHaveDisplayValue('Data cabler');
});

it('asks before discarding profile edits', async () => {
  await renderSettings();
  await pressControl('Edit profile');
  await fillField('Trade', 'Data cabler');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables account deletion until it is acknowledged', async () => {
  const { api } = await renderSettings();
  api.respondTo('get', '/me/owned-sites', () => []);

  await pressControl('Delete account');

  expect(
    await screen.findByRole('button', { name: 'Send code to delete' }),
  ).toBeDisabled();
});

describe('changing a contact', () => {
  async function requestEmailCode() {
    const { api } = await renderSettings();
    api.respondTo('post', '/auth/code', () => undefined);
    await pressControl(/^E-mail address/);
    await fillField('E-mail address', 'mia@example.com');
    await pressControl('Send code');
    return api;
  }

  it('keeps the typed address on going back from the code', async () => {
    await requestEmailCode();

    await pressControl('Back');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'mia@example.com',
    );
  });

  it('returns to Settings with the verified address', async () => {
    const api = await requestEmailCode();
    api.respondTo('post', '/me/contacts', () =>
      buildUser({ email: 'mia@example.com', isEmailVerified: true }),
    );

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(
      await screen.findByRole('button', {
        name: /mia@example.com$/,
      }),
    ).toBeVisible();
  });

  it('does not ask to verify a mobile number when the server has no SMS sender', async () => {
    const { api, device } = await createLoggedInPhone({
      user: buildUser({ isMobileVerified: false }),
    });
    api.respondTo('get', '/capabilities', () => ({ isSmsAvailable: false }));
    await renderApp(device);

    await pressControl('Settings');

    expect(
      screen.getByRole('button', { name: /^Mobile number/ }),
    ).not.toHaveTextContent(/Not verified/);
  });
});
