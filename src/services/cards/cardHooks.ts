import { useMutation, useQuery } from '@tanstack/react-query';
import { createMediaId, createRecordId } from '../../utils/ids';
import { getCachedImagePath } from '../media/imageCache';
import { useSession } from '../session/SessionContext';
import type { UserServices } from '../session/UserServices';
import { useOutboxItems } from '../sync/useOutboxItems';
import { parseCard, type CardInput } from './cardInput';
import { buildSavedCardsQuery, reloadSavedCards } from './cardQueries';
import { applyUnsentCards, type SavedCard } from './savedCards';

export function useSavedCardsQuery() {
  return useQuery(buildSavedCardsQuery(useSession().api));
}

/** The account's cards, including those that are still in the outbox. */
export function useSavedCards(): SavedCard[] {
  return applyUnsentCards(useSavedCardsQuery().data ?? [], useOutboxItems());
}

export function useSaveCard() {
  const session = useSession();
  return useMutation({
    async mutationFn(input: CardInput) {
      const { photo, ...card } = parseCard(input);
      const uploadedMediaId =
        'path' in photo ? await uploadPhoto(session, photo.path) : null;
      await session.api.post('/me/cards', {
        body: { id: createRecordId(), card, uploadedMediaId },
      });
      await reloadSavedCards(session);
    },
  });
}

export function useDeleteCard() {
  const session = useSession();
  return useMutation({
    async mutationFn(cardId: string) {
      await session.api.delete('/me/cards/{cardId}', { path: { cardId } });
      await reloadSavedCards(session);
    },
  });
}

async function uploadPhoto(
  services: UserServices,
  path: string,
): Promise<string> {
  const mediaId = createMediaId();
  await services.transfers.uploadMedia({
    mediaId,
    path,
    mimeType: 'image/jpeg',
  });
  await services.device.files.copy(path, getCachedImagePath(services, mediaId));
  return mediaId;
}
