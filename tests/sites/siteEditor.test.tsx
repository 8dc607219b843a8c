import { screen } from '@testing-library/react-native';
import { buildManagedSite, buildRevision } from '../../dev/builders/sites';
import { refuseWith } from '../../dev/testing/fakeApi';
import { fillField, pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

function buildSiteWithSettings(settings, overrides = {}) {
  const site = buildManagedSite(overrides);
  return { ...site, settings: { ...site.settings, ...settings } };
}

async function openManagedSite(site = buildManagedSite()) {
  const phone = await createLoggedInPhone({ sites: [site] });
  phone.api.respondTo('get', '/sites/{siteId}/revision', () => buildRevision());
  await renderApp(phone.device);
  await pressControl(/Lot 4 Build/);
  return phone;
}

async function saveConflictingEdit() {
  const { api } = await openManagedSite();
  await pressControl('Edit site');
  await fillField('Site name', 'Lot 5');
  api.respondTo('get', '/sites', () => [
    buildSiteWithSettings(
      { editVersion: 2 },
      { addressText: '20 Quarry Road' },
    ),
  ]);
  api.respondTo('put', '/sites/{siteId}', refuseWith(409, 'edit_conflict'));
  await pressControl('Save');
  return api;
}

it('shows the second manager what the first one changed', async () => {
  await saveConflictingEdit();

  expect(screen.getByText(/^Another manager changed this site/)).toBeVisible();
  expect(screen.getByText('20 Quarry Road')).toBeVisible();
});

it('saves both managers’ edits after a conflict', async () => {
  const api = await saveConflictingEdit();
  await pressControl('Check the form');

  await pressControl('Save');

  expect(api.listRequests('put', '/sites/{siteId}')[1].body).toMatchObject({
    name: 'Lot 5',
    addressText: '20 Quarry Road',
    editVersion: 2,
  });
});

it('asks before discarding an edit', async () => {
  await openManagedSite();
  await pressControl('Edit site');
  await fillField('Site name', 'Lot 5');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('still asks before discarding an edit after a conflict', async () => {
  await saveConflictingEdit();
  await pressControl('Check the form');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('says why a site with records cannot be deleted', async () => {
  await openManagedSite(buildSiteWithSettings({ hasRecords: true }));

  await pressControl('Edit site');

  expect(screen.queryByRole('button', { name: /Delete site/ })).toBeNull();
  expect(screen.getByText(/must be kept for 7 years/)).toBeVisible();
});

it('lets a manager replace a missing report address', async () => {
  const { api } = await openManagedSite(
    buildSiteWithSettings({ reportEmail: null }),
  );
  await pressControl('Add address');
  await fillField('Report e-mail', 'Office@Example.com');

  await pressControl('Save');
  await pressControl('Yes, send reports here');

  const [{ body }] = api.listRequests('put', '/sites/{siteId}');
  expect(body.reportEmail).toBe('office@example.com');
});

it('shares the link with a request to induct before arriving', async () => {
  const { device } = await openManagedSite();
  device.sharing.shareText = jest.fn();
  await pressControl('Share');

  await pressControl('Share with trades');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/before you arrive.*https:\/\/api.test\/s\/K7M4QX/s),
  );
});

it('ticks the checklist’s poster step once the code is shared', async () => {
  await openManagedSite(buildSiteWithSettings({ hasRecords: false }));
  await pressControl(/Put up the gate poster/);

  await pressControl('Share with trades');
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /Put up the gate poster/ }),
  ).toHaveTextContent(/Done$/);
});

it('opens the checklist’s document step on the Safety tab', async () => {
  const { api } = await openManagedSite();
  api.respondTo('get', '/sites/{siteId}/documents', () => []);

  await pressControl(/Upload a safety document/);

  expect(await screen.findByRole('tab', { name: /^Safety/ })).toBeSelected();
});
