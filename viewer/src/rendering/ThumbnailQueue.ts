import { postEvent } from '../bridge';
import type { DocumentSource } from '../documents/DocumentSource';
import { consumeBitmap } from '../dom';
import { scaleToPixels, toRect } from '../geometry';

const THUMBNAIL_EDGE_PIXELS = 360;
const JPEG_QUALITY = 0.8;

/** Renders page thumbnails for the app, one at a time, so that the view never waits long. */
export class ThumbnailQueue {
  private pendingPageIndexes: number[] = [];
  private isRunning = false;

  constructor(private readonly source: DocumentSource) {}

  /** Replaces the pending pages, which have scrolled out of the app's list. */
  async renderThumbnails(pageIndexes: number[]): Promise<void> {
    this.pendingPageIndexes = pageIndexes;
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (this.pendingPageIndexes[0] !== undefined) {
      const pageIndex = this.pendingPageIndexes[0];
      try {
        const uri = await this.renderDataUri(pageIndex);
        postEvent({ type: 'thumbnailRendered', pageIndex, uri });
      } catch {
        postEvent({ type: 'pageFailed', pageIndex });
      }
      this.pendingPageIndexes = this.pendingPageIndexes.filter(
        pendingIndex => pendingIndex !== pageIndex,
      );
    }
    this.isRunning = false;
  }

  private async renderDataUri(pageIndex: number): Promise<string> {
    const pageSize = this.source.pageSizes[pageIndex];
    if (!pageSize) {
      throw new RangeError(`no page at pageIndex ${pageIndex}`);
    }
    const scale =
      THUMBNAIL_EDGE_PIXELS / Math.max(pageSize.width, pageSize.height);
    const scaledSize = scaleToPixels(pageSize, scale);
    const bitmap = await this.source.renderRegion({
      pageIndex,
      scaledSize,
      region: toRect(scaledSize),
    });
    return consumeBitmap(bitmap, context =>
      context.canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    );
  }
}
