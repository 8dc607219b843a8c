import { expect, type Page } from '@playwright/test';
import { getButton } from './phone';

export async function swipeToSignIn(page: Page) {
  const control = getButton(page, 'Confirm sign-in');
  await expect(control).toBeEnabled();
  await control.hover({ position: { x: 34, y: 34 } });
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 10, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Opens the `DateTimeField` named `label`, enters `value` in its picker, and closes it. */
export async function pickDateOrTime(page: Page, label: string, value: string) {
  const field = getButton(page, new RegExp(`^${label}, `));
  await field.click();
  await page.locator(`input[aria-label="${label}"]`).fill(value);
  await field.click();
}

export function openTab(page: Page, name: 'Home' | 'My days') {
  return page.getByRole('tab', { name }).click();
}
