import { useMutation } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import { cacheSite } from './siteCache';
import { listSiteChanges, toSiteValues } from './siteForm';
import { isManagedSite } from './siteGroups';
import type { Site } from './siteQueries';

export function useCreateSite() {
  return useSiteMutation(createSite);
}

export function useUpdateSite(siteId: string) {
  return useSiteMutation((api, body: Schemas['UpdateSiteRequest']) =>
    api.put('/sites/{siteId}', { path: { siteId }, body }),
  );
}

export function useSetSiteStatus(siteId: string) {
  return useSiteMutation((api, status: Schemas['SiteStatus']) =>
    api.put('/sites/{siteId}/status', { path: { siteId }, body: { status } }),
  );
}

export function useChangeSiteCode(siteId: string) {
  return useSiteMutation((api, currentCode: string) =>
    api.post('/sites/{siteId}/code', {
      path: { siteId },
      body: { currentCode },
    }),
  );
}

/** The caller calls `evictSite` afterwards, once it has left the site's screens. */
export function useDeleteSite() {
  const { api } = useSession();
  return useMutation({
    mutationFn: (siteId: string) =>
      api.delete('/sites/{siteId}', { path: { siteId } }),
  });
}

/** As with `useDeleteSite`, the caller evicts the site. */
export function useHideSite(siteId: string) {
  const { api } = useSession();
  return useMutation({
    mutationFn: () => api.post('/sites/{siteId}/hide', { path: { siteId } }),
  });
}

async function createSite(
  api: ApiClient,
  body: Schemas['CreateSiteRequest'],
): Promise<Site> {
  const site = await api.post('/sites', { body });
  // After a lost response the server replays the first attempt, which may have been edited since.
  const isOutdated =
    isManagedSite(site) && listSiteChanges(toSiteValues(site), body).length > 0;
  if (!isOutdated) {
    return site;
  }
  return api.put('/sites/{siteId}', {
    path: { siteId: site.id },
    body: { ...body, editVersion: site.settings.editVersion },
  });
}

function useSiteMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Site>,
) {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(session.api, variables),
    onSuccess: site => cacheSite(session, site),
  });
}
