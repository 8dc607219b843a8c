import type {
  ToolCommand,
  ViewPosition,
} from '../../src/services/viewer/messages';
import { postEvent } from './bridge';
import type { DocumentSource } from './documents/DocumentSource';
import { getElement, getWindowSize } from './dom';
import { GestureRecognizer } from './gestures/GestureRecognizer';
import { ViewportAnimator } from './gestures/ViewportAnimator';
import { MeasureTool } from './measure/MeasureTool';
import { paintPages } from './rendering/paintPages';
import { RenderScheduler } from './rendering/RenderScheduler';
import { ThumbnailQueue } from './rendering/ThumbnailQueue';
import { TextSearch } from './search/TextSearch';
import { Viewport } from './viewport/Viewport';

/** How long the view must be still, with fingers down or after a wheel event, to count as settled. */
const SETTLE_DELAY_MS = 80;

/** Connects one open document to the screen, the gestures and the tools. */
export class Viewer {
  private readonly canvas = getElement<HTMLCanvasElement>('pages');
  private readonly viewport: Viewport;
  private readonly animator: ViewportAnimator;
  private readonly renderer: RenderScheduler;
  private readonly search: TextSearch;
  private readonly measureTool: MeasureTool;
  private readonly thumbnails: ThumbnailQueue;
  private settleTimer = 0;
  private isPaintRequested = false;
  private hasPaintedPage = false;
  private reportedPageIndex = 0;

  constructor(source: DocumentSource, position: ViewPosition | null) {
    const viewport = new Viewport(source.pageSizes, getWindowSize(), () =>
      this.handleMove(),
    );
    this.viewport = viewport;
    this.animator = new ViewportAnimator(viewport, () => this.settleView());
    this.renderer = new RenderScheduler(source, viewport, this.requestPaint);
    this.search = new TextSearch(source, viewport, this.requestPaint);
    this.measureTool = new MeasureTool(viewport, this.canvas);
    this.thumbnails = new ThumbnailQueue(source);

    new GestureRecognizer({
      onStart: () => this.animator.stopAnimation(),
      onPan: offset => viewport.panBy(offset),
      onZoom: (factor, anchor) => viewport.zoomBy(factor, anchor),
      onRelease: velocity => this.animator.startMomentum(velocity),
      onTap: point => this.measureTool.placeNextHandle(point),
      onDoubleTap: point => this.animator.stepZoom(point),
    }).attachTo(this.canvas);
    window.addEventListener('resize', () => viewport.setSize(getWindowSize()));

    if (position) {
      viewport.setPosition(position);
    } else {
      viewport.goToPage(0);
    }
    this.settleView();
  }

  runCommand(command: ToolCommand): void {
    this.animator.stopAnimation();
    switch (command.type) {
      case 'goToPage':
        return this.viewport.goToPage(command.pageIndex);
      case 'rotate':
        return this.viewport.rotateClockwise();
      case 'search':
        return void this.search.findMatches(command.query);
      case 'stepMatch':
        return this.search.stepMatch(command.step);
      case 'measure':
        return this.measureTool.setSettings(command.settings);
      case 'renderThumbnails':
        return void this.thumbnails.renderThumbnails(command.pageIndexes);
    }
  }

  private handleMove(): void {
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => this.settleView(), SETTLE_DELAY_MS);
    this.canvas.setAttribute('aria-busy', 'true');
    this.renderer.renderView({ isSettled: false });
    this.requestPaint();
    if (this.viewport.getCurrentPage().pageIndex !== this.reportedPageIndex) {
      this.reportPosition();
    }
  }

  private settleView(): void {
    clearTimeout(this.settleTimer);
    this.renderer.renderView({ isSettled: true });
    this.search.locateVisibleMatches();
    this.measureTool.moveToCurrentPage();
    this.reportPosition();
  }

  private reportPosition(): void {
    const position = this.viewport.getPosition();
    this.reportedPageIndex = position.pageIndex;
    postEvent({ type: 'positionChanged', position });
  }

  private requestPaint = (): void => {
    if (!this.isPaintRequested) {
      this.isPaintRequested = true;
      requestAnimationFrame(() => this.paintFrame());
    }
  };

  private paintFrame(): void {
    this.isPaintRequested = false;
    const pages = this.viewport.listVisiblePages().map(placement => ({
      placement,
      tiles: this.renderer.listTiles(placement),
      highlights: this.search.listHighlights(placement.pageIndex),
    }));
    paintPages(this.canvas, pages);
    if (!this.hasPaintedPage && pages.some(page => page.tiles.length > 0)) {
      this.hasPaintedPage = true;
      postEvent({ type: 'firstPageRendered' });
    }
    this.measureTool.updateOverlay();
    this.canvas.setAttribute('aria-busy', String(!this.renderer.isViewSharp()));
  }
}
