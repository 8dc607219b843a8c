import { useEffect } from 'react';
import { i18n } from '../../i18n';
import type { SearchResult } from './messages';
import type { ViewerPage } from './useViewerPage';

const DEBOUNCE_DELAY_MS = 250;

/** Highlights `query` for as long as the caller is mounted. Null until it has a first result. */
export function useDocumentSearch(
  { status, searchResult, sendCommand }: ViewerPage,
  query: string,
): SearchResult | null {
  useEffect(() => {
    if (status !== 'rendered' || query === '') {
      return;
    }
    const timer = setTimeout(
      () => sendCommand({ type: 'search', query }),
      DEBOUNCE_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      sendCommand({ type: 'search', query: '' });
    };
  }, [status, query, sendCommand]);

  return searchResult?.query === query ? searchResult : null;
}

export function describeSearchResult(result: SearchResult | null): string {
  if (!result) {
    return i18n.t('viewer.find.searching');
  }
  if (result.matchCount === 0) {
    return i18n.t(
      result.hasText ? 'viewer.find.noMatches' : 'viewer.find.noText',
    );
  }
  return i18n.t(
    result.isComplete ? 'viewer.find.position' : 'viewer.find.positionSoFar',
    { number: result.activeMatchIndex + 1, total: result.matchCount },
  );
}
