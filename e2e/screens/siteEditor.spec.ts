import { createSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import {
  captureAtText,
  fillNewSite,
  getSheetButton,
  openSite,
} from '../support/sites';

test('New site, its code and its editor', async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await getButton(page, 'New site').click();
  await captureScreen(page, 'sites-new');
  await getButton(page, 'Create site').click();
  await captureScreen(page, 'sites-new-invalid');
  await fillNewSite(page);
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, 'sites-new-time-zone');
  await getSheetButton(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Working at heights' }).click();
  await getButton(page, 'Add a reason').click();
  await getTextField(page, 'Reason').fill('Concrete pour');
  await captureScreen(page, 'sites-new-own-reason');
  await getSheetButton(page, 'Add').click();
  await captureAtText(page, 'Add a reason', 'sites-new-choices');
  await getButton(page, 'Create site').click();
  await captureScreen(page, 'sites-new-confirm-address');
  await getButton(page, 'Yes, send reports here').click();

  await expect(getText(page, 'Site created')).toBeVisible();
  await expect(getText(page, 'Site created')).toBeHidden();
  await captureScreen(page, 'sites-code');
  await getButton(page, /^Change code/).click();
  await setAirplaneMode(page, true);
  await getSheetButton(page, 'Change code').click();
  await captureAtText(page, /^This needs signal/, 'sites-code-change-offline');
  await getSheetButton(page, 'Cancel').click();
  await setAirplaneMode(page, false);

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit site').click();
  await captureScreen(page, 'sites-editor');
  await captureAtText(
    page,
    'For a site that was never used',
    'sites-editor-end',
  );
  await getButton(page, /^Archive site/).click();
  await captureScreen(page, 'sites-editor-archive');
  await getSheetButton(page, 'Cancel').click();

  const [site] = await manager.api.get('/sites');
  await manager.api.put('/sites/{siteId}', {
    path: { siteId: site.id },
    body: {
      ...site,
      ...site.settings,
      addressText: '20 Quarry Road',
      requiredLicenceTypes: [],
    },
  });
  await getTextField(page, 'Site name').fill('Lot 4 Townhouses');
  await getButton(page, 'Save').click();
  await captureAtText(page, 'Not saved yet', 'sites-editor-conflict');
});

test('a site with no report address', async ({ openApp, manager }) => {
  const site = await createSite(manager);
  const page = await openApp(manager);
  const settings = { ...site.settings, reportEmail: null };
  await page.route('**/api/sites', route =>
    route.fulfill({ json: [{ ...site, settings }] }),
  );
  await page.reload();

  await captureAtText(page, 'No report address', 'sites-home-no-address');
  await openSite(page);
  await captureScreen(page, 'sites-manager-no-address');
  await getButton(page, 'Add address').click();
  await captureScreen(page, 'sites-report-address');
});
