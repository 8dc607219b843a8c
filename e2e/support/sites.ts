import type { Page } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { getButton, getText, getTextField } from './phone';

/** Opens a site from Home. */
export async function openSite(page: Page, siteName = 'Lot 4 Build') {
  await page.getByRole('button', { name: siteName }).click();
}

/** Types `code` into Enter site code, starting from Home. */
export async function enterSiteCode(page: Page, code: string) {
  await getButton(page, 'Enter site code').click();
  await getTextField(page, 'Site code').fill(code);
}

export async function fillNewSite(page: Page) {
  await getTextField(page, 'Site name').fill('Lot 4 Build');
  await getTextField(page, 'Site address').fill('18 Quarry Road, Kellyville');
  await getTextField(page, 'Report e-mail').fill('office@example.com');
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Waits for `text`, scrolls to it, and captures the screen. */
export async function captureAtText(
  page: Page,
  text: string | RegExp,
  screenName: string,
) {
  await getText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, screenName);
}
