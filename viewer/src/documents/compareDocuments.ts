import { consumeBitmap } from '../dom';
import { findLargestSize, scaleToPixels } from '../geometry';
import type { DocumentSource, RenderRequest } from './DocumentSource';
import { createWhitePixels, overlayPixels } from './overlayPixels';

/** Overlays two documents page by page. A page that only one has is wholly added or removed. */
export function compareDocuments(
  older: DocumentSource,
  newer: DocumentSource,
): DocumentSource {
  const removedPageSizes = older.pageSizes.slice(newer.pageSizes.length);
  const listSources = (pageIndex: number) =>
    [older, newer].filter(source => pageIndex < source.pageSizes.length);
  return {
    ...newer,
    pageSizes: [...newer.pageSizes, ...removedPageSizes],
    retainPage(pageIndex) {
      older.retainPage(pageIndex);
      newer.retainPage(pageIndex);
    },
    async warmUpPage(pageIndex) {
      await Promise.all(
        listSources(pageIndex).map(source => source.warmUpPage(pageIndex)),
      );
    },
    async getTileSize(pageIndex) {
      const tileSizes = await Promise.all(
        listSources(pageIndex).map(source => source.getTileSize(pageIndex)),
      );
      return findLargestSize(tileSizes.filter(size => size !== null)) ?? null;
    },
    async renderRegion(request) {
      const [olderPixels, newerPixels] = await Promise.all([
        renderFittedPixels(older, request),
        renderFittedPixels(newer, request),
      ]);
      const pixels = overlayPixels(olderPixels, newerPixels);
      return createImageBitmap(new ImageData(pixels, request.region.width));
    },
  };
}

/** Fits the page inside `request.scaledSize`, so that an A3 print lines up with its A1 original. */
async function renderFittedPixels(
  source: DocumentSource,
  request: RenderRequest,
): Promise<Uint8ClampedArray> {
  const { width, height } = request.region;
  const pageSize = source.pageSizes[request.pageIndex];
  if (!pageSize) {
    return createWhitePixels(width * height);
  }
  const scale = Math.min(
    request.scaledSize.width / pageSize.width,
    request.scaledSize.height / pageSize.height,
  );
  const scaledSize = scaleToPixels(pageSize, scale);
  const bitmap = await source.renderRegion({ ...request, scaledSize });
  return consumeBitmap(
    bitmap,
    context => context.getImageData(0, 0, width, height).data,
  );
}
