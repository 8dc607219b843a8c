import { createDocument } from '../../dev/actions/documents';
import { createSite } from '../../dev/actions/sites';
import { knownDimension, writeSpecification } from '../../dev/sampleDocuments';
import { comparisonColors } from '../../src/services/viewer/comparisonColors';
import { openDocuments } from '../support/documents';
import { expect, test as base } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import {
  calibrateOnKnownDimension,
  countPixels,
  dragHandle,
  getViewerFrame,
  openDocument,
  PLAN_NAME,
  toggleTool,
  uploadRevisedPlan,
  waitUntilSharp,
} from '../support/viewer';

const SPECIFICATION_TITLE = 'Building specification';
const ACTIVE_MATCH_COLOR = [255, 160, 51];

/** Each fixture is a phone that has its document open in the viewer. */
const test = base.extend({
  async planViewer({ openApp, manager }, use) {
    await uploadRevisedPlan(manager, (await createSite(manager)).id);
    const page = await openApp(manager);
    await openDocuments(page, 'Plans & specs');
    await openDocument(page, PLAN_NAME);
    await use(page);
  },

  async specificationViewer({ openApp, manager }, use) {
    await createDocument(manager, (await createSite(manager)).id, {
      title: SPECIFICATION_TITLE,
      category: 'spec',
      content: await writeSpecification(),
    });
    const page = await openApp(manager);
    await openDocuments(page, 'Plans & specs');
    await page.getByRole('tab', { name: 'Specs' }).click();
    await openDocument(page, SPECIFICATION_TITLE);
    await use(page);
  },
});

test.describe('the document viewer @documents', () => {
  test('versions: an old one is readable under the superseded banner', async ({
    planViewer: page,
  }) => {
    await getButton(page, /Rev C · current at .*Show versions/).click();
    await getButton(page, /^Rev B/).click();

    await expect(getText(page, 'This version is superseded')).toBeVisible();
    await waitUntilSharp(getViewerFrame(page));

    await getButton(page, 'Open Rev C').click();

    await expect(getText(page, /^Rev C · current at/)).toBeVisible();
    await expect(getText(page, 'This version is superseded')).toBeHidden();
  });

  test('Compare shows a moved wall in red and blue', async ({
    planViewer: page,
  }) => {
    await toggleTool(page, 'Compare');

    await expect(getText(page, 'Removed from Rev B')).toBeVisible();
    const frame = getViewerFrame(page);
    await frame.locator('#pages').dblclick();
    await expect
      .poll(() => countPixels(frame, comparisonColors.removed))
      .toBeGreaterThan(20);
    await expect
      .poll(() => countPixels(frame, comparisonColors.added))
      .toBeGreaterThan(20);
  });

  test('Measure shows no length until the page is calibrated', async ({
    planViewer: page,
  }) => {
    await toggleTool(page, 'Measure');

    await dragHandle(page, 'start', knownDimension.start);

    await expect(getText(page, 'Set this page’s scale')).toBeVisible();
    await expect(getViewerFrame(page).getByRole('status')).toBeHidden();
  });

  test('Measure gives a known length', async ({ planViewer: page }) => {
    const { start, end } = knownDimension;
    await toggleTool(page, 'Measure');
    await calibrateOnKnownDimension(page);

    // 4 m across and 3 m down.
    await dragHandle(page, 'end', {
      x: end.x,
      y: end.y + (end.x - start.x) * 0.75,
    });

    await expect(getViewerFrame(page).getByRole('status')).toHaveText('5.00 m');
  });

  test('Find counts, highlights and steps through matches', async ({
    specificationViewer: page,
  }) => {
    await getButton(page, 'Find').click();
    await getTextField(page, 'Find in document').fill('flashings');

    await expect(getText(page, '1 of 2')).toBeVisible();
    await expect(getButton(page, 'Page 5 of 15')).toBeVisible();
    await expect
      .poll(() => countPixels(getViewerFrame(page), ACTIVE_MATCH_COLOR))
      .toBeGreaterThan(20);

    await getButton(page, 'Next match').click();

    await expect(getText(page, '2 of 2')).toBeVisible();
  });

  test('a bookmark goes to its page', async ({ specificationViewer: page }) => {
    await getButton(page, 'Pages').click();
    await page.getByRole('tab', { name: 'Bookmarks' }).click();

    await getButton(page, /Concrete/).click();

    await expect(getButton(page, 'Page 4 of 15')).toBeVisible();
  });

  test('a document reopens offline where it was left', async ({
    specificationViewer: page,
  }) => {
    await getButton(page, 'Pages').click();
    await getTextField(page, 'Go to page').fill('9');
    await getButton(page, 'Go').click();
    await expect(getButton(page, 'Page 9 of 15')).toBeVisible();
    await getButton(page, 'Back').click();

    await setAirplaneMode(page, true);
    await openDocument(page, SPECIFICATION_TITLE);

    await expect(getButton(page, 'Page 9 of 15')).toBeVisible();
  });
});
