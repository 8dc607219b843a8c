import { i18n } from '../../i18n';
import { createRecordId } from '../../utils/ids';
import { SECOND_MS, toIsoString } from '../../utils/time';
import { requeueSignInsAwaitingInduction } from '../attendance/attendanceWrites';
import { enqueueWithUploads, stageCard } from '../cards/cardSubmission';
import { stageUpload } from '../media/stageUpload';
import type { Session } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import type { Command } from '../sync/commands';
import { editDraftCard } from './draftEdits';
import type { InductionAnswers } from './inductionAnswers';
import { getDraft, updateDraft } from './inductionDrafts';

const FIRST_ATTEMPT_TIMEOUT_MS = 3 * SECOND_MS;

type AttemptResult = 'accepted' | 'refused' | 'queued';

/** Stores the induction in the outbox, in place of any refused one, and resolves to its id. */
export async function submitInduction(
  session: Session,
  site: Site,
  answers: InductionAnswers,
): Promise<string> {
  const completedAt = toIsoString(session.device.clock.now());
  const { evidence, uploads } = await stageEvidence(session, site.id, answers);
  const previousSubmission = getDraft(session, site.id).submission;
  if (previousSubmission) {
    await session.outbox.discardRecord(previousSubmission.inductionId);
  }

  // Prefilled values join the draft, so that a refusal keeps them even if their saved card is gone.
  for (const { licenceType, number, expiryDate } of [
    answers.safetyCard,
    ...answers.licences,
  ]) {
    editDraftCard(session, site.id, licenceType, { number, expiryDate });
  }
  const inductionId = createRecordId();
  updateDraft(session, site.id, {
    submission: { inductionId, uploadCount: uploads.length },
  });
  enqueueWithUploads(session, {
    recordId: inductionId,
    title: i18n.t('induction.unsent.induction', { site: site.name }),
    record: {
      kind: 'submit_induction',
      payload: {
        id: inductionId,
        siteId: site.id,
        revisionNumber: answers.revision.number,
        // A site with no notices shows no checkbox.
        rulesAcknowledgedAt: answers.rulesAcknowledgedAt ?? completedAt,
        openedDocumentIds: answers.openedDocumentIds,
        completedAt,
        ...evidence,
      },
    },
    uploads,
  });
  requeueSignInsAwaitingInduction(session, site.id);
  return inductionId;
}

/** Waits briefly for the server's answer to the induction's data, so that a refusal shows at once. */
export function waitForFirstAttempt(
  { durableStore, outbox }: Session,
  inductionId: string,
): Promise<AttemptResult> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => reportResult('queued'),
      FIRST_ATTEMPT_TIMEOUT_MS,
    );
    const unsubscribe = durableStore.subscribe(checkOutbox);
    checkOutbox();

    function reportResult(result: AttemptResult) {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }

    function checkOutbox() {
      const records = outbox
        .getItems()
        .filter(item => item.queue === 'records');
      const induction = records.find(item => item.recordId === inductionId);
      if (!induction) {
        reportResult('accepted');
      } else if (induction.refusal) {
        reportResult('refused');
      } else if (records.some(item => item.failureCount > 0 && !item.refusal)) {
        reportResult('queued');
      }
    }
  });
}

async function stageEvidence(
  session: Session,
  siteId: string,
  { safetyCard, licences, signature }: InductionAnswers,
) {
  if (!signature) {
    throw new Error(`the induction draft of site ${siteId} has no signature`);
  }
  const stagedSafetyCard = await stageCard(session, safetyCard);
  const stagedLicences = await Promise.all(
    licences.map(licence => stageCard(session, licence)),
  );
  const signatureUpload = await stageUpload(
    session,
    signature.path,
    'image/png',
  );
  const uploads: Command[] = [
    ...[stagedSafetyCard, ...stagedLicences].flatMap(card => card.uploads),
    { kind: 'upload_signature', payload: { ...signatureUpload, siteId } },
  ];
  const evidence = {
    safetyCard: stagedSafetyCard.submission,
    licences: stagedLicences.map(licence => licence.submission),
    signature: { mediaId: signatureUpload.mediaId, strokes: signature.strokes },
  };
  return { evidence, uploads };
}
