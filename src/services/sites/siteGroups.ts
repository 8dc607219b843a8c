import type { Schemas } from '../api/types';
import type { Site } from './siteQueries';

export type ManagedSite = Site & { settings: Schemas['SiteSettings'] };

export function isManagedSite(site: Site): site is ManagedSite {
  return site.settings !== null;
}

/** Splits the user's sites into the sections of Home. */
export function groupSites(sites: Site[]) {
  const activeSites = sites.filter(site => site.status === 'active');
  return {
    managedSites: activeSites.filter(isManagedSite),
    workerSites: activeSites.filter(site => !isManagedSite(site)),
    archivedSites: sites.filter(site => site.status === 'archived'),
  };
}
