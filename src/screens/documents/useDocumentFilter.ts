import { useMemo, useState } from 'react';
import {
  filterByCategory,
  type DocumentCategory,
} from '../../services/documents/documentKinds';
import type { SiteDocument } from '../../services/documents/documentQueries';
import { filterByTitle } from '../../services/documents/documentTitles';

/** The search text and category tab of a document list. */
export function useDocumentFilter(
  documents: SiteDocument[] | undefined,
  categories: readonly [DocumentCategory, ...DocumentCategory[]],
  initialCategory = categories[0],
) {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(initialCategory);
  const matches = useMemo(
    () => filterByTitle(documents ?? [], searchText),
    [documents, searchText],
  );

  /** Moves to another tab when only that one has matches. */
  function changeSearchText(text: string) {
    const nextMatches = filterByTitle(documents ?? [], text);
    const hasMatches = (candidate: DocumentCategory) =>
      filterByCategory(nextMatches, candidate).length > 0;
    setSearchText(text);
    setCategory([category, ...categories].find(hasMatches) ?? category);
  }

  return {
    searchText,
    changeSearchText,
    isSearching: searchText.trim() !== '',
    category,
    setCategory,
    /** The documents of every category that match the search. */
    matches,
    visibleDocuments: filterByCategory(matches, category),
  };
}
