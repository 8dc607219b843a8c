import { expect, type Page } from '@playwright/test';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite, type CreatedSite } from '../../dev/actions/sites';
import { test as base } from './fixtures';
import { getButton } from './phone';

/** Every test has `site`, Lot 4 Build, which `manager` owns and at which `worker` is inducted. */
export const test = base.extend<{ site: CreatedSite }>({
  site: [
    async ({ manager, worker, clock }, use) => {
      const site = await createSite(manager);
      await completeInduction(worker, site, { now: clock.now() });
      await use(site);
    },
    { auto: true },
  ],
});

/** The query cache is saved at most once a second, and a restart restores only what was saved. */
export async function waitUntilSiteIsSaved(page: Page) {
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('18 Quarry Road'),
  );
}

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
