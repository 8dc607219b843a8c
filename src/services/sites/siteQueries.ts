import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';

export type Site = Schemas['Site'];
export type SiteRevision = Schemas['SiteRevision'];

export function buildSitesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['sites'],
    queryFn: () => api.get('/sites'),
  });
}

export const ALL_SITES_KEY = ['site'] as const;

/** Every query about one site starts with this key, so that they can be invalidated together. */
export function getSiteKey(siteId: string) {
  return [...ALL_SITES_KEY, siteId] as const;
}

export function buildRevisionQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'revision'],
    queryFn: () => api.get('/sites/{siteId}/revision', { path: { siteId } }),
  });
}
