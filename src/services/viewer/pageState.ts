import type {
  Bookmark,
  Measurement,
  SearchResult,
  ViewerEvent,
} from './messages';

/** A file that kills the WebView's process on every load would otherwise reload forever. */
const MAX_LOAD_COUNT = 3;

/** What the viewer page has reported since it last loaded. */
interface PageState {
  /** `unsupported` means that the WebView has no WebAssembly, as in iOS Lockdown Mode. */
  status: 'loading' | 'rendered' | 'failed' | 'unsupported';
  /** Page loads since a document last rendered. */
  loadCount: number;
  pageCount: number;
  pageIndex: number;
  bookmarks: Bookmark[];
  failedPageIndexes: number[];
  thumbnailUrisByPageIndex: Record<number, string>;
  searchResult: SearchResult | null;
  measurement: Measurement | null;
}

export const initialPageState: PageState = {
  status: 'loading',
  loadCount: 0,
  pageCount: 0,
  pageIndex: 0,
  bookmarks: [],
  failedPageIndexes: [],
  thumbnailUrisByPageIndex: {},
  searchResult: null,
  measurement: null,
};

export function reducePageState(
  state: PageState,
  event: ViewerEvent,
): PageState {
  switch (event.type) {
    case 'ready':
      return buildLoadedState(state.loadCount + 1, event.hasWebAssembly);
    case 'opened':
      return {
        ...state,
        pageCount: event.pageCount,
        bookmarks: event.bookmarks,
      };
    case 'openFailed':
      return { ...state, status: 'failed' };
    case 'firstPageRendered':
      return { ...state, status: 'rendered', loadCount: 0 };
    case 'pageFailed':
      return addFailedPage(state, event.pageIndex);
    case 'positionChanged': {
      const { pageIndex } = event.position;
      return pageIndex === state.pageIndex ? state : { ...state, pageIndex };
    }
    case 'searchChanged':
      return { ...state, searchResult: event.result };
    case 'measured':
      return { ...state, measurement: event.measurement };
    case 'thumbnailRendered':
      return {
        ...state,
        thumbnailUrisByPageIndex: {
          ...state.thumbnailUrisByPageIndex,
          [event.pageIndex]: event.uri,
        },
      };
  }
}

function buildLoadedState(
  loadCount: number,
  hasWebAssembly: boolean,
): PageState {
  if (!hasWebAssembly) {
    return { ...initialPageState, status: 'unsupported' };
  }
  const status = loadCount > MAX_LOAD_COUNT ? 'failed' : 'loading';
  return { ...initialPageState, status, loadCount };
}

/** The other pages of the document stay readable. */
function addFailedPage(state: PageState, pageIndex: number): PageState {
  const failedPageIndexes = [
    ...new Set([...state.failedPageIndexes, pageIndex]),
  ];
  const status =
    failedPageIndexes.length < state.pageCount ? 'rendered' : 'failed';
  return { ...state, status, failedPageIndexes };
}
