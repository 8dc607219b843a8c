import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import type { UserServices } from '../session/UserServices';

export function buildSavedCardsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['savedCards'],
    queryFn: () => api.get('/me/cards'),
  });
}

/** Unlike a refetch, this never joins an earlier request or waits for a connection. */
export async function reloadSavedCards({
  api,
  queryClient,
}: UserServices): Promise<Schemas['SavedCard'][]> {
  const { queryKey } = buildSavedCardsQuery(api);
  const cards = await api.get('/me/cards');
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, cards);
  return cards;
}
