import { useMutation } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import { cacheSite } from './siteCache';
import type { Site } from './siteQueries';

export function useCreateSite() {
  return useSiteMutation((api, body: Schemas['CreateSiteRequest']) =>
    api.post('/sites', { body }),
  );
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

function useSiteMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Site>,
) {
  const session = useSession();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(session.api, variables),
    onSuccess: site => cacheSite(session, site),
  });
}
