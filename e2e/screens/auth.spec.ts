import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  enterLatestCode,
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';

test('log-in screen', async ({ openApp }) => {
  const page = await openApp();
  await getTextField(page, 'Mobile number').fill('0491 570 156');
  await captureScreen(page, 'auth-log-in');

  await getButton(page, /^Country/).click();
  await captureScreen(page, 'auth-country');
  await getButton(page, 'Close').click();

  await getTextField(page, 'Mobile number').fill('0491');
  await getButton(page, 'Send code').click();
  await setAirplaneMode(page, true);
  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await captureScreen(page, 'auth-log-in-invalid-offline');
});

test('one-time code and Profile setup', async ({ openApp, backend }) => {
  const page = await openApp();
  await getTextField(page, 'Mobile number').fill('0491 570 156');
  await getButton(page, 'Send code').click();
  await getTextField(page, '6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-incorrect');

  await enterLatestCode(page, backend, '+61491570156');
  await expect(getText(page, 'About you')).toBeVisible();
  await captureScreen(page, 'auth-profile-setup');

  await getButton(page, 'Save').click();
  await captureScreen(page, 'auth-profile-setup-invalid');

  await getTextField(page, 'Full name').fill('Mia Tran');
  await getTextField(page, 'Company').fill('Brightline Electrical');
  await getTextField(page, 'Trade').fill('Electrician');
  await getTextField(page, /^E-mail/).fill('mia@example.com');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Skip for now')).toBeVisible();
  await captureScreen(page, 'auth-verification-offer');
});
