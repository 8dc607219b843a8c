/** The worker's code on the real PDFium, in Node. */

import { readFile } from 'node:fs/promises';
import { mock } from 'node:test';
import { expect, test } from '@playwright/test';
import { writeGroundFloorPlan } from '../../dev/sampleDocuments';
import { buildJpeg2000Region } from '../../viewer/src/worker/jpeg2000';
import { PdfDocument } from '../../viewer/src/worker/PdfDocument';
import { loadPdfium } from '../../viewer/src/worker/pdfium';
import { writeImageGridPage, writeJpeg2000Page } from '../fixtures/imagePages';

const PREVIEW_SIZE = { width: 1200, height: 1200 };
const DETAIL_SIZE = { width: 300, height: 200 };
const PREVIEW_REQUEST = {
  pageIndex: 0,
  scaledSize: PREVIEW_SIZE,
  region: { x: 0, y: 0, ...PREVIEW_SIZE },
};
const DETAIL_REQUEST = {
  ...PREVIEW_REQUEST,
  region: { x: 0, y: 0, ...DETAIL_SIZE },
};

test.beforeAll(() => {
  globalThis.ImageData = mock.fn();
  globalThis.createImageBitmap = async () => ({ close: mock.fn() });
});

async function openDocument(content) {
  const api = await loadPdfium(
    await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')),
  );
  const createBitmap = mock.method(api, 'FPDFBitmap_CreateEx');
  return {
    api,
    pdf: new PdfDocument(api, content),
    listBitmapSizes: () =>
      createBitmap.mock.calls.map(({ arguments: [width, height] }) => ({
        width,
        height,
      })),
  };
}

test.describe('the preview of a grid of images @documents', () => {
  test('is drawn in tiles no larger than an image', async () => {
    const { pdf, listBitmapSizes } = await openDocument(
      await writeImageGridPage(),
    );
    pdf.retainPage(0);

    await pdf.renderRegion(PREVIEW_REQUEST);

    expect(listBitmapSizes()).toEqual(
      Array(9).fill({ width: 400, height: 400 }),
    );
  });

  test('is drawn whole if its page is not retained', async () => {
    const { pdf, listBitmapSizes } = await openDocument(
      await writeImageGridPage(),
    );

    await pdf.renderRegion(PREVIEW_REQUEST);

    expect(listBitmapSizes()).toEqual([PREVIEW_SIZE]);
  });
});

test('the preview of a vector drawing does not wait for its image list @documents', async () => {
  const { api, pdf } = await openDocument(await writeGroundFloorPlan('B'));
  const getObject = mock.method(api, 'FPDFPage_GetObject');
  pdf.retainPage(0);

  await pdf.renderRegion(PREVIEW_REQUEST);

  expect(getObject.mock.callCount()).toBe(1);
});

test.describe('a JPEG 2000 scan @documents', () => {
  test('is decoded in full once, before the first detail', async () => {
    const { pdf, listBitmapSizes } = await openDocument(
      await writeJpeg2000Page(),
    );

    for (const request of [PREVIEW_REQUEST, DETAIL_REQUEST, DETAIL_REQUEST]) {
      await pdf.renderRegion(request);
    }

    expect(listBitmapSizes()).toEqual([
      PREVIEW_SIZE,
      { width: 2080, height: 1 },
      DETAIL_SIZE,
      DETAIL_SIZE,
    ]);
  });

  test('is decoded at half resolution if it is too large', () => {
    const { scaledSize } = buildJpeg2000Region([
      { width: 9361, height: 6622, isJpeg2000: true },
    ]);

    expect(scaledSize).toEqual({ width: 4680, height: 1 });
  });
});

test.describe('warmUpPage @documents', () => {
  test('draws one pixel', async () => {
    const { pdf, listBitmapSizes } = await openDocument(
      await writeJpeg2000Page(),
    );

    pdf.warmUpPage(0);

    expect(listBitmapSizes()).toEqual([{ width: 1, height: 1 }]);
  });

  test('skips a page that was just rendered', async () => {
    const { pdf, listBitmapSizes } = await openDocument(
      await writeJpeg2000Page(),
    );
    await pdf.renderRegion(PREVIEW_REQUEST);

    pdf.warmUpPage(0);

    expect(listBitmapSizes()).toEqual([PREVIEW_SIZE]);
  });
});
