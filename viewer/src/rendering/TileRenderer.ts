import type {
  DocumentSource,
  RenderRequest,
} from '../documents/DocumentSource';
import { splitRect, type Size } from '../geometry';
import type { Tile } from './PageTiles';

/** A third of a phone's screen. PDFium's buffers grow with the tile, and its heap never shrinks. */
const DEFAULT_TILE_SIZE = { width: 1280, height: 900 };

/** Turns requests into tiles of the size that suits each page. */
export class TileRenderer {
  private readonly tileSizesByPageIndex = new Map<number, Size>();
  /** The source keeps this page open. Any other can lose its decoded images at any time. */
  private retainedPageIndex: number | null = null;
  private isRetainedPageWarm = false;

  constructor(private readonly source: DocumentSource) {}

  retainPage(pageIndex: number): void {
    if (pageIndex !== this.retainedPageIndex) {
      this.retainedPageIndex = pageIndex;
      this.isRetainedPageWarm = false;
      this.source.retainPage(pageIndex);
    }
  }

  async renderTile(request: RenderRequest): Promise<Tile> {
    return { ...request, bitmap: await this.source.renderRegion(request) };
  }

  async renderDetails(request: RenderRequest): Promise<Tile[]> {
    const tileSize = await this.getTileSize(request.pageIndex);
    return Promise.all(
      splitRect(request.region, tileSize).map(region =>
        this.renderTile({ ...request, region }),
      ),
    );
  }

  isPageWarm(pageIndex: number): boolean {
    return pageIndex === this.retainedPageIndex && this.isRetainedPageWarm;
  }

  /** Prepares the retained page, so that the next zoom waits only for its tiles. */
  async warmUpPage(pageIndex: number): Promise<void> {
    await this.getTileSize(pageIndex);
    await this.source.warmUpPage(pageIndex);
    this.isRetainedPageWarm = true;
  }

  private async getTileSize(pageIndex: number): Promise<Size> {
    const tileSize =
      this.tileSizesByPageIndex.get(pageIndex) ??
      (await this.source.getTileSize(pageIndex)) ??
      DEFAULT_TILE_SIZE;
    this.tileSizesByPageIndex.set(pageIndex, tileSize);
    return tileSize;
  }
}
