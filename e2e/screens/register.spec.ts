import { submitInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { setDeliveryMode } from '../../dev/backend/control';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { getRadio, openBoard, openHistory } from '../support/register';
import { createSampleRegister } from '../support/registerSample';

async function scrollList(page, distance) {
  await page.mouse.move(150, 450);
  await page.mouse.wheel(0, distance);
}

test('board', async ({ openApp, backend, manager, clock }) => {
  await createSampleRegister({ backend, manager, clock });
  const page = await openApp(manager);
  await getButton(page, /Lot 4 Build/).click();
  await expect(getText(page, 'Live')).toBeVisible();
  await captureScreen(page, 'register-headcount');

  await getButton(page, 'Open board').click();
  await captureScreen(page, 'register-board');

  await getButton(page, '6 companies').click();
  await captureScreen(page, 'register-board-companies');
  await getButton(page, 'Close').click();

  await getButton(page, 'Send sign-off request to Mia Tran').click();
  await captureScreen(page, 'register-reminder');
  await setDeliveryMode(backend, 'sms', 'reject');
  await getButton(page, 'Send text message').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'register-reminder-failed');
  await getButton(page, 'Cancel').click();

  await getTextField(page, 'Name or company').fill('crane');
  await captureScreen(page, 'register-board-no-matches');
  await getButton(page, 'Clear search and filters').click();

  await setAirplaneMode(page, true);
  await scrollList(page, 2000);
  await captureScreen(page, 'register-board-offline');
});

test('History', async ({ openApp, backend, manager, clock }) => {
  await createSampleRegister({ backend, manager, clock });
  await createSite(manager, { name: 'Harbour Street Fit-out' });
  const page = await openApp(manager);
  await getButton(page, 'History').click();
  await expect(getText(page, 'Thursday 14 January')).toBeVisible();
  await captureScreen(page, 'register-history-all-sites');
  await getButton(page, 'Back').click();

  await openHistory(page);
  await expect(getText(page, 'Thursday 14 January')).toBeVisible();
  await captureScreen(page, 'register-history');
  await scrollList(page, 900);
  await captureScreen(page, 'register-history-statuses');
  await scrollList(page, -3000);

  await getButton(page, 'Filters').click();
  await captureScreen(page, 'register-filters');
  await getButton(page, 'Person, Everyone').click();
  await expect(getRadio(page, 'Everyone')).toBeVisible();
  await captureScreen(page, 'register-filters-person');
  await getButton(page, 'Close').click();

  await getButton(page, 'Totals by person or company').click();
  await captureScreen(page, 'register-totals');
  await page.getByRole('dialog').getByText('Mia Tran').click();

  await getButton(page, '11 – 17 Jan 2027').click();
  await captureScreen(page, 'register-dates');
  await getButton(page, 'January 2027, choose month and year').click();
  await getButton(page, 'Previous year').click();
  await captureScreen(page, 'register-dates-months');
  await getRadio(page, 'This month').click();
  await getButton(page, 'Search').click();
  await captureScreen(page, 'register-history-filtered');

  await getButton(page, 'Export register').click();
  await captureScreen(page, 'register-export');
});

test('empty, loading and failed states', async ({ openApp, manager }) => {
  await createSite(manager);
  const page = await openApp(manager);
  await openBoard(page);
  await expect(getText(page, 'Nobody on site')).toBeVisible();
  await captureScreen(page, 'register-board-empty');

  const heldRequest = new Promise(resolve =>
    page.route('**/api/history?*', resolve, { times: 1 }),
  );
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'register-history-loading');
  await (await heldRequest).continue();
  await expect(getText(page, 'No visits on these dates')).toBeVisible();
  await captureScreen(page, 'register-history-empty');

  await setAirplaneMode(page, true);
  await getButton(page, 'Choose other dates').click();
  await getRadio(page, 'Yesterday').click();
  await expect(getText(page, 'Can’t load History')).toBeVisible();
  await captureScreen(page, 'register-history-offline');
});

test('signing someone in', async ({ openApp, manager, worker, clock }) => {
  const site = await createSite(manager);
  await submitInduction(worker, site, { now: clock.now() });
  const page = await openApp(manager);
  await openBoard(page);
  await getButton(page, 'Sign someone in').click();
  await page.getByRole('tab', { name: 'Inducted worker' }).click();
  await captureScreen(page, 'register-sign-in-member');

  await page.getByRole('tab', { name: 'Visitor' }).click();
  await getButton(page, 'Sign in visitor').click();
  await captureScreen(page, 'register-sign-in-invalid');

  await getTextField(page, 'Full name').fill('Lee Walker');
  await getTextField(page, 'Company').fill('Metro Timber');
  await getRadio(page, 'Delivery').click();
  await captureScreen(page, 'register-sign-in-visitor');

  await setAirplaneMode(page, true);
  await getButton(page, 'Sign in visitor').click();
  await expect(getText(page, 'Not sent yet')).toBeVisible();
  await captureScreen(page, 'register-board-unsent');
});
