import { screen, userEvent } from '@testing-library/react-native';
import { buildMember } from '../../dev/builders/people';
import { buildManagedSite } from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

const ROLE_PATH = '/sites/{siteId}/members/{userId}/role';

async function pressTexts(...texts) {
  for (const text of texts) {
    await userEvent.press(await screen.findByText(text));
  }
}

async function openMember(overrides = {}) {
  const phone = await createLoggedInPhone({ sites: [buildManagedSite()] });
  phone.api.respondTo('get', '/sites/{siteId}/members', () => [
    buildMember(overrides),
  ]);
  await renderApp(phone.device);
  await pressTexts('Lot 4 Build', 'People', 'Ben Ito');
  return phone;
}

it('calls the member’s mobile number', async () => {
  const { device } = await openMember();
  const openDialer = jest.spyOn(device.links, 'openDialer');

  await userEvent.press(await screen.findByLabelText('Call Ben Ito'));

  expect(openDialer).toHaveBeenCalledWith('+61491570157');
});

it('promotes a worker after confirmation', async () => {
  const { api } = await openMember();
  api.respondTo('put', ROLE_PATH, () => undefined);

  await pressTexts('Make a manager', 'Make manager');

  expect(api.listRequests('put', ROLE_PATH)).toMatchObject([
    {
      pathname: '/sites/site-1/members/user-ben/role',
      body: { role: 'manager' },
    },
  ]);
});

it('transfers ownership after confirmation', async () => {
  const { api } = await openMember({ role: 'manager' });
  api.respondTo('put', '/sites/{siteId}/owner', () => undefined);

  await pressTexts('Transfer ownership', 'Transfer');

  expect(api.listRequests('put', '/sites/{siteId}/owner')).toMatchObject([
    { body: { userId: 'user-ben' } },
  ]);
});

it('shows a refusal in the confirmation sheet', async () => {
  const { api } = await openMember();
  api.respondTo('put', '/sites/{siteId}/members/{userId}/block', () => {
    throw new ApiError(409, {
      code: 'member_conflict',
      message: 'a manager cannot be blocked',
    });
  });

  await pressTexts('Block from this site', 'Block');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Another manager has just changed this person’s role or access.',
  );
});
