import {
  completeInduction,
  submitInduction,
} from '../../dev/actions/inductions';
import { createSite, joinSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { createCrew, LONG_NAME } from '../support/crew';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { pressTexts } from '../support/reports';

test('people and a person', async ({
  backend,
  clock,
  manager,
  worker,
  openApp,
}) => {
  const site = await createSite(manager, {
    requiredLicenceTypes: ['Working at heights'],
  });
  const [roofer, tiler, certifier, scaffolder] = await createCrew(backend);
  const now = clock.now();
  await completeInduction(worker, site, {
    now,
    licenceExpiryDate: '2027-02-04',
  });
  await completeInduction(scaffolder, site, {
    now,
    licenceExpiryDate: '2027-01-02',
  });
  await submitInduction(roofer, site, { now });
  await joinSite(tiler, site);
  await joinSite(certifier, site);
  const page = await openApp(manager);

  await pressTexts(page, site.name, 'People');
  await expect(getText(page, worker.fullName)).toBeVisible();
  await captureScreen(page, 'people-list');

  await pressTexts(page, worker.fullName);
  await captureScreen(page, 'people-member');

  await pressTexts(page, 'Block from this site');
  await setAirplaneMode(page, true);
  await pressTexts(page, 'Block');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'people-block-offline');

  await setAirplaneMode(page, false);
  await pressTexts(page, 'Block');
  await expect(getText(page, 'Unblock')).toBeVisible();
  await captureScreen(page, 'people-member-blocked');

  await getButton(page, 'Back').click();
  await pressTexts(page, LONG_NAME, 'Make a manager', 'Make manager');
  await expect(getText(page, 'Transfer ownership')).toBeVisible();
  await getText(page, LONG_NAME).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-member-manager');

  await getButton(page, 'Back').click();
  await getTextField(page, /^Search/).fill('walker');
  await captureScreen(page, 'people-no-matches');
});

test('people of a new site', async ({ manager, openApp }) => {
  const site = await createSite(manager);
  const page = await openApp(manager);
  await pressTexts(page, site.name);
  await setAirplaneMode(page, true);
  await pressTexts(page, 'People');
  await expect(getText(page, 'Can’t load people')).toBeVisible();
  await captureScreen(page, 'people-error');

  await setAirplaneMode(page, false);
  await expect(getText(page, 'It’s just you so far')).toBeVisible();
  await captureScreen(page, 'people-empty');
});
