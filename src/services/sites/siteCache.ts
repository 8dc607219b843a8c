import type { UserServices } from '../session/UserServices';
import { isManagedSite, type ManagedSite } from './siteGroups';
import { buildSitesQuery, getSiteKey, type Site } from './siteQueries';

/** Writes a site that the server has just returned into the cached list, so that it shows at once. */
export async function cacheSite(services: UserServices, site: Site) {
  await updateCachedSites(services, sites =>
    sites.some(({ id }) => id === site.id)
      ? sites.map(other => (other.id === site.id ? site : other))
      : [site, ...sites],
  );
  services.queryClient.invalidateQueries({ queryKey: getSiteKey(site.id) });
}

export async function evictSite(services: UserServices, siteId: string) {
  await updateCachedSites(services, sites =>
    sites.filter(({ id }) => id !== siteId),
  );
  services.queryClient.removeQueries({ queryKey: getSiteKey(siteId) });
}

/** Reads the site from the server, however fresh the cache is. */
export async function fetchManagedSite(
  { api, queryClient }: UserServices,
  siteId: string,
): Promise<ManagedSite> {
  const sites = await queryClient.fetchQuery({
    ...buildSitesQuery(api),
    staleTime: 0,
    retry: false,
  });
  const site = sites.filter(isManagedSite).find(({ id }) => id === siteId);
  if (!site) {
    throw new Error(`the user does not manage site ${siteId}`);
  }
  return site;
}

async function updateCachedSites(
  { api, queryClient }: UserServices,
  update: (sites: Site[]) => Site[],
) {
  const { queryKey } = buildSitesQuery(api);
  // A response that is already in flight would overwrite the update.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (sites = []) => update(sites));
  queryClient.invalidateQueries({ queryKey });
}
