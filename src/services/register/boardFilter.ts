import { matchesSearch } from '../../utils/text';
import type { BoardEntry } from './boardQueries';
import { getCompanyKey, isOverdue } from './boardSummary';

export interface BoardFilter {
  search: string;
  isOverdueOnly: boolean;
  company: string | null;
}

export const emptyBoardFilter: BoardFilter = {
  search: '',
  isOverdueOnly: false,
  company: null,
};

export function filterBoardEntries(
  entries: BoardEntry[],
  { search, isOverdueOnly, company }: BoardFilter,
  now: number,
): BoardEntry[] {
  return entries
    .filter(entry => !isOverdueOnly || isOverdue(entry, now))
    .filter(
      entry =>
        !company || getCompanyKey(entry.company) === getCompanyKey(company),
    )
    .filter(
      entry =>
        !search ||
        matchesSearch(
          search,
          entry.fullName,
          entry.company,
          entry.trade,
          entry.reason,
        ),
    );
}
