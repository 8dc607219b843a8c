import { useMutation, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../api/types';
import { useSession } from '../session/SessionContext';
import { buildSitesQuery, getSiteKey } from '../sites/siteQueries';
import type { MemberAction } from './memberActions';
import { buildMembersQuery } from './peopleQueries';

export function useMembersQuery(siteId: string) {
  return useQuery(buildMembersQuery(useSession().api, siteId));
}

export function useMemberAction(siteId: string, userId: string) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (action: MemberAction) =>
      sendMemberAction(api, siteId, userId, action),
    // A refusal refreshes too, because it means that another manager has changed something.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: getSiteKey(siteId) });
      queryClient.invalidateQueries(buildSitesQuery(api));
    },
  });
}

function sendMemberAction(
  api: ApiClient,
  siteId: string,
  userId: string,
  action: MemberAction,
): Promise<undefined> {
  const path = { siteId, userId };
  switch (action) {
    case 'promote':
    case 'demote':
      return api.put('/sites/{siteId}/members/{userId}/role', {
        path,
        body: { role: action === 'promote' ? 'manager' : 'worker' },
      });
    case 'transfer':
      return api.put('/sites/{siteId}/owner', { path, body: { userId } });
    case 'block':
      return api.put('/sites/{siteId}/members/{userId}/block', { path });
    case 'unblock':
      return api.delete('/sites/{siteId}/members/{userId}/block', { path });
  }
}
