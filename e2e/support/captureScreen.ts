import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LAYOUT_DELAY_MS = 300;

/** The last variant leaves the page as the test had it. */
const VARIANTS = [
  { name: 'small', colorScheme: 'light', width: 320, height: 568 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
] as const;

/** These rules test keyboard focus in libraries' web builds, which a phone does not run. */
const WEB_ONLY_RULES = [
  'aria-hidden-focus',
  'nested-interactive',
  'scrollable-region-focusable',
];

/** Writes `screenshots/<variant>/<screenName>.png`, and checks the screen against WCAG 2.1 AA. */
export async function captureScreen(page: Page, screenName: string) {
  for (const { name, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}/${screenName}.png` });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
  expect.soft(descriptions, `accessibility of ${screenName}`).toEqual([]);
}
