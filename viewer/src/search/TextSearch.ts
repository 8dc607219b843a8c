import { postEvent } from '../bridge';
import type { DocumentSource, TextRange } from '../documents/DocumentSource';
import type { Rect } from '../geometry';
import type { Highlight } from '../rendering/paintPages';
import type { Viewport } from '../viewport/Viewport';
import { findTextRanges } from './findTextRanges';

interface Match {
  pageIndex: number;
  range: TextRange;
  /** Locating a match parses its page, so this is empty until the page comes into view. */
  rects: Rect[];
}

/** The state of one query. A later query replaces it, which stops its work. */
class SearchRun {
  /** In page order. */
  matches: Match[] = [];
  activeMatch: Match | null = null;
  isComplete = false;
  hasText = false;
  readonly locationsByPageIndex = new Map<number, Promise<void>>();

  constructor(readonly query: string) {}

  listPageMatches(pageIndex: number): Match[] {
    return this.matches.filter(match => match.pageIndex === pageIndex);
  }

  getActiveIndex(): number {
    return this.activeMatch ? this.matches.indexOf(this.activeMatch) : -1;
  }
}

export class TextSearch {
  private run = new SearchRun('');

  constructor(
    private readonly source: DocumentSource,
    private readonly viewport: Viewport,
    private readonly onChange: () => void,
  ) {}

  /** Searches onwards from the current page, wrapping around. An empty `query` ends the search. */
  async findMatches(query: string): Promise<void> {
    const run = new SearchRun(query);
    this.run = run;
    this.onChange();
    if (query === '') {
      return;
    }
    const pageCount = this.source.pageSizes.length;
    const startIndex = this.viewport.getCurrentPage().pageIndex;
    for (let offset = 0; offset < pageCount; offset++) {
      const pageIndex = (startIndex + offset) % pageCount;
      // A damaged page must not hide the matches on the others.
      const text = await this.source.readText(pageIndex).catch(() => '');
      if (run !== this.run) {
        return;
      }
      run.hasText ||= text.trim() !== '';
      this.addMatches(pageIndex, findTextRanges(text, query));
    }
    run.isComplete = true;
    this.reportResult();
  }

  stepMatch(step: 1 | -1): void {
    const { matches } = this.run;
    const index = this.run.getActiveIndex() + step;
    const match = matches[(index + matches.length) % matches.length];
    if (match) {
      void this.activateMatch(match);
      this.reportResult();
    }
  }

  listHighlights(pageIndex: number): Highlight[] {
    return this.run.listPageMatches(pageIndex).flatMap(match =>
      match.rects.map(rect => ({
        rect,
        isActive: match === this.run.activeMatch,
      })),
    );
  }

  locateVisibleMatches(): void {
    for (const { pageIndex } of this.viewport.listVisiblePages()) {
      void this.locateMatches(pageIndex);
    }
  }

  private addMatches(pageIndex: number, ranges: TextRange[]): void {
    const matches = ranges.map(range => ({ pageIndex, range, rects: [] }));
    if (!matches[0]) {
      return;
    }
    this.run.matches = [...this.run.matches, ...matches].sort(
      (first, second) => first.pageIndex - second.pageIndex,
    );
    if (!this.run.activeMatch) {
      void this.activateMatch(matches[0]);
    }
    this.locateVisibleMatches();
    this.reportResult();
  }

  private async activateMatch(match: Match): Promise<void> {
    this.run.activeMatch = match;
    await this.locateMatches(match.pageIndex);
    if (match === this.run.activeMatch && match.rects[0]) {
      this.viewport.revealText(match.pageIndex, match.rects[0]);
    }
  }

  private async locateMatches(pageIndex: number): Promise<void> {
    const { locationsByPageIndex } = this.run;
    const matches = this.run.listPageMatches(pageIndex);
    if (matches.length > 0 && !locationsByPageIndex.has(pageIndex)) {
      locationsByPageIndex.set(pageIndex, this.loadRects(pageIndex, matches));
    }
    await locationsByPageIndex.get(pageIndex);
  }

  private async loadRects(pageIndex: number, matches: Match[]): Promise<void> {
    const ranges = matches.map(match => match.range);
    const rectLists = await this.source.locateText(pageIndex, ranges);
    matches.forEach((match, index) => {
      match.rects = rectLists[index] ?? [];
    });
    this.onChange();
  }

  private reportResult(): void {
    const { query, matches, isComplete, hasText } = this.run;
    postEvent({
      type: 'searchChanged',
      result: {
        query,
        matchCount: matches.length,
        activeMatchIndex: this.run.getActiveIndex(),
        isComplete,
        hasText,
      },
    });
  }
}
