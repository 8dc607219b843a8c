import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import { buildRevisionQuery, buildSitesQuery, type Site } from './siteQueries';

export function useSitesQuery() {
  return useQuery(buildSitesQuery(useSession().api));
}

/** Undefined while the user's sites are loading, and once the site is no longer among them. */
export function useSite(siteId: string | undefined): Site | undefined {
  return useSitesQuery().data?.find(site => site.id === siteId);
}

export function useRevisionQuery(siteId: string) {
  return useQuery(buildRevisionQuery(useSession().api, siteId));
}
