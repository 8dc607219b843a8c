import type {
  DocumentSource,
  RenderRequest,
} from '../documents/DocumentSource';
import { splitRect, type Size } from '../geometry';
import type { PagePlacement } from '../viewport/placement';
import { chooseTileSize } from './chooseTileSize';
import type { Tile } from './PageTiles';
import { buildCenterPixelRequest } from './requests';

/** Turns requests into tiles of the size that suits each page. */
export class TileRenderer {
  private readonly tileSizesByPageIndex = new Map<number, Size>();
  private currentPageIndex: number | null = null;
  private warmPageIndex: number | null = null;

  constructor(private readonly source: DocumentSource) {}

  setCurrentPage(pageIndex: number): void {
    if (pageIndex !== this.currentPageIndex) {
      this.currentPageIndex = pageIndex;
      this.warmPageIndex = null;
      this.source.retainPage(pageIndex);
    }
  }

  async renderTile(request: RenderRequest): Promise<Tile> {
    return { ...request, bitmap: await this.source.renderRegion(request) };
  }

  async renderTiles(request: RenderRequest): Promise<Tile[]> {
    const tileSize = await this.getTileSize(request.pageIndex);
    return Promise.all(
      splitRect(request.region, tileSize).map(region =>
        this.renderTile({ ...request, region }),
      ),
    );
  }

  isPageWarm(pageIndex: number): boolean {
    return this.warmPageIndex === pageIndex;
  }

  /**
   * Rendering one pixel parses the page, chooses its tile size and decodes it if it is a scan, so
   * that the next zoom waits for none of these.
   */
  async warmUpPage({ pageIndex, pageSize }: PagePlacement): Promise<void> {
    this.warmPageIndex = pageIndex;
    const request = buildCenterPixelRequest(pageIndex, pageSize);
    for (const tile of await this.renderTiles(request)) {
      tile.bitmap.close();
    }
  }

  private async getTileSize(pageIndex: number): Promise<Size> {
    const tileSize =
      this.tileSizesByPageIndex.get(pageIndex) ??
      chooseTileSize(await this.source.listImageSizes(pageIndex));
    this.tileSizesByPageIndex.set(pageIndex, tileSize);
    return tileSize;
  }
}
