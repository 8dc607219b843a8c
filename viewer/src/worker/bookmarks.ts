import type { Bookmark } from '../../../src/services/viewer/messages';
import { withBuffer, type Pdfium } from './pdfium';

/** Flattens the outline in reading order, leaving out entries that lead to no page. */
export function readBookmarks(api: Pdfium, document: number): Bookmark[] {
  const bookmarks: Bookmark[] = [];
  // A malformed outline can contain a cycle.
  const visitedHandles = new Set<number>();

  function visitChildren(parent: number, depth: number) {
    let handle = api.FPDFBookmark_GetFirstChild(document, parent);
    while (handle && !visitedHandles.has(handle)) {
      visitedHandles.add(handle);
      const title = readTitle(api, handle);
      const destination = api.FPDFBookmark_GetDest(document, handle);
      const pageIndex = api.FPDFDest_GetDestPageIndex(document, destination);
      const isListed = title !== '' && pageIndex >= 0;
      if (isListed) {
        bookmarks.push({ title, pageIndex, depth });
      }
      visitChildren(handle, isListed ? depth + 1 : depth);
      handle = api.FPDFBookmark_GetNextSibling(document, handle);
    }
  }

  visitChildren(0, 0);
  return bookmarks;
}

function readTitle(api: Pdfium, bookmark: number): string {
  const byteCount = api.FPDFBookmark_GetTitle(bookmark, 0, 0);
  return withBuffer(api, byteCount, pointer => {
    api.FPDFBookmark_GetTitle(bookmark, pointer, byteCount);
    return api.pdfium.UTF16ToString(pointer).trim();
  });
}
