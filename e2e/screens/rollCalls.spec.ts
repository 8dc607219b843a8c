import { takeRollCall } from '../../dev/actions/rollCalls';
import { archiveSite, createSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  logIn,
  reconnectUntilVisible,
  setAirplaneMode,
} from '../support/phone';
import {
  createOccupiedSite,
  markSafe,
  openRollCall,
} from '../support/rollCalls';
import { captureAtText, openSite } from '../support/sites';

const LONG_NAME =
  'Alexandria Wolfeschlegelsteinhausen-Featherstonehaugh Junior';

const WORKERS = [
  ['Jack Moreau', 'Ridge Roofing'],
  ['Ana Kovač', 'Ridge Roofing'],
  ['Ben Ito', 'Ruiz Plumbing'],
  ['Mia Tran', 'Brightline Electrical'],
  ['Priya Nair', 'Northside Certifiers'],
  ['Tomás Ruiz', 'Ruiz Plumbing'],
  [LONG_NAME, 'Northern Beaches Structural Steel and Rigging Contractors'],
  ['Noah Petrakis', 'Petrakis Carpentry'],
  ['Grace Lim', 'Brightline Electrical'],
  ['Omar Haddad', 'Haddad Concreting'],
  ['Ella Brown', 'Haddad Concreting'],
  ['Tane Walker', 'Summit Scaffolding'],
  ['Chen Wei', 'Summit Scaffolding'],
  ['Harpreet Singh', 'Petrakis Carpentry'],
];

test('taking a roll call offline', async ({
  backend,
  manager,
  clock,
  openApp,
}) => {
  await createOccupiedSite(backend, manager, clock.now(), WORKERS.slice(0, 6));
  const page = await openApp(manager);
  await openRollCall(page);
  await captureScreen(page, 'roll-call-start');

  await setAirplaneMode(page, true);
  await getButton(page, 'Start roll call').click();
  for (const fullName of ['Mia Tran', 'Priya Nair', 'Tomás Ruiz']) {
    await markSafe(page, fullName);
  }
  await getText(page, '4 not seen').evaluate(element =>
    element.scrollIntoView(false),
  );
  await captureScreen(page, 'roll-call-active');

  await page.getByRole('tab', { name: 'Safe · 3' }).click();
  await captureScreen(page, 'roll-call-safe');

  await getButton(page, 'Add someone').click();
  await getButton(page, 'Add as safe').click();
  await captureScreen(page, 'roll-call-add-invalid');
  await getTextField(page, 'Name').fill('Dana Cole');
  await getTextField(page, 'Company (optional)').fill('City Water');
  await getButton(page, 'Add as safe').click();

  await clock.advanceMinutes(11);
  await getButton(page, 'Finish roll call').click();
  await expect(getText(page, 'Dana Cole added')).toBeHidden();
  await captureScreen(page, 'roll-call-confirm-finish');

  await getButton(page, 'Finish with 4 not seen').click();
  await expect(getButton(page, 'Export PDF')).toBeDisabled();
  await captureScreen(page, 'roll-call-unsent');

  await page.route('**/roll-calls', route =>
    route.fulfill({ status: 409, json: { code: 'site_closed', message: '' } }),
  );
  await setAirplaneMode(page, false);
  await expect(getText(page, /^Not sent\./)).toBeVisible();
  await captureScreen(page, 'roll-call-refused');
});

test('past roll calls and a long list', async ({
  backend,
  manager,
  clock,
  openApp,
}) => {
  const site = await createOccupiedSite(backend, manager, clock.now(), WORKERS);
  await takeRollCall(manager, site.id, { now: clock.now() });
  await clock.advanceMinutes(45);
  await takeRollCall(manager, site.id, { now: clock.now(), notSeenCount: 1 });
  const page = await openApp(manager);
  await openRollCall(page);
  await captureScreen(page, 'roll-call-past');

  await getButton(page, /1 not seen/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  await (await download).saveAs('screenshots/roll-call.pdf');
  await captureScreen(page, 'roll-call-detail');

  await getButton(page, 'Back').click();
  await getButton(page, 'Start roll call').click();
  await captureScreen(page, 'roll-call-long-names');

  await clock.advanceMinutes(150);
  await page.reload();
  await openRollCall(page);
  await getTextField(page, 'Search name or company').fill('Zane');
  await captureScreen(page, 'roll-call-abandoned-no-matches');

  await getButton(page, 'Discard roll call').click();
  await captureScreen(page, 'roll-call-discard');
});

test('a roll call with no saved list', async ({
  backend,
  manager,
  openApp,
}) => {
  await createSite(manager);
  const page = await openApp();
  await page.route('**/board', route => route.abort());
  await logIn(page, backend, manager.mobile);
  await openSite(page);
  await setAirplaneMode(page, true);
  await getButton(page, 'Roll call').click();
  await expect(getText(page, 'No list is saved on this phone')).toBeVisible();
  await captureScreen(page, 'roll-call-no-list');

  await getButton(page, 'Start roll call').click();
  await captureScreen(page, 'roll-call-empty');

  await getButton(page, 'Add someone').click();
  await getTextField(page, 'Name').fill('Dana Cole');
  await getButton(page, 'Add as safe').click();
  await captureScreen(page, 'roll-call-added-without-list');
});

test('past roll calls that fail to load', async ({ manager, openApp }) => {
  await createSite(manager);
  const page = await openApp(manager);
  // The skeleton shows while the query retries.
  await page.route(/\/roll-calls/, route => route.abort());
  await openRollCall(page);
  await captureScreen(page, 'roll-call-past-loading');
  await captureAtText(
    page,
    'Can’t load past roll calls',
    'roll-call-past-load-failed',
  );
});

test('a roll call that fails to load', async ({ manager, clock, openApp }) => {
  const site = await createSite(manager);
  await takeRollCall(manager, site.id, { now: clock.now() });
  const page = await openApp(manager);
  await page.route('**/roll-calls/*', route => route.abort());
  await openRollCall(page);
  await getButton(page, /0 safe/).click();
  await captureScreen(page, 'roll-call-detail-loading');
  await captureAtText(
    page,
    'Can’t load this roll call',
    'roll-call-detail-load-failed',
  );
});

test('the roll calls of an archived site', async ({
  backend,
  manager,
  clock,
  openApp,
}) => {
  const site = await createOccupiedSite(backend, manager, clock.now(), []);
  await takeRollCall(manager, site.id, { now: clock.now() });
  const page = await openApp(manager);
  await openRollCall(page);
  await archiveSite(manager, site.id);
  await reconnectUntilVisible(page, /^This site is closed/);
  await captureScreen(page, 'roll-call-archived');
});
