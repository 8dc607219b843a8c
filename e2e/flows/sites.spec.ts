import { readFile } from 'node:fs/promises';
import { createNotice } from '../../dev/actions/notices';
import { createSite, joinSite } from '../../dev/actions/sites';
import { testLogins } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  logIn,
  setAirplaneMode,
} from '../support/phone';
import {
  enterSiteCode,
  fillNewSite,
  getSheetButton,
  openSite,
} from '../support/sites';

const NO_SITES = 'No sites yet. Enter a site code to start.';

test('Unknown code: shows "Code not found" and adds no site @sites', async ({
  openApp,
  worker,
}) => {
  const page = await openApp(worker);

  await enterSiteCode(page, 'ZZZZZZ');

  await expect(getText(page, 'Code not found')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getText(page, NO_SITES)).toBeVisible();
});

test('New site: shows its code and QR code, and is listed on Home @sites', async ({
  openApp,
  manager,
}) => {
  const page = await openApp(manager);

  await getButton(page, 'New site').click();
  await fillNewSite(page);
  await getButton(page, 'Create site').click();
  await getButton(page, 'Yes, send reports here').click();

  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  const [{ settings }] = await manager.api.get('/sites');
  await expect(getText(page, settings.code)).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Get this site ready')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Lot 4 Build/)).toBeVisible();
});

test('the code of an archived site shows "Site closed" @sites', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager);
  const managerPage = await openApp(manager);
  await openSite(managerPage);
  await getButton(managerPage, 'Edit site').click();

  await getButton(managerPage, /^Archive site/).click();
  await getSheetButton(managerPage, 'Archive site').click();

  await expect(getButton(managerPage, /^Restore site/)).toBeVisible();
  const workerPage = await openApp(worker);
  await enterSiteCode(workerPage, site.code);
  await expect(getText(workerPage, 'Site closed')).toBeVisible();
});

test('deleting an unused site returns to an empty Home @sites', async ({
  openApp,
  manager,
}) => {
  await createSite(manager);
  const page = await openApp(manager);
  await openSite(page);
  await getButton(page, 'Edit site').click();
  await getTextField(page, 'Site name').fill('An edit that must not block it');

  await getButton(page, /^Delete site/).click();
  await getSheetButton(page, 'Delete site').click();

  await expect(getText(page, NO_SITES)).toBeVisible();
  expect(await manager.api.get('/sites')).toEqual([]);
});

test('dragging a notice changes the order that a worker reads @sites', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager);
  await joinSite(worker, site);
  for (const text of ['Rule A', 'Rule B', 'Rule C']) {
    await createNotice(manager, site.id, { text });
  }
  const page = await openApp(manager);
  await openSite(page);
  await getButton(page, /^Rules & notices/).click();

  await getButton(page, 'Reorder: Rule A').hover();
  const target = await getButton(page, 'Reorder: Rule C').boundingBox();
  await page.mouse.down();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 },
  );
  await page.mouse.up();

  const expectedOrder = ['Rule B', 'Rule C', 'Rule A'];
  await expect(getText(page, /^Rule [ABC]$/)).toHaveText(expectedOrder);
  const workerPage = await openApp(worker);
  await openSite(workerPage);
  await getButton(workerPage, /^Rules & notices/).click();
  await expect(getText(workerPage, /^Rule [ABC]$/)).toHaveText(expectedOrder);
});

test('a deep link survives log-in and Profile setup @sites', async ({
  openApp,
  backend,
  previewUrl,
  manager,
}) => {
  const site = await createSite(manager);
  const page = await openApp();
  await page.goto(`${backend.apiUrl}/s/${site.code}`);
  const link = await page
    .getByRole('link', { name: 'Open in Tallygate' })
    .getAttribute('href');

  await page.goto(`${previewUrl}?link=${encodeURIComponent(link)}`);
  await logIn(page, backend, testLogins.newWorker.mobile);
  await getTextField(page, 'Full name').fill('Noah Petrakis');
  await getTextField(page, 'Company').fill('Petrakis Carpentry');
  await getTextField(page, 'Trade').fill('Carpenter');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Lot 4 Build')).toBeVisible();
  await expect(getButton(page, 'Start induction')).toBeVisible();
});

test('a code typed offline is looked up after a restart @sites', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager);
  const page = await openApp(worker);
  await expect(getText(page, NO_SITES)).toBeVisible();
  await setAirplaneMode(page, true);
  await enterSiteCode(page, site.code);
  await expect(getButton(page, 'Waiting for signal')).toBeVisible();

  await page.reload();
  await setAirplaneMode(page, false);

  await expect(getButton(page, /^Lot 4 Build/)).toBeVisible();
});

test('the gate poster is shared as a PDF named after the site @sites', async ({
  openApp,
  manager,
}) => {
  await createSite(manager);
  const page = await openApp(manager);
  await openSite(page);
  await getButton(page, 'Share').click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, /^Gate poster/).click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Gate poster - Lot 4 Build.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
