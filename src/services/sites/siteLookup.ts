import { queryOptions } from '@tanstack/react-query';
import { NetworkError } from '../api/errors';
import { prepareInduction } from '../induction/prepareInduction';
import { transientQueryOptions } from '../session/queryClient';
import type { Session } from '../session/SessionContext';
import type { StorageKey } from '../storage/JsonStore';
import { cacheSite } from './siteCache';
import type { Site } from './siteQueries';

/** A code that was typed offline, and whose lookup the user has not seen finish. */
export const pendingSiteCodeKey: StorageKey<string | null> = {
  name: 'pendingSiteCode',
  defaultValue: null,
};

/** Joins the site of `code`. This is a query so that it waits for a connection and then retries. */
export function buildSiteLookupQuery(session: Session, code: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['siteLookup', code],
    queryFn: () => lookUpSite(session, code),
    retry: (_failureCount, error) => error instanceof NetworkError,
    gcTime: 0,
    // The server counts failed lookups, so only the user repeats one.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

export function buildInductionPreparationQuery(session: Session, site: Site) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['inductionPreparation', site.id],
    queryFn: () => prepareInduction(session, site).then(() => true),
  });
}

async function lookUpSite(session: Session, code: string): Promise<Site> {
  const { api, durableStore, queryClient } = session;
  const site = await api.post('/sites/lookup', { body: { code } });
  await cacheSite(session, site);
  if (durableStore.get(pendingSiteCodeKey) === code) {
    durableStore.remove(pendingSiteCodeKey);
  }
  if (site.membership.inductionState === 'not_inducted') {
    queryClient.prefetchQuery(buildInductionPreparationQuery(session, site));
  }
  return site;
}
