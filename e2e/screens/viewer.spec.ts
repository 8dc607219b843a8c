import {
  addDocumentVersion,
  createDocument,
} from '../../dev/actions/documents';
import { createSite } from '../../dev/actions/sites';
import {
  uploadSampleDocuments,
  writeGroundFloorPlan,
} from '../../dev/sampleDocuments';
import { captureScreen } from '../support/captureScreen';
import { openDocuments } from '../support/documents';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import {
  calibrateOnKnownDimension,
  getViewerFrame,
  openDocument,
  PLAN_NAME,
  toggleTool,
  uploadRevisedPlan,
  waitUntilSharp,
} from '../support/viewer';

const LONG_TITLE =
  'A-101 Ground floor plan, eastern wing and covered alfresco area';

async function openSampleSet(openApp, manager) {
  await uploadSampleDocuments(manager, (await createSite(manager)).id);
  const page = await openApp(manager);
  await openDocuments(page, 'Plans & specs');
  return page;
}

async function captureLandscape(page, screenName) {
  const portraitSize = page.viewportSize();
  await page.setViewportSize({ width: 844, height: 390 });
  await page.waitForTimeout(500);
  await page.screenshot({ path: `screenshots/landscape/${screenName}.png` });
  await page.setViewportSize(portraitSize);
}

test('a drawing, its versions and a comparison', async ({
  openApp,
  manager,
}) => {
  const page = await openSampleSet(openApp, manager);
  await openDocument(page, PLAN_NAME);
  await captureScreen(page, 'viewer-drawing');
  await captureLandscape(page, 'viewer-drawing');

  await getButton(page, /Show versions/).click();
  await getButton(page, /^Rev B/).click();
  await waitUntilSharp(getViewerFrame(page));
  await getButton(page, /Show versions/).click();
  await captureScreen(page, 'viewer-versions');

  await getButton(page, 'Compare Rev B with Rev C').click();
  await expect(getText(page, /^Removed from/)).toBeVisible();
  await getViewerFrame(page)
    .locator('#pages')
    .dblclick({ position: { x: 170, y: 270 } });
  await captureScreen(page, 'viewer-compare');
});

test('measuring', async ({ openApp, manager }) => {
  const page = await openSampleSet(openApp, manager);
  const frame = getViewerFrame(page);
  await openDocument(page, PLAN_NAME);
  await toggleTool(page, 'Measure');
  await captureScreen(page, 'viewer-calibrate');

  await getButton(page, 'Enter its length').click();
  await getTextField(page, 'Printed length').fill('1:100');
  await getButton(page, 'Set scale').click();
  await captureScreen(page, 'viewer-calibrate-invalid');
  await getButton(page, 'Close').click();
  await expect(getText(page, 'Printed length')).toBeHidden();

  await calibrateOnKnownDimension(page);
  await frame.locator('#pages').dblclick({ position: { x: 170, y: 150 } });
  await expect(getText(page, 'Scale set for this page')).toBeHidden();
  await captureScreen(page, 'viewer-measure');

  await frame.locator('#measure-end').hover();
  await page.mouse.down();
  await captureScreen(page, 'viewer-measure-magnifier');
});

test('a specification', async ({ openApp, manager }) => {
  const page = await openSampleSet(openApp, manager);
  await page.getByRole('tab', { name: 'Specs' }).click();
  await openDocument(page, 'Building specification');
  await captureScreen(page, 'viewer-specification');

  await getButton(page, 'Pages').click();
  await captureLandscape(page, 'viewer-pages');
  await captureScreen(page, 'viewer-pages');
  await page.getByRole('tab', { name: 'Bookmarks' }).click();
  await captureScreen(page, 'viewer-bookmarks');
  await getButton(page, 'Close').click();

  await getButton(page, 'Find').click();
  await getTextField(page, 'Find in document').fill('mm centres');
  await expect(getText(page, /^1 of \d+$/)).toBeVisible();
  await captureScreen(page, 'viewer-find');
  await captureLandscape(page, 'viewer-find');
});

test('downloading, cancelled, offline and damaged', async ({
  openApp,
  manager,
}) => {
  const plan = await uploadRevisedPlan(manager, (await createSite(manager)).id);
  const fileUrl = `**/media/${plan.mediaId}`;
  const page = await openApp(manager);
  await openDocuments(page, 'Plans & specs');
  await page.route(fileUrl, () => undefined);
  await page.getByRole('button', { name: PLAN_NAME }).click();
  await captureScreen(page, 'viewer-downloading');

  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'viewer-cancelled');

  await page.route(fileUrl, route =>
    route.fulfill({ body: Buffer.alloc(plan.sizeBytes) }),
  );
  await getButton(page, 'Download').click();
  await expect(getText(page, 'This file is damaged')).toBeVisible();
  await captureScreen(page, 'viewer-damaged');

  await page.unrouteAll();
  await setAirplaneMode(page, true);
  await getButton(page, 'Download again').click();
  await expect(getText(page, 'Rev C isn’t saved on this phone')).toBeVisible();
  await captureScreen(page, 'viewer-not-saved');
});

test('long names', async ({ openApp, manager }) => {
  const content = await writeGroundFloorPlan('C');
  const document = await createDocument(
    manager,
    (await createSite(manager)).id,
    {
      title: LONG_TITLE,
      category: 'plan',
      content,
    },
  );
  await addDocumentVersion(manager, document, {
    content,
    revisionLabel: 'P02-IFC',
    note: 'Bathroom wall moved 300 east to suit the revised hydraulic layout',
  });
  const page = await openApp(manager);
  await openDocuments(page, 'Plans & specs');
  await openDocument(page, PLAN_NAME);
  await getButton(page, /Show versions/).click();
  await captureScreen(page, 'viewer-versions-long');

  await getButton(page, /^Version 1/).click();
  await waitUntilSharp(getViewerFrame(page));
  await getButton(page, 'Rotate').click();
  await captureScreen(page, 'viewer-superseded-rotated');
});
