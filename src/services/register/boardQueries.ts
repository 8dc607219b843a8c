import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getSiteKey } from '../sites/siteQueries';

export type BoardEntry = Schemas['BoardEntry'] & {
  /** A sign-in by this manager that the server has not confirmed. */
  isUnsent?: boolean;
};

export interface Board extends Omit<Schemas['Board'], 'entries'> {
  entries: BoardEntry[];
}

export function buildBoardQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'board'],
    queryFn: () => api.get('/sites/{siteId}/board', { path: { siteId } }),
  });
}

/** Appends those of `entries` that `board` does not list yet. */
export function addBoardEntries(board: Board, entries: BoardEntry[]): Board {
  const listedIds = new Set(board.entries.map(entry => entry.attendanceId));
  const newEntries = entries.filter(
    entry => !listedIds.has(entry.attendanceId),
  );
  return { ...board, entries: [...board.entries, ...newEntries] };
}
