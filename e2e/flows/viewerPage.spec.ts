/** The built viewer page by itself, loaded from `file://` with the network off, as on a phone. */

import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { getFileAccessLaunchOptions } from '../../dev/chromium';
import { writePdf } from '../../dev/sampleDocuments/pdf';
import { VIEWER_PAGE_PATH } from '../../viewer/buildViewer';
import { writeImageGridPage, writeJpeg2000Page } from '../fixtures/imagePages';
import { countPixels, waitUntilSharp } from '../support/viewer';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const RED = [255, 0, 0];

test.use({
  launchOptions: getFileAccessLaunchOptions(),
  offline: true,
  hasTouch: true,
});

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    window.events = [];
    window.ReactNativeWebView = {
      postMessage: message => window.events.push(JSON.parse(message)),
    };
  });
  await page.goto(pathToFileURL(VIEWER_PAGE_PATH).href);
});

/** One point of this page is one pixel of the screen. It has a 10 by 10 square at its centre. */
function writeSquarePage(drawMore = _pdf => undefined) {
  return writePdf({ size: [390, 390], margin: 0 }, pdf => {
    pdf.rect(190, 190, 10, 10).fill('black');
    drawMore(pdf);
  });
}

function sendCommand(page, command, targetName = 'window') {
  return page.evaluate(
    ([name, data]) =>
      window[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(command)],
  );
}

async function sendFile(
  page,
  content,
  { mimeType = 'application/pdf', targetName } = {},
) {
  const filePath = test.info().outputPath('document');
  await writeFile(filePath, content);
  const file = { uri: pathToFileURL(filePath).href, mimeType };
  await sendCommand(
    page,
    { type: 'open', file, olderFile: null, position: null },
    targetName,
  );
}

async function openFile(page, content, options?) {
  await sendFile(page, content, options);
  await waitUntilSharp(page);
}

function getLastEvent(page, eventType) {
  return page.evaluate(
    type => window.events.findLast(event => event.type === type),
    eventType,
  );
}

async function getPosition(page) {
  return (await getLastEvent(page, 'positionChanged')).position;
}

/** Each of `frames` gives every finger's horizontal offset from the centre, 16 ms after the last. */
async function performTouch(page, frames) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const dispatchTouch = (type, offsets, frameIndex) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: startSeconds + frameIndex * 0.016,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 422,
      })),
    });
  for (const [index, offsets] of frames.entries()) {
    await dispatchTouch(
      index === 0 ? 'touchStart' : 'touchMove',
      offsets,
      index,
    );
  }
  await dispatchTouch('touchEnd', [], frames.length);
}

function pinchTo16x(page) {
  return performTouch(page, [
    [-10, 10],
    [-80, 80],
    [-160, 160],
  ]);
}

test.describe('the viewer page from file:// with the network off @documents', () => {
  for (const [platform, targetName] of [
    ['Android', 'document'],
    ['iOS', 'window'],
  ]) {
    test(`draws a PDF that is sent as on ${platform}`, async ({ page }) => {
      await openFile(page, await writeSquarePage(), { targetName });

      expect(await countPixels(page, BLACK)).toBe(10 * 10);
    });
  }

  test('draws an image', async ({ page }) => {
    const dataUrl = await page.evaluate(() => {
      const context = document.createElement('canvas').getContext('2d');
      context.fillStyle = 'red';
      context.fillRect(0, 0, 300, 150);
      return context.canvas.toDataURL();
    });

    await openFile(page, Buffer.from(dataUrl.split(',')[1], 'base64'), {
      mimeType: 'image/png',
    });

    expect(await countPixels(page, RED)).toBe(390 * 195);
  });

  test('draws an empty page', async ({ page }) => {
    await openFile(page, await writePdf({ size: [390, 390] }, () => undefined));

    expect(await countPixels(page, WHITE)).toBe(390 * 390);
    expect(await getLastEvent(page, 'pageFailed')).toBeUndefined();
  });

  test('draws markups', async ({ page }) => {
    await openFile(
      page,
      await writeSquarePage(pdf =>
        pdf.rectAnnotation(20, 20, 50, 50, { color: 'red', IC: [1, 0, 0] }),
      ),
    );

    expect(await countPixels(page, RED)).toBe(50 * 50);
  });

  test('reports a damaged file', async ({ page }) => {
    await sendFile(page, '%PDF-1.7 and nothing else');

    await expect.poll(() => getLastEvent(page, 'openFailed')).toBeDefined();
  });

  test('is sharp after a pinch to 16x', async ({ page }) => {
    await openFile(page, await writeSquarePage());

    await pinchTo16x(page);

    // An enlarged preview would have grey edges, and so fewer black pixels.
    await expect.poll(() => countPixels(page, BLACK)).toBe(160 * 160);
  });

  test('has no seams between tiles', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 2000 });
    await openFile(
      page,
      await writeSquarePage(pdf => pdf.rect(0, 0, 390, 390).fill('red')),
    );

    await pinchTo16x(page);
    await waitUntilSharp(page);

    expect(await countPixels(page, RED)).toBe(390 * 2000);
  });

  test('has no seams in the preview of a grid of images', async ({ page }) => {
    await page.setViewportSize({ width: 1200, height: 1400 });

    await openFile(page, await writeImageGridPage());

    expect(await countPixels(page, BLACK)).toBe(900 * 900);
  });

  test('draws a JPEG 2000 scan at its full resolution', async ({ page }) => {
    await openFile(page, await writeJpeg2000Page());

    await pinchTo16x(page);

    // At any lower resolution, the columns would merge into grey.
    await expect.poll(() => countPixels(page, BLACK)).toBe((390 * 844) / 2);
  });

  test('zooms in on a double tap', async ({ page }) => {
    await openFile(page, await writeSquarePage());

    await page.mouse.dblclick(195, 422);

    await expect.poll(() => getPosition(page)).toMatchObject({ zoom: 3 });
  });

  test('keeps moving after a flick', async ({ page }) => {
    await openFile(page, await writeSquarePage());
    await pinchTo16x(page);

    await performTouch(page, [[60], [30], [0], [-30], [-60]]);

    const getPanDistance = async () =>
      ((await getPosition(page)).center.x - 0.5) * 390 * 16;
    await expect.poll(getPanDistance).toBeGreaterThan(2 * 120);
  });

  test('finds text on a page that has /Rotate 90', async ({ page }) => {
    const content = await writeSquarePage(pdf => {
      pdf.page.dictionary.data.Rotate = 90;
      pdf.fontSize(2).text('SUMP', 97, 100);
    });
    await openFile(page, content);

    await sendCommand(page, { type: 'search', query: 'sump' });

    await expect
      .poll(async () => (await getPosition(page)).center)
      .toEqual({
        x: expect.closeTo(1 - 100 / 390),
        y: expect.closeTo(100 / 390),
      });
  });

  test('has a security policy that allows local files only', async ({
    page,
  }) => {
    const policy = await page
      .locator('meta[http-equiv]')
      .getAttribute('content');

    expect(policy.split('; ')).toEqual(
      expect.arrayContaining(["default-src 'none'", 'connect-src file: blob:']),
    );
  });
});
