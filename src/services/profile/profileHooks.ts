import {
  queryOptions,
  useMutation,
  useQuery,
  useSuspenseQuery,
} from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';

export function buildProfileQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['profile'], queryFn: () => api.get('/me') });
}

export function useProfileQuery() {
  return useQuery(buildProfileQuery(useSession().api));
}

/** The navigator shows a logged-in screen only once the profile is cached, so this never suspends. */
export function useProfile(): Schemas['User'] {
  return useSuspenseQuery(buildProfileQuery(useSession().api)).data;
}

export function useUpdateProfile() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: Schemas['UpdateProfileRequest']) =>
      api.put('/me', { body }),
    onSuccess: user =>
      queryClient.setQueryData(buildProfileQuery(api).queryKey, user),
  });
}
