import { i18n } from '../../i18n';
import { describeErrorBody } from '../api/describeError';
import type { ErrorBody } from '../api/errors';
import type { Command } from '../sync/commands';
import type { OutboxItem } from '../sync/Outbox';
import type { InductionDraft, InductionStep } from './inductionDrafts';

/** A submitted induction that still has items in the outbox. */
export interface UnsentInduction {
  uploadCount: number;
  sentUploadCount: number;
  refusal: { step: InductionStep; message: string } | null;
}

const stepsByRequestField: Record<string, InductionStep> = {
  openedDocumentIds: 'documents',
  safetyCard: 'safetyCard',
  licences: 'licences',
  signature: 'signature',
};

export function findUnsentInduction(
  { submission }: InductionDraft,
  outboxItems: OutboxItem<Command>[],
): UnsentInduction | null {
  const items = outboxItems.filter(
    item => item.recordId === submission?.inductionId,
  );
  // Items leave in order, so the first one is the one that a refusal answered.
  const [firstItem] = items;
  if (!submission || !firstItem) {
    return null;
  }
  const { command, refusal } = firstItem;
  const waitingUploads = items.filter(item => item.queue === 'uploads');
  return {
    uploadCount: submission.uploadCount,
    sentUploadCount: submission.uploadCount - waitingUploads.length,
    refusal: refusal && {
      step: getRefusedStep(command, refusal),
      message: describeRefusal(refusal),
    },
  };
}

function getRefusedStep(
  { kind, payload }: Command,
  { field = '' }: ErrorBody,
): InductionStep {
  if (kind === 'upload_card_photo') {
    return payload.card.licenceType === null ? 'safetyCard' : 'licences';
  }
  if (kind === 'upload_signature') {
    return 'signature';
  }
  const [topLevelField = ''] = field.split(/[.[]/);
  return stepsByRequestField[topLevelField] ?? 'summary';
}

function describeRefusal(refusal: ErrorBody): string {
  const isAboutCardPhoto = refusal.field?.endsWith('MediaId');
  const reason = isAboutCardPhoto
    ? i18n.t('induction.upload.photoRefused')
    : describeErrorBody(refusal);
  return i18n.t('induction.upload.refused', { reason });
}
