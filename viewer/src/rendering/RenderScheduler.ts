import { postEvent } from '../bridge';
import type {
  DocumentSource,
  RenderRequest,
} from '../documents/DocumentSource';
import { getArea, type Point } from '../geometry';
import type { PagePlacement } from '../viewport/placement';
import type { Viewport } from '../viewport/Viewport';
import { getMarginRect, getPanOffset } from './margin';
import { PageTiles, type Tile } from './PageTiles';
import { buildDetailRequest, buildPreviewRequest } from './requests';
import { TileRenderer } from './TileRenderer';

/** How many pages either side of the visible ones keep their previews. */
const MAX_CACHED_PAGE_DISTANCE = 2;
/** A little over US Legal, in square points. A larger page is a drawing, too slow to prefetch. */
const MAX_PREFETCH_PAGE_AREA = 650_000;

interface RenderJob {
  pageIndex: number;
  run(): Promise<void>;
}

/**
 * Renders what the view lacks, one job at a time. A render blocks its worker, so each job is chosen
 * only when the one before it has finished, from the view as it is then.
 */
export class RenderScheduler {
  private readonly renderer: TileRenderer;
  private readonly tilesByPageIndex = new Map<number, PageTiles>();
  private readonly failedPageIndexes = new Set<number>();
  private lastSettledView: RenderRequest | null = null;
  /** The movement in progress, or else the last one. It is null unless that is a pan within a page. */
  private panOffset: Point | null = null;
  private isSettled = false;
  private isRunning = false;

  constructor(
    private readonly source: DocumentSource,
    private readonly viewport: Viewport,
    private readonly onChange: () => void,
  ) {
    this.renderer = new TileRenderer(source);
  }

  renderView({ isSettled }: { isSettled: boolean }): void {
    const view = this.buildViewRequest(this.viewport.getCurrentPage());
    this.isSettled = isSettled;
    if (isSettled) {
      this.lastSettledView = view;
    } else {
      this.panOffset = getPanOffset(this.lastSettledView, view);
    }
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
    const pages = this.viewport.listVisiblePages();
    return !this.findRunnableJob(this.listViewJobs(pages));
  }

  private async runJobs(): Promise<void> {
    this.isRunning = true;
    for (let job = this.findNextJob(); job; job = this.findNextJob()) {
      this.freeDistantTiles();
      this.renderer.retainPage(this.viewport.getCurrentPage().pageIndex);
      await this.runJob(job);
    }
    this.isRunning = false;
  }

  private async runJob({ pageIndex, run }: RenderJob): Promise<void> {
    try {
      await run();
    } catch (error) {
      console.warn(`cannot render pageIndex ${pageIndex}`, error);
      this.failedPageIndexes.add(pageIndex);
      postEvent({ type: 'pageFailed', pageIndex });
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
    if (this.isSettled) {
      return this.findRunnableJob([
        ...this.listViewJobs(pages),
        this.buildDetailJob(currentPage, 'margin'),
        this.buildWarmUpJob(currentPage),
      ]);
    }
    return this.findRunnableJob([
      ...pages.map(page => this.buildPreviewJob(page)),
      // During a zoom, a detail would have the wrong scale on arrival.
      this.panOffset && this.buildDetailJob(currentPage, 'view'),
      this.panOffset && this.buildDetailJob(currentPage, 'margin'),
    ]);
  }

  private findRunnableJob(jobs: (RenderJob | null)[]): RenderJob | undefined {
    return jobs
      .filter(job => job !== null)
      .find(job => !this.failedPageIndexes.has(job.pageIndex));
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

  private listViewJobs(pages: PagePlacement[]): (RenderJob | null)[] {
    return pages.flatMap(page => [
      this.buildPreviewJob(page),
      this.buildDetailJob(page, 'view'),
    ]);
  }

  private buildPreviewJob(page: PagePlacement): RenderJob | null {
    const { pageIndex } = page;
    if (this.tilesByPageIndex.has(pageIndex)) {
      return null;
    }
    const run = async () => {
      const { zoom } = this.viewport.getPosition();
      const request = buildPreviewRequest(page, zoom);
      const preview = await this.renderer.renderTile(request);
      this.tilesByPageIndex.set(pageIndex, new PageTiles(preview));
      this.onChange();
    };
    return { pageIndex, run };
  }

  private buildDetailJob(
    page: PagePlacement,
    area: 'view' | 'margin',
  ): RenderJob | null {
    const tiles = this.tilesByPageIndex.get(page.pageIndex);
    const view = this.buildViewRequest(page);
    if (!tiles || !view) {
      return null;
    }
    const bounds =
      area === 'view' ? view.region : getMarginRect(view, this.panOffset);
    const region = tiles.findMissingRegion({ ...view, region: bounds });
    if (!region) {
      return null;
    }
    const run = async () => {
      const details = await this.renderer.renderDetails({ ...view, region });
      const wasViewSharp = this.isViewSharp();
      details.forEach(detail => tiles.addDetail(detail));
      if (!wasViewSharp) {
        this.onChange();
      }
    };
    return { pageIndex: page.pageIndex, run };
  }

  private buildWarmUpJob(page: PagePlacement): RenderJob | null {
    const { pageIndex } = page;
    return this.renderer.isPageWarm(pageIndex)
      ? null
      : { pageIndex, run: () => this.renderer.warmUpPage(pageIndex) };
  }

  private buildViewRequest(page: PagePlacement): RenderRequest | null {
    const visibleRect = this.viewport.getVisibleRect(page);
    return visibleRect && buildDetailRequest(page, visibleRect);
  }

  private freeDistantTiles(): void {
    const pagesInUse = [
      this.viewport.getCurrentPage(),
      ...this.viewport.listVisiblePages(),
    ];
    for (const [pageIndex, tiles] of this.tilesByPageIndex) {
      const view = this.buildViewRequest(this.viewport.getPage(pageIndex));
      const distance = Math.min(
        ...pagesInUse.map(page => Math.abs(page.pageIndex - pageIndex)),
      );
      if (view) {
        tiles.freeDistantDetails(view, getMarginRect(view, this.panOffset));
      } else if (distance <= MAX_CACHED_PAGE_DISTANCE) {
        tiles.freeDetails();
      } else {
        tiles.freeBitmaps();
        this.tilesByPageIndex.delete(pageIndex);
      }
    }
  }
}
