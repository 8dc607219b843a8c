import { toIsoString } from '../../utils/time';
import type { MediaUpload } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import {
  removeSubmittedLicence,
  updateCachedRequirements,
} from '../induction/requirements';
import { getCachedImagePath } from '../media/imageCache';
import { removeStagedUpload } from '../media/stageUpload';
import type { UserServices } from '../session/UserServices';
import type { CommandHandler } from '../sync/CommandHandler';
import { reloadSavedCards } from './cardQueries';
import { findCardOfType } from './cardTypes';

type CardPhotoUpload = MediaUpload & { card: Schemas['CardDetails'] };

type SubmitCardPayload = Omit<Schemas['SubmitCardRequest'], 'sentAt'> & {
  siteId: string;
};

const uploadCardPhoto: CommandHandler<CardPhotoUpload> = {
  async send(upload, services) {
    await services.transfers.uploadMedia(upload);
    await cacheSavedCard(services, upload);
  },
  cleanUp: removeStagedUpload,
};

const submitCard: CommandHandler<SubmitCardPayload> = {
  async send({ siteId, ...request }, services) {
    const sentAt = toIsoString(services.device.clock.now());
    await services.api.post('/sites/{siteId}/cards', {
      path: { siteId },
      body: { ...request, sentAt },
    });
    await updateCachedRequirements(services, siteId, requirements =>
      removeSubmittedLicence(requirements, request.card.licenceType),
    );
    await reloadSavedCards(services);
  },
};

export const cardCommandHandlers = {
  upload_card_photo: uploadCardPhoto,
  submit_card: submitCard,
};

/** The upload has saved the card to the account. Keeping its photo lets it prefill offline. */
async function cacheSavedCard(
  services: UserServices,
  { card, path }: CardPhotoUpload,
): Promise<void> {
  const savedCards = await reloadSavedCards(services);
  const savedCard = findCardOfType(savedCards, card.licenceType);
  if (
    savedCard?.number === card.number &&
    savedCard.expiryDate === card.expiryDate
  ) {
    const cachedPath = getCachedImagePath(services, savedCard.photoMediaId);
    await services.device.files.copy(path, cachedPath);
  }
}
