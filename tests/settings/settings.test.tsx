import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../dev/builders/accounts';
import { buildManagedSite } from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

async function renderSettings(options?) {
  const phone = await createLoggedInPhone(options);
  await renderApp(phone.device);
  await pressControl('Settings');
  return phone;
}

it('keeps the chosen appearance across a restart', async () => {
  const { device } = await renderSettings();
  await userEvent.press(screen.getByRole('tab', { name: 'Dark' }));
  await advanceTime(10);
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
  await userEvent.paste(screen.getByLabelText('Trade'), 'Data cabler');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in.');
  expect(screen.getByLabelText('Trade')).toHaveDisplayValue('Data cabler');
});

it('asks before discarding profile edits', async () => {
  await renderSettings();
  await pressControl('Edit profile');
  await userEvent.paste(screen.getByLabelText('Trade'), 'Data cabler');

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

it('lets a new user skip verifying their second contact', async () => {
  const user = buildUser({ email: 'mia@example.com' });
  const { api, device } = await createLoggedInPhone({
    user: { ...user, hasProfile: false },
  });
  await renderApp(device);
  api.respondTo('put', '/me', () => user);
  await pressControl('Save');

  await pressControl('Skip for now');

  expect(await screen.findByText('Hi, Mia')).toBeVisible();
});
