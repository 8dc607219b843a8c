import { useMutation, useQuery } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { transientQueryOptions } from '../session/queryClient';
import { useSession } from '../session/SessionContext';

export function useOwnedSitesQuery() {
  const { api } = useSession();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['ownedSites'],
    staleTime: 0,
    queryFn: () => api.get('/me/owned-sites'),
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  const session = useSession();
  return useMutation({
    async mutationFn(body: Schemas['VerifyCodeRequest']) {
      await session.api.post('/me/deletion', { body });
      await session.logOut();
      await session.eraseUnsentWork();
      onDeleted();
    },
  });
}
