import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getSiteKey } from '../sites/siteQueries';

export type Notice = Schemas['Notice'];

/** The editor's list. A reader gets the notices from the site's revision. */
export function buildNoticesQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'notices'],
    queryFn: () => api.get('/sites/{siteId}/notices', { path: { siteId } }),
  });
}
