import { postEvent } from '../bridge';
import type {
  DocumentSource,
  RenderRequest,
} from '../documents/DocumentSource';
import { getArea } from '../geometry';
import type { PagePlacement } from '../viewport/placement';
import type { Viewport } from '../viewport/Viewport';
import { PageTiles, type Tile } from './PageTiles';
import {
  buildCenterPixelRequest,
  buildDetailRequest,
  buildPreviewRequest,
} from './requests';

/** How many pages either side of the visible ones keep their previews. */
const RETAINED_PAGE_DISTANCE = 2;
/** A little over US Legal, in square points. A larger page is a drawing, too slow to prefetch. */
const MAX_PREFETCH_PAGE_AREA = 650_000;

interface RenderJob {
  request: RenderRequest;
  storeTile(tile: Tile): void;
}

/**
 * Renders what the view lacks, one job at a time. A render blocks its worker, so each job is chosen
 * only when the one before it has finished, from the view as it is then.
 */
export class RenderScheduler {
  private readonly tilesByPageIndex = new Map<number, PageTiles>();
  private readonly failedPageIndexes = new Set<number>();
  private lastRenderedPageIndex: number | null = null;
  private isSettled = false;
  private isRunning = false;

  constructor(
    private readonly source: DocumentSource,
    private readonly viewport: Viewport,
    private readonly onChange: () => void,
  ) {}

  /** Details would be stale on arrival while the view moves, so they wait for `isSettled`. */
  renderView({ isSettled }: { isSettled: boolean }): void {
    this.isSettled = isSettled;
    if (!this.isRunning) {
      void this.runJobs();
    }
  }

  listTiles(page: PagePlacement): Tile[] {
    const tiles = this.tilesByPageIndex.get(page.pageIndex);
    const view = this.buildViewRequest(page);
    return tiles && view ? tiles.listTiles(view) : [];
  }

  isViewSharp(): boolean {
    return this.viewport
      .listVisiblePages()
      .every(
        page =>
          !this.buildPreviewJob(page) && !this.buildDetailJob(page, 'view'),
      );
  }

  private async runJobs(): Promise<void> {
    this.isRunning = true;
    for (let job = this.findNextJob(); job; job = this.findNextJob()) {
      await this.runJob(job);
      this.freeHiddenTiles();
    }
    this.isRunning = false;
  }

  private async runJob({ request, storeTile }: RenderJob): Promise<void> {
    this.lastRenderedPageIndex = request.pageIndex;
    try {
      const bitmap = await this.source.renderRegion(request);
      const wasViewSharp = this.isViewSharp();
      storeTile({ ...request, bitmap });
      if (!wasViewSharp) {
        this.onChange();
      }
    } catch (error) {
      console.warn(`cannot render pageIndex ${request.pageIndex}`, error);
      this.failedPageIndexes.add(request.pageIndex);
      postEvent({ type: 'pageFailed', pageIndex: request.pageIndex });
      this.onChange();
    }
  }

  /** In order of urgency: the current page, the other visible pages, then what a gesture would need. */
  private findNextJob(): RenderJob | undefined {
    const currentPage = this.viewport.getCurrentPage();
    const pages = [
      currentPage,
      ...this.viewport.listVisiblePages(),
      ...this.listPrefetchPages(),
    ];
    const jobs = this.isSettled
      ? [
          ...pages.flatMap(page => [
            this.buildPreviewJob(page),
            this.buildDetailJob(page, 'view'),
          ]),
          this.buildDetailJob(currentPage, 'margin'),
          this.buildWarmUpJob(currentPage),
        ]
      : pages.map(page => this.buildPreviewJob(page));
    return jobs.find(job => job !== null);
  }

  private listPrefetchPages(): PagePlacement[] {
    return this.viewport
      .listVisiblePages()
      .flatMap(({ pageIndex }) => [pageIndex + 1, pageIndex - 1])
      .filter(pageIndex => {
        const size = this.source.pageSizes[pageIndex];
        return size && getArea(size) <= MAX_PREFETCH_PAGE_AREA;
      })
      .map(pageIndex => this.viewport.getPage(pageIndex));
  }

  private buildPreviewJob(page: PagePlacement): RenderJob | null {
    const { pageIndex } = page;
    if (
      this.tilesByPageIndex.has(pageIndex) ||
      this.failedPageIndexes.has(pageIndex)
    ) {
      return null;
    }
    return {
      request: buildPreviewRequest(page, this.viewport.getPosition().zoom),
      storeTile: tile =>
        this.tilesByPageIndex.set(pageIndex, new PageTiles(tile)),
    };
  }

  private buildDetailJob(
    page: PagePlacement,
    area: 'view' | 'margin',
  ): RenderJob | null {
    const tiles = this.tilesByPageIndex.get(page.pageIndex);
    const view = this.buildViewRequest(page);
    if (!tiles || !view || this.failedPageIndexes.has(page.pageIndex)) {
      return null;
    }
    const region =
      area === 'view'
        ? tiles.findMissingRegion(view)
        : tiles.findMissingMargin(view);
    return (
      region && {
        request: { ...view, region },
        storeTile: tile => tiles.addDetail(tile, view),
      }
    );
  }

  /**
   * Rendering another page closes `page`. Rendering one pixel of it parses it again, and decodes it
   * if it is a scan, so that the next zoom waits for neither.
   */
  private buildWarmUpJob({
    pageIndex,
    pageSize,
  }: PagePlacement): RenderJob | null {
    if (
      this.lastRenderedPageIndex === pageIndex ||
      this.failedPageIndexes.has(pageIndex)
    ) {
      return null;
    }
    return {
      request: buildCenterPixelRequest(pageIndex, pageSize),
      storeTile: tile => tile.bitmap.close(),
    };
  }

  private buildViewRequest(page: PagePlacement): RenderRequest | null {
    const visibleRect = this.viewport.getVisibleRect(page);
    return visibleRect && buildDetailRequest(page, visibleRect);
  }

  private freeHiddenTiles(): void {
    const pagesInUse = [
      this.viewport.getCurrentPage(),
      ...this.viewport.listVisiblePages(),
    ];
    for (const [pageIndex, tiles] of this.tilesByPageIndex) {
      const distance = Math.min(
        ...pagesInUse.map(page => Math.abs(page.pageIndex - pageIndex)),
      );
      if (distance > RETAINED_PAGE_DISTANCE) {
        tiles.freeBitmaps();
        this.tilesByPageIndex.delete(pageIndex);
      } else if (distance > 0) {
        tiles.freeDetails();
      }
    }
  }
}
