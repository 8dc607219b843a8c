import { screen } from '@testing-library/react-native';
import { buildUser } from '../../dev/builders/accounts';
import { fillField, pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

async function renderProfileSetup() {
  const user = buildUser({ email: 'mia@example.com' });
  const { api, device } = await createLoggedInPhone({
    user: { ...user, hasProfile: false },
  });
  api.respondTo('put', '/me', () => user);
  await renderApp(device);
}

it('lets a new user skip verifying their second contact', async () => {
  await renderProfileSetup();
  await pressControl('Save');

  await pressControl('Skip for now');

  expect(await screen.findByText('Hi, Mia')).toBeVisible();
});

it('asks before going back discards what was typed', async () => {
  await renderProfileSetup();
  await fillField('Trade', 'Data cabler');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
