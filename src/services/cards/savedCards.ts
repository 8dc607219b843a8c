import type { Schemas } from '../api/types';
import type { ImageSource } from '../media/useImageUri';
import type { Command } from '../sync/commands';
import type { OutboxItem } from '../sync/Outbox';
import { getCardTypeKey } from './cardTypes';

export type SavedCard = Schemas['CardDetails'] & {
  /** Null while the card is in the outbox. The server saves it when its photo arrives. */
  id: string | null;
  photo: ImageSource;
  outdatedSiteIds: string[];
};

/** Returns the account's cards as they will be once `outboxItems` have been sent. */
export function applyUnsentCards(
  serverCards: Schemas['SavedCard'][],
  outboxItems: OutboxItem<Command>[],
): SavedCard[] {
  const cardsByType = new Map<string, SavedCard>();
  const setCard = (card: SavedCard) =>
    cardsByType.set(getCardTypeKey(card.licenceType), card);

  for (const { photoMediaId, ...card } of serverCards) {
    setCard({ ...card, photo: { mediaId: photoMediaId } });
  }
  for (const { command } of outboxItems.filter(item => !item.refusal)) {
    if (command.kind === 'upload_card_photo') {
      const { card, path } = command.payload;
      setCard({ ...card, id: null, photo: { path }, outdatedSiteIds: [] });
    }
    if (command.kind === 'submit_card') {
      const { card, siteId } = command.payload;
      const savedCard = cardsByType.get(getCardTypeKey(card.licenceType));
      if (savedCard) {
        const outdatedSiteIds = savedCard.outdatedSiteIds.filter(
          id => id !== siteId,
        );
        setCard({ ...savedCard, outdatedSiteIds });
      }
    }
  }
  return [...cardsByType.values()];
}
