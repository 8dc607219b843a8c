import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getSiteKey } from '../sites/siteQueries';

export type Board = Schemas['Board'];
export type BoardEntry = Schemas['BoardEntry'];

export function buildBoardQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'board'],
    queryFn: () => api.get('/sites/{siteId}/board', { path: { siteId } }),
  });
}
