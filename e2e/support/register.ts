import type { Page } from '@playwright/test';
import { getButton } from './phone';
import { openSite } from './sites';

export async function openBoard(page: Page) {
  await openSite(page);
  await getButton(page, 'Open board').click();
}

export async function openHistory(page: Page) {
  await openBoard(page);
  await page.getByRole('tab', { name: 'History' }).click();
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

/** Shares from the open export sheet. The preview turns a shared file into a download. */
export async function shareExport(
  page: Page,
  formatName: 'PDF' | 'Excel' | 'CSV',
) {
  await getRadio(page, new RegExp(`^${formatName}`)).click();
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, new RegExp(`^Share ${formatName}`)).click();
  return download;
}
