import type { Signature } from '../../device';
import { createRecordId } from '../../utils/ids';
import { toIsoString } from '../../utils/time';
import type { CardEdits } from '../cards/cardInput';
import { getCardTypeKey, type LicenceType } from '../cards/cardTypes';
import type { UserServices } from '../session/UserServices';
import type { SiteRevision } from '../sites/siteQueries';
import { getDraft, getDraftDirectory, updateDraft } from './inductionDrafts';

export function acknowledgeRules(
  services: UserServices,
  siteId: string,
  { notices }: SiteRevision,
): void {
  updateDraft(services, siteId, {
    rulesAcknowledgement: {
      acknowledgedAt: toIsoString(services.device.clock.now()),
      noticeTexts: notices.map(notice => notice.text),
    },
  });
}

export function editDraftCard(
  services: UserServices,
  siteId: string,
  licenceType: LicenceType,
  edits: CardEdits,
): void {
  const { cardEdits } = getDraft(services, siteId);
  const typeKey = getCardTypeKey(licenceType);
  updateDraft(services, siteId, {
    cardEdits: { ...cardEdits, [typeKey]: { ...cardEdits[typeKey], ...edits } },
  });
}

export async function saveDraftSignature(
  services: UserServices,
  siteId: string,
  { strokes, pngBase64 }: Signature,
): Promise<void> {
  // `Image` caches by URI, so each signature needs its own path.
  const path = `${getDraftDirectory(services, siteId)}/${createRecordId()}.png`;
  await services.device.files.writeBase64(path, pngBase64);
  updateDraft(services, siteId, { signature: { strokes, path } });
}
