import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';
import type { ApiUser } from '../../dev/actions/accounts';
import {
  addDocumentVersion,
  createDocument,
} from '../../dev/actions/documents';
import {
  knownDimension,
  writeGroundFloorPlan,
} from '../../dev/sampleDocuments';
import { getButton, getText, getTextField } from './phone';

/** The viewer page: the app's frame, or a page of its own. */
type ViewerFrame = FrameLocator | Page;

export const PLAN_NAME = 'Ground floor plan';

/** Uploads the ground floor plan as revision B, then as revision C. */
export async function uploadRevisedPlan(manager: ApiUser, siteId: string) {
  const document = await createDocument(manager, siteId, {
    title: `A-101 ${PLAN_NAME}`,
    category: 'plan',
    content: await writeGroundFloorPlan('B'),
    revisionLabel: 'B',
  });
  return addDocumentVersion(manager, document, {
    content: await writeGroundFloorPlan('C'),
    revisionLabel: 'C',
  });
}

export function getViewerFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="Document"]');
}

export async function waitUntilSharp(frame: ViewerFrame) {
  await expect(frame.locator('#pages')).toHaveAttribute('aria-busy', 'false');
}

/** Opens a document from the list that is on the screen, and waits until it is drawn. */
export async function openDocument(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await waitUntilSharp(getViewerFrame(page));
}

export function toggleTool(page: Page, name: 'Measure' | 'Compare') {
  return page.getByRole('switch', { name }).click();
}

/** Drags a measuring handle to `point`, in PDF points on a sample sheet that is fitted to the width. */
export async function dragHandle(page: Page, name: 'start' | 'end', point) {
  const frame = getViewerFrame(page);
  const canvas = frame.locator('#pages');
  const { width, height } = knownDimension.pageSize;
  const scale = (await canvas.boundingBox()).width / width;
  const sheetCenter = await getCenter(canvas);
  const handleCenter = await getCenter(frame.locator(`#measure-${name}`));
  await page.mouse.move(handleCenter.x, handleCenter.y);
  await page.mouse.down();
  await page.mouse.move(
    sheetCenter.x + (point.x - width / 2) * scale,
    sheetCenter.y + (point.y - height / 2) * scale,
  );
  await page.mouse.up();
}

export async function calibrateOnKnownDimension(page: Page) {
  await dragHandle(page, 'start', knownDimension.start);
  await dragHandle(page, 'end', knownDimension.end);
  await getButton(page, 'Enter its length').click();
  await getTextField(page, 'Printed length').fill(
    String(knownDimension.lengthMm),
  );
  await getButton(page, 'Set scale').click();
  await expect(getText(page, 'Printed length')).toBeHidden();
}

/** Counts the pixels on the screen that are close to an RGB colour. */
export function countPixels(frame: ViewerFrame, color: readonly number[]) {
  return frame.locator('#pages').evaluate((canvas: HTMLCanvasElement, rgb) => {
    const { data } = canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height);
    const expectedPixel = [...rgb, 255];
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      if (
        expectedPixel.every(
          (value, channel) => Math.abs(data[offset + channel] - value) < 24,
        )
      ) {
        pixelCount++;
      }
    }
    return pixelCount;
  }, color);
}

async function getCenter(locator: Locator) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
