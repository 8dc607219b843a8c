import type { Schemas } from '../../src/services/api/types';
import { createMediaId, createRecordId } from '../../src/utils/ids';
import { drawCardPhoto } from '../sampleImages/cardPhoto';
import {
  buildSignatureStroke,
  drawSignatureImage,
} from '../sampleImages/signature';
import type { ApiUser } from './accounts';
import { joinSite, type CreatedSite } from './sites';

const INDUCTION_DURATION_MS = 3 * 60_000;

type InductionRequest = Schemas['SubmitInductionRequest'];

interface InductionOptions {
  /** The server's current time, in milliseconds. */
  now: number;
  /** `YYYY-MM-DD`. By default the card does not expire. */
  safetyCardExpiryDate?: string;
  /** `YYYY-MM-DD`, for every licence that the site requires. By default they do not expire. */
  licenceExpiryDate?: string;
}

/** Joins `site`, submits its induction and uploads the files. Resolves to the request. */
export async function completeInduction(
  user: ApiUser,
  site: CreatedSite,
  options: InductionOptions,
): Promise<InductionRequest> {
  const induction = await submitInduction(user, site, options);
  const { safetyCard, licences, signature } = induction;
  for (const card of [safetyCard, ...licences]) {
    const photo = await drawCardPhoto(user.fullName, card);
    await user.uploadMedia(card.photoMediaId, photo);
  }
  const signatureImage = await drawSignatureImage(signature.strokes.flat());
  await user.uploadMedia(signature.mediaId, signatureImage);
  return induction;
}

/** Joins `site` and submits its induction with no files, which leaves it `pending_upload`. */
export async function submitInduction(
  user: ApiUser,
  site: CreatedSite,
  { now, safetyCardExpiryDate, licenceExpiryDate }: InductionOptions,
): Promise<InductionRequest> {
  await joinSite(user, site);
  const revision = await user.api.get('/sites/{siteId}/revision', {
    path: { siteId: site.id },
  });
  const serialNumber = user.mobile.slice(-4);
  const body: InductionRequest = {
    id: createRecordId(),
    siteId: site.id,
    revisionNumber: revision.number,
    rulesAcknowledgedAt: new Date(now - INDUCTION_DURATION_MS).toISOString(),
    openedDocumentIds: revision.safetyDocuments
      .filter(document => document.required)
      .map(document => document.id),
    safetyCard: {
      licenceType: null,
      number: `0048 ${serialNumber}`,
      expiryDate: safetyCardExpiryDate ?? null,
      photoMediaId: createMediaId(),
    },
    licences: revision.requiredLicenceTypes.map((licenceType, index) => ({
      licenceType,
      number: `${31 + index}${serialNumber}C`,
      expiryDate: licenceExpiryDate ?? null,
      photoMediaId: createMediaId(),
    })),
    signature: {
      mediaId: createMediaId(),
      strokes: [buildSignatureStroke(user.fullName)],
    },
    completedAt: new Date(now).toISOString(),
    sentAt: new Date(now).toISOString(),
  };
  await user.api.post('/inductions', { body });
  return body;
}
