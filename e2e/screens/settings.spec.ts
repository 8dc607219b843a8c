import { completeInduction } from '../../dev/actions/inductions';
import { signInToSite } from '../../dev/actions/attendance';
import { createSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';

test('Settings and its screens', async ({ openApp, clock, manager }) => {
  const site = await createSite(manager);
  await createSite(manager, { name: 'Harbour Street Fit-out' });
  await completeInduction(manager, site, { now: clock.now() });
  await signInToSite(manager, site.id, { now: clock.now() });
  const page = await openApp(manager);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-top');

  await getText(page, /^Tallygate \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-log-out');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'What’s kept about you').click();
  await captureScreen(page, 'settings-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, /^Mobile number/).click();
  await captureScreen(page, 'settings-change-mobile');
  await getButton(page, 'Back').click();

  await getButton(page, 'Edit profile').click();
  await getTextField(page, 'Trade').fill('Builder');
  await captureScreen(page, 'settings-edit-profile');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings-discard-edits');
});

test('Delete account', async ({ openApp, clock, manager }) => {
  await createSite(manager);
  const page = await openApp(manager);
  await clock.advanceMinutes(1);
  await getButton(page, 'Settings').click();
  await setAirplaneMode(page, true);
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'settings-deletion-offline');

  await setAirplaneMode(page, false);
  await expect(getText(page, 'Sites you own')).toBeVisible();
  await captureScreen(page, 'settings-deletion');

  await page.getByRole('checkbox').click();
  await getButton(page, 'Send code to delete').click();
  await getTextField(page, '6-digit code').fill('482913');
  await captureScreen(page, 'settings-deletion-code');
});
