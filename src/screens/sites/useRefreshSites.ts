import { useFocusEffect } from '@react-navigation/native';
import type { RefetchQueryFilters } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../../services/session/SessionContext';
import {
  ALL_SITES_KEY,
  buildSitesQuery,
  getSiteKey,
} from '../../services/sites/siteQueries';

/**
 * Refetches what is stale about one site, or about every site, whenever the screen gains focus.
 * Returns a function for pull to refresh.
 */
export function useRefreshSites(siteId?: string) {
  const { api, queryClient } = useSession();
  const refetchQueries = useCallback(
    (filters?: RefetchQueryFilters) => {
      const queryKeys = [
        buildSitesQuery(api).queryKey,
        siteId ? getSiteKey(siteId) : ALL_SITES_KEY,
      ];
      return Promise.all(
        queryKeys.map(queryKey =>
          queryClient.refetchQueries(
            { ...filters, queryKey, type: 'active' },
            { cancelRefetch: false },
          ),
        ),
      );
    },
    [api, queryClient, siteId],
  );
  useFocusEffect(
    useCallback(() => {
      refetchQueries({ stale: true });
    }, [refetchQueries]),
  );
  return () => refetchQueries();
}
