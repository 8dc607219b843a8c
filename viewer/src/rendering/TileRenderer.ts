import type {
  DocumentSource,
  PageImage,
  RenderRequest,
} from '../documents/DocumentSource';
import { splitRect } from '../geometry';
import type { PagePlacement } from '../viewport/placement';
import { chooseTileSize } from './chooseTileSize';
import type { Tile } from './PageTiles';
import { buildCenterPixelRequest, buildJpeg2000Request } from './requests';

/** Turns requests into tiles, in the way that suits the images on each page. */
export class TileRenderer {
  private readonly imagesByPageIndex = new Map<number, PageImage[]>();
  /** The source keeps this page open. Any other can lose its decoded images at any time. */
  private retainedPageIndex: number | null = null;
  private isRetainedPageRendered = false;
  private isRetainedJpeg2000Decoded = false;

  constructor(private readonly source: DocumentSource) {}

  retainPage(pageIndex: number): void {
    if (pageIndex !== this.retainedPageIndex) {
      this.retainedPageIndex = pageIndex;
      this.isRetainedPageRendered = false;
      this.isRetainedJpeg2000Decoded = false;
      this.source.retainPage(pageIndex);
    }
  }

  async renderTile(request: RenderRequest): Promise<Tile> {
    this.isRetainedPageRendered ||=
      request.pageIndex === this.retainedPageIndex;
    return { ...request, bitmap: await this.source.renderRegion(request) };
  }

  async renderDetails(request: RenderRequest): Promise<Tile[]> {
    const images = await this.listImages(request.pageIndex);
    await this.decodeJpeg2000(request.pageIndex, images);
    return Promise.all(
      splitRect(request.region, chooseTileSize(images)).map(region =>
        this.renderTile({ ...request, region }),
      ),
    );
  }

  isPageWarm(pageIndex: number): boolean {
    return (
      pageIndex === this.retainedPageIndex &&
      this.isRetainedPageRendered &&
      this.imagesByPageIndex.has(pageIndex)
    );
  }

  /** Parses the page, and decodes it if it is a scan, so that the next zoom waits for neither. */
  async warmUpPage({ pageIndex, pageSize }: PagePlacement): Promise<void> {
    await this.listImages(pageIndex);
    if (!this.isRetainedPageRendered) {
      await this.decodeImages(buildCenterPixelRequest(pageIndex, pageSize));
    }
  }

  private async listImages(pageIndex: number): Promise<PageImage[]> {
    const images =
      this.imagesByPageIndex.get(pageIndex) ??
      (await this.source.listImages(pageIndex));
    this.imagesByPageIndex.set(pageIndex, images);
    return images;
  }

  private async decodeJpeg2000(pageIndex: number, images: PageImage[]) {
    const request = buildJpeg2000Request(pageIndex, images);
    const isRetained = pageIndex === this.retainedPageIndex;
    if (!request || (isRetained && this.isRetainedJpeg2000Decoded)) {
      return;
    }
    await this.decodeImages(request);
    this.isRetainedJpeg2000Decoded ||= isRetained;
  }

  /** Renders `request` only so that the source decodes and caches the images in its region. */
  private async decodeImages(request: RenderRequest): Promise<void> {
    const { bitmap } = await this.renderTile(request);
    bitmap.close();
  }
}
