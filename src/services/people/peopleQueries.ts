import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getSiteKey } from '../sites/siteQueries';

export type Member = Schemas['Member'];

export function buildMembersQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'members'],
    queryFn: () => api.get('/sites/{siteId}/members', { path: { siteId } }),
  });
}
