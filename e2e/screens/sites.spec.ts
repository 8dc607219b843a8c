import { createUser } from '../../dev/actions/accounts';
import { signInToSite } from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import {
  archiveSite,
  blockMember,
  createSite,
  joinSite,
} from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createInductionSite } from '../support/induction';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { captureAtText, enterSiteCode, openSite } from '../support/sites';

const HOUR_MS = 3_600_000;
const MAX_FAILED_LOOKUPS = 10;
const HARBOUR_STREET = {
  name: 'Harbour Street Fit-out',
  addressText: 'Level 3, 40 Harbour Street',
};
const LONG_SITE = {
  name: 'Wollongong Northern Foreshore Community Health Hub, Stage 2B',
  addressText: 'Corner of Lawrence Hargrave Drive and Mountain Road, Austinmer',
};

async function signInVisitors(
  manager,
  siteId: string,
  now: number,
  hoursOnSite: number[],
) {
  for (const [index, hours] of hoursOnSite.entries()) {
    await signInToSite(manager, siteId, {
      now,
      arrivedAt: now - hours * HOUR_MS,
      attendee: {
        kind: 'visitor',
        fullName: `Visitor ${index}`,
        company: `Company ${index % 5}`,
      },
    });
  }
}

test('Home while loading, failed and empty', async ({ openApp, worker }) => {
  const page = await openApp(worker);
  await captureAtText(page, /^No sites yet/, 'sites-home-empty');

  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith('/queries'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.route('**/api/sites', () => undefined);
  await page.reload();
  await captureAtText(page, 'Hi, Mia', 'sites-home-loading');

  await page.route('**/api/sites', route => route.abort());
  await page.reload();
  await captureAtText(page, 'Can’t load your sites', 'sites-home-error');
});

test('Enter site code', async ({ openApp, backend, manager, worker }) => {
  const site = await createSite(manager, {
    requiredLicenceTypes: ['Working at heights'],
  });
  const closedSite = await createSite(manager);
  await archiveSite(manager, closedSite.id);
  const page = await openApp(worker);

  await enterSiteCode(page, 'K7M');
  await captureScreen(page, 'sites-lookup-incomplete');
  await getTextField(page, 'Site code').fill('ZZZZZZ');
  await captureAtText(page, 'Code not found', 'sites-lookup-not-found');
  await getTextField(page, 'Site code').fill(closedSite.code);
  await captureAtText(page, 'Site closed', 'sites-lookup-closed');
  await setAirplaneMode(page, true);
  await getTextField(page, 'Site code').fill(site.code);
  await captureAtText(page, 'Waiting for signal', 'sites-lookup-offline');
  await getButton(page, 'Close').click();
  await captureAtText(page, /waiting for signal$/, 'sites-home-pending-code');
  await getButton(page, 'Change').click();
  await setAirplaneMode(page, false);
  await captureAtText(page, /^Saved\./, 'sites-lookup-found');

  await page.goto(`${backend.apiUrl}/s/${site.code}`);
  await captureScreen(page, 'sites-link-page');
});

test('a code lookup by a blocked worker', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager);
  await joinSite(worker, site);
  await blockMember(manager, site.id, worker.id);
  const page = await openApp(worker);

  await enterSiteCode(page, site.code);
  await captureAtText(page, /removed your access/, 'sites-lookup-blocked');
});

test('a rate-limited code lookup', async ({ openApp, worker }) => {
  await Promise.allSettled(
    Array.from({ length: MAX_FAILED_LOOKUPS }, () =>
      joinSite(worker, { code: 'ZZZZZZ' }),
    ),
  );
  const page = await openApp(worker);

  await enterSiteCode(page, 'ZZZZZZ');
  await captureAtText(page, /^Too many tries/, 'sites-lookup-rate-limited');
});

test('a worker’s Home and sites', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const blockedSite = await createSite(manager, LONG_SITE);
  await joinSite(worker, blockedSite);
  await blockMember(manager, blockedSite.id, worker.id);
  await joinSite(worker, await createSite(manager, HARBOUR_STREET));
  const { site } = await createInductionSite(manager);
  await completeInduction(worker, site, { now: clock.now() });
  const page = await openApp(worker);
  await captureAtText(page, 'Inducted', 'sites-home-off-site');

  for (const [siteName, name] of [
    [site.name, 'off-site'],
    [HARBOUR_STREET.name, 'not-inducted'],
    [LONG_SITE.name, 'blocked'],
  ]) {
    await openSite(page, siteName);
    await captureScreen(page, `sites-detail-${name}`);
    await getButton(page, 'Back').click();
  }

  const now = clock.now();
  await signInToSite(worker, site.id, { now, arrivedAt: now - 7.65 * HOUR_MS });
  await page.reload();
  await captureAtText(page, /^Since/, 'sites-home-on-site');
  await openSite(page);
  await captureScreen(page, 'sites-detail-on-site');
  await getButton(page, 'Site options').click();
  await captureScreen(page, 'sites-detail-options');
});

test('a manager’s Home and sites', async ({
  openApp,
  backend,
  manager,
  worker,
  clock,
}) => {
  const now = clock.now();
  const archivedSite = await createSite(manager, {
    name: 'Mill Road Extension',
  });
  await archiveSite(manager, archivedSite.id);
  await createSite(manager, LONG_SITE);
  const harbourSite = await createSite(manager, HARBOUR_STREET);
  await signInVisitors(manager, harbourSite.id, now, [1, 2, 3, 4, 5]);
  await completeInduction(worker, harbourSite, {
    now,
    safetyCardExpiryDate: '2027-02-04',
  });
  const site = await createSite(manager);
  await signInVisitors(
    manager,
    site.id,
    now,
    [13, 7, 7, 7, 6, 6, 5, 4, 3, 2, 1, 1],
  );
  await completeInduction(manager, site, {
    now,
    safetyCardExpiryDate: '2027-02-04',
  });
  const page = await openApp(manager);
  await captureAtText(page, '17 on site', 'sites-home-manager');

  await openSite(page);
  await captureAtText(page, 'Get this site ready', 'sites-manager-checklist');
  await getButton(page, 'Hide the set-up checklist').click();
  await captureScreen(page, 'sites-manager-detail');
  await getButton(page, 'Back').click();
  await getButton(page, /^Archived sites/).click();
  await captureAtText(page, archivedSite.name, 'sites-home-archived');
  await openSite(page, archivedSite.name);
  await captureScreen(page, 'sites-manager-archived');

  const otherManager = await createUser(backend, {
    fullName: 'Priya Nair',
    company: 'Nair Homes',
    trade: 'Builder',
    mobile: '+61491570159',
  });
  await joinSite(
    manager,
    await createSite(otherManager, { name: 'Wattle Court Duplex' }),
  );
  await signInToSite(manager, site.id, {
    now: clock.now(),
    arrivedAt: now - HOUR_MS,
  });
  await page.reload();
  await expect(getText(page, '18 on site')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'sites-home-both-roles-offline');
});
