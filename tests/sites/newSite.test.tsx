import { screen, userEvent } from '@testing-library/react-native';
import { buildUser } from '../../dev/builders/accounts';
import { buildManagedSite } from '../../dev/builders/sites';
import { fillField, pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

let api;

async function fillNewSite(sites = []) {
  const phone = await createLoggedInPhone({
    user: buildUser({ email: 'sam@example.com' }),
    sites,
  });
  api = phone.api;
  await renderApp(phone.device);
  await pressControl('New site');
  await fillField('Site name', 'Lot 9');
  await fillField('Site address', '9 Mill Road');
}

const listSentSites = () =>
  api.listRequests('post', '/sites').map(({ body }) => body);

it('defaults to the creator’s e-mail and time zone, with nothing preselected', async () => {
  await fillNewSite();

  await pressControl('Create site');

  expect(listSentSites()).toMatchObject([
    {
      reportEmail: 'sam@example.com',
      timeZone: 'Australia/Sydney',
      requiredLicenceTypes: [],
      reasonPresets: [],
    },
  ]);
});

it('shows another report address back before sending', async () => {
  await fillNewSite();
  await fillField('Report e-mail', 'office@example.com');

  await pressControl('Create site');

  expect(screen.getByText('office@example.com')).toBeVisible();
  expect(listSentSites()).toEqual([]);
});

it('sends picked and typed licence types', async () => {
  await fillNewSite();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Forklift' }));
  await pressControl('Add a licence');
  await fillField('Licence name', ' Dogging ');
  await pressControl('Add');

  await pressControl('Create site');

  expect(listSentSites()[0].requiredLicenceTypes).toEqual([
    'Forklift',
    'Dogging',
  ]);
});

it('takes a template’s set-up and keeps the typed name', async () => {
  await fillNewSite([buildManagedSite({ requiredLicenceTypes: ['Dogging'] })]);
  await pressControl(/^Start from/);
  await userEvent.press(screen.getByRole('radio', { name: /Lot 4 Build/ }));
  await advanceTime(500);

  await pressControl('Create site');
  await pressControl('Yes, send reports here');

  expect(listSentSites()).toMatchObject([
    {
      name: 'Lot 9',
      templateSiteId: 'site-1',
      requiredLicenceTypes: ['Dogging'],
    },
  ]);
});

it('keeps the form and says that it needs signal when offline', async () => {
  await fillNewSite();

  await pressControl('Create site');

  expect(screen.getByRole('alert')).toHaveTextContent(/^This needs signal/);
  expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Lot 9');
});

it('retries with the same id', async () => {
  await fillNewSite();
  await pressControl('Create site');

  await pressControl('Create site');

  const [firstAttempt, secondAttempt] = listSentSites();
  expect(secondAttempt.id).toBe(firstAttempt.id);
});

it('saves details that were edited after a lost response', async () => {
  await fillNewSite();
  api.respondTo('post', '/sites', () =>
    buildManagedSite({ name: 'First attempt' }),
  );

  await pressControl('Create site');

  expect(api.listRequests('put', '/sites/{siteId}')[0].body.name).toBe('Lot 9');
});
