import { expect, type Page } from '@playwright/test';
import { readInbox } from '../../dev/backend/control';
import type { BackendUrls } from '../../dev/backend/startBackend';
import { SETTINGS_CHANGE_EVENT } from '../../dev/device/browser/previewSettings';

export async function setPhoneSetting(page: Page, name: string, value: number) {
  await page
    .context()
    .addCookies([
      { name, value: String(value), domain: '127.0.0.1', path: '/' },
    ]);
  await page.evaluate(
    eventName => window.dispatchEvent(new Event(eventName)),
    SETTINGS_CHANGE_EVENT,
  );
}

/** In airplane mode, `page.reload()` still works, and stands for a restart of the app. */
export function setAirplaneMode(page: Page, isOn: boolean) {
  return setPhoneSetting(page, 'offline', Number(isOn));
}

/** Waits for a change made on the server. Each reconnection reloads the queries that are stale. */
export function reconnectUntilVisible(page: Page, text: string | RegExp) {
  return expect(async () => {
    await setAirplaneMode(page, true);
    await setAirplaneMode(page, false);
    await expect(getText(page, text)).toBeVisible({ timeout: 2000 });
  }).toPass();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Earlier screens of the stack stay in the page, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTextField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses `buttonName`, and answers the camera or file picker that it opens with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export async function enterLatestCode(
  page: Page,
  backend: BackendUrls,
  contact: string,
) {
  await expect(getTextField(page, '6-digit code')).toBeVisible();
  const { sms, emails } = await readInbox(backend);
  const message =
    sms.findLast(({ mobile }) => mobile === contact) ??
    emails.findLast(({ recipient }) => recipient === contact);
  await getTextField(page, '6-digit code').fill(message.text.slice(0, 6));
}

export async function logIn(page: Page, backend: BackendUrls, mobile: string) {
  await getTextField(page, 'Mobile number').fill(mobile);
  await getButton(page, 'Send code').click();
  await enterLatestCode(page, backend, mobile);
}
