import { signInToSite } from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { expect, test } from '../support/fixtures';
import {
  enterLatestCode,
  getButton,
  getText,
  getTextField,
  logIn,
} from '../support/phone';
import { getSheetButton, openSite } from '../support/sites';

test('a new user logs in by e-mail, sets up a profile and verifies a mobile', async ({
  openApp,
  backend,
}) => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await getTextField(page, 'E-mail address').fill(' Ana@Example.com ');
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, backend, 'ana@example.com');

  await getTextField(page, 'Full name').fill('Ana Kovač');
  await getTextField(page, 'Mobile number').fill('0491 570 159');
  await getTextField(page, 'Company').fill('Ridge Roofing');
  await getTextField(page, 'Trade').fill('Roofer');
  await getButton(page, 'Save').click();
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, backend, '+61491570159');

  await expect(getText(page, '+61 491 570 159 verified')).toBeVisible();
  await expect(getText(page, 'Hi, Ana')).toBeVisible();
});

test('the next user of a phone sees none of the previous user’s sites', async ({
  openApp,
  backend,
  manager,
  worker,
}) => {
  await createSite(manager);
  const page = await openApp(manager);
  await expect(getText(page, 'Lot 4 Build').first()).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getSheetButton(page, 'Sign out').click();
  await logIn(page, backend, worker.mobile);

  await expect(getText(page, /No sites yet/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Lot 4 Build',
  );
});

test(
  'after account deletion the manager still sees the name and the record',
  { tag: '@sites' },
  async ({ openApp, backend, clock, manager, worker }) => {
    const site = await createSite(manager);
    await completeInduction(worker, site, { now: clock.now() });
    await signInToSite(worker, site.id, { now: clock.now() });
    const workerPage = await openApp(worker);
    await clock.advanceMinutes(1);

    await getButton(workerPage, 'Settings').click();
    await getButton(workerPage, 'Delete account').click();
    await expect(getText(workerPage, /kept for 7 years/)).toBeVisible();
    await workerPage.getByRole('checkbox').click();
    await getButton(workerPage, 'Send code to delete').click();
    await enterLatestCode(workerPage, backend, worker.mobile);
    await getButton(workerPage, 'Delete my account').click();
    await expect(getButton(workerPage, 'Send code')).toBeVisible();

    const managerPage = await openApp(manager);
    await openSite(managerPage);
    await getButton(managerPage, 'Open board').click();
    await managerPage.getByRole('tab', { name: 'History' }).click();
    await expect(getButton(managerPage, /Mia Tran/)).toContainText(
      'Not signed off',
    );
  },
);
