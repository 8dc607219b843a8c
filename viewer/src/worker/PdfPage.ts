import { chooseTileSize } from '../documents/chooseTileSize';
import type { PageRegion } from '../documents/DocumentSource';
import { getArea, type Size } from '../geometry';
import { buildJpeg2000Region } from './jpeg2000';
import { listPageImages, startsWithImage, type PageImage } from './pageImages';
import type { Pdfium } from './pdfium';
import { renderPageRegion } from './renderPageRegion';

const CENTER_PIXEL: PageRegion = {
  scaledSize: { width: 1000, height: 1000 },
  region: { x: 500, y: 500, width: 1, height: 1 },
};

/** A parsed page. PDFium caches its decoded images until it is closed. */
export class PdfPage {
  readonly handle: number;
  private images: PageImage[] | null = null;
  private isRendered = false;
  private isJpeg2000Decoded = false;

  constructor(
    private readonly api: Pdfium,
    document: number,
    pageIndex: number,
  ) {
    this.handle = api.FPDF_LoadPage(document, pageIndex);
    if (!this.handle) {
      throw new Error(`FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
  }

  getTileSize(): Size | null {
    return chooseTileSize(this.listImages());
  }

  renderRegion(
    request: PageRegion,
    { isRetained }: { isRetained: boolean },
  ): Promise<ImageBitmap> {
    const isWholePage = getArea(request.region) >= getArea(request.scaledSize);
    if (!isWholePage && !this.isJpeg2000Decoded) {
      this.decodeJpeg2000();
    }
    this.isRendered = true;
    // Tiles fill the image cache, which on a page that is about to close only raises peak memory.
    // `startsWithImage` keeps `listPageImages` from delaying the preview of a vector drawing.
    const isTiled = isRetained && startsWithImage(this.api, this.handle);
    const tileSize = isTiled ? this.getTileSize() : null;
    return renderPageRegion(this.api, this.handle, request, {
      tileSize: tileSize ?? request.region,
      cachesAllImages: isRetained,
    });
  }

  /** Decodes the image at the centre, which on a scan is the whole page. */
  warmUpImageCache(): void {
    if (!this.isRendered) {
      this.isRendered = true;
      this.decodeImages(CENTER_PIXEL);
    }
  }

  closePage(): void {
    this.api.FPDF_ClosePage(this.handle);
  }

  private listImages(): PageImage[] {
    this.images ??= listPageImages(this.api, this.handle);
    return this.images;
  }

  private decodeJpeg2000(): void {
    const row = buildJpeg2000Region(this.listImages());
    if (row) {
      this.decodeImages(row);
    }
    this.isJpeg2000Decoded = true;
  }

  /** Renders `request` only so that PDFium decodes and caches the images in its region. */
  private decodeImages(request: PageRegion): void {
    void renderPageRegion(this.api, this.handle, request, {
      tileSize: request.region,
      cachesAllImages: true,
    }).then(bitmap => bitmap.close());
  }
}
