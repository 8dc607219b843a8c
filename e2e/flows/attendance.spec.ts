import { signInToSite } from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import {
  openTab,
  pickDateOrTime,
  swipeToSignIn,
  test,
  waitUntilSiteIsSaved,
} from '../support/attendance';
import { expect } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { openBoard } from '../support/register';

const ARRIVED_AT = Date.parse('2027-01-14T07:02+11:00');

async function listRecords(worker) {
  return (await worker.api.get('/attendance')).items;
}

async function signInFromHome(page) {
  await getButton(page, 'Sign in to site').click();
  await page.getByRole('radio', { name: 'Electrical rough-in' }).click();
  await swipeToSignIn(page);
}

test('Arrival time: a sign-in has the current time and reaches the board @attendance', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const managerPage = await openApp(manager);
  await openBoard(managerPage);
  const page = await openApp(worker);
  const startTime = clock.now();

  await signInFromHome(page);

  await expect(
    getButton(managerPage, /^Mia Tran .* Electrical rough-in$/),
  ).toBeVisible();
  const [record] = await listRecords(worker);
  expect(record.reason).toBe('Electrical rough-in');
  expect(Date.parse(record.arrivedAt)).toBeGreaterThan(startTime);
  expect(Date.parse(record.arrivedAt)).toBeLessThan(clock.now());
});

test('Departure validation: only a time after the arrival clears the board @attendance', async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  await signInToSite(worker, site.id, {
    now: clock.now(),
    arrivedAt: ARRIVED_AT,
  });
  const managerPage = await openApp(manager);
  await openBoard(managerPage);
  const page = await openApp(worker);
  await getButton(page, 'Sign off site').click();

  await pickDateOrTime(page, 'Departure time', '06:30');

  await expect(
    getText(page, 'That’s before you arrived at 7:02 am.'),
  ).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(getText(managerPage, 'Mia Tran')).toBeVisible();

  await pickDateOrTime(page, 'Departure time', '14:30');
  await getButton(page, 'Confirm').click();

  await expect(getText(managerPage, 'Nobody on site')).toBeVisible();
});

test('an offline day survives restarts and syncs as one record of 8 hours @attendance', async ({
  openApp,
  worker,
  clock,
}) => {
  const page = await openApp(worker);
  await waitUntilSiteIsSaved(page);
  await setAirplaneMode(page, true);
  await clock.setTime('2027-01-15T07:00+11:00');
  await signInFromHome(page);
  await expect(getText(page, /Your manager can’t see it yet/)).toBeVisible();

  await clock.advanceMinutes(8 * 60);
  await page.reload();
  await getButton(page, 'Sign off site').click();
  await getButton(page, 'Confirm').click();
  await expect(getText(page, '2 changes waiting for signal')).toBeVisible();
  await clock.setTime('2027-01-16T09:00+11:00');
  await page.reload();
  await setAirplaneMode(page, false);

  await expect
    .poll(() => listRecords(worker))
    .toMatchObject([{ status: 'signed_off', hasClockWarning: false }]);
  await openTab(page, 'My days');
  await expect(getText(page, '8 h 00')).toBeVisible();
});

test('a second site first asks to sign off the open one @attendance', async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  const secondSite = await createSite(manager, {
    name: 'Harbour Street Fit-out',
  });
  await completeInduction(worker, secondSite, { now: clock.now() });
  await signInToSite(worker, site.id, {
    now: clock.now(),
    arrivedAt: ARRIVED_AT,
  });
  const page = await openApp(worker);
  await getButton(page, /Harbour Street Fit-out/).click();
  await getButton(page, 'Sign in').click();

  await expect(
    getText(page, 'You’re still signed in at Lot 4 Build.'),
  ).toBeVisible();
  await getButton(page, 'Sign off there first').click();
  await getButton(page, 'Confirm').click();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await swipeToSignIn(page);

  await expect
    .poll(() => listRecords(worker))
    .toMatchObject([
      { siteId: secondSite.id, status: 'on_site' },
      { siteId: site.id, status: 'signed_off' },
    ]);
});

test("a manager's correction appears on the worker's timeline @attendance", async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  await signInToSite(worker, site.id, {
    now: clock.now(),
    arrivedAt: ARRIVED_AT,
  });
  const managerPage = await openApp(manager);
  await openBoard(managerPage);
  await getText(managerPage, 'Mia Tran').click();

  await getButton(managerPage, 'Correct this record').click();
  await pickDateOrTime(managerPage, 'Departure time', '12:00');
  await getTextField(managerPage, 'Why are you correcting it?').fill(
    'Confirmed by phone',
  );
  await getButton(managerPage, 'Save correction').click();

  await expect(getText(managerPage, 'Departure set to 12:00 pm')).toBeVisible();
  const page = await openApp(worker);
  await openTab(page, 'My days');
  await getText(page, '7:02 am – 12:00 pm').click();
  await expect(
    getText(page, /By Sam Okafor.*“Confirmed by phone”/s),
  ).toBeVisible();
});
