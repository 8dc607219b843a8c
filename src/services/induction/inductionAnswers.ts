import type { SignaturePoint } from '../../device';
import { i18n } from '../../i18n';
import type { CalendarDate } from '../../utils/time';
import { limits } from '../api/limits.generated';
import {
  findCardError,
  isCardExpired,
  resolveCard,
  type ResolvedCard,
} from '../cards/cardInput';
import {
  getCardTitle,
  getCardTypeKey,
  type LicenceType,
} from '../cards/cardTypes';
import type { SavedCard } from '../cards/savedCards';
import type { SiteRevision } from '../sites/siteQueries';
import {
  INDUCTION_STEPS,
  type InductionDraft,
  type InductionStep,
} from './inductionDrafts';

/** What Submit would send now: the draft and the saved cards, applied to the loaded revision. */
export interface InductionAnswers {
  revision: SiteRevision;
  rulesAcknowledgedAt: string | null;
  openedDocumentIds: string[];
  safetyCard: ResolvedCard;
  licences: ResolvedCard[];
  signature: InductionDraft['signature'];
}

interface AnswerSources {
  draft: InductionDraft;
  revision: SiteRevision;
  savedCards: SavedCard[];
  isVersionOpened(versionId: string): boolean;
}

export function resolveAnswers({
  draft,
  revision,
  savedCards,
  isVersionOpened,
}: AnswerSources): InductionAnswers {
  const resolveDraftCard = (licenceType: LicenceType) =>
    resolveCard(
      licenceType,
      savedCards,
      draft.cardEdits[getCardTypeKey(licenceType)],
    );
  const { acknowledgedAt = null, noticeTexts = [] } =
    draft.rulesAcknowledgement ?? {};
  const hasUnreadNotice = revision.notices.some(
    notice => !noticeTexts.includes(notice.text),
  );
  return {
    revision,
    rulesAcknowledgedAt: hasUnreadNotice ? null : acknowledgedAt,
    openedDocumentIds: revision.safetyDocuments
      .filter(document => isVersionOpened(document.versionId))
      .map(document => document.id),
    safetyCard: resolveDraftCard(null),
    licences: revision.requiredLicenceTypes.map(resolveDraftCard),
    signature: draft.signature,
  };
}

/** Says what `step` still needs, or returns undefined when it is complete. */
export function findStepError(
  step: InductionStep,
  answers: InductionAnswers,
): string | undefined {
  switch (step) {
    case 'rules':
      return findRulesError(answers);
    case 'documents':
      return findDocumentsError(answers);
    case 'safetyCard':
      return findCardError(answers.safetyCard);
    case 'licences':
      return answers.licences.map(findLicenceError).find(Boolean);
    case 'signature':
      return answers.signature
        ? undefined
        : i18n.t('induction.signature.incomplete');
    case 'summary':
      return undefined;
  }
}

/** An expired safety card passes its own step and blocks only Submit. */
export function findSubmitError(
  answers: InductionAnswers,
  today: CalendarDate,
): string | undefined {
  if (isCardExpired(answers.safetyCard, today)) {
    return i18n.t('errors.api.card_expired');
  }
  return INDUCTION_STEPS.map(step => findStepError(step, answers)).find(
    Boolean,
  );
}

export function isSignatureEmpty(strokes: SignaturePoint[][]): boolean {
  return strokes.flat().length < limits.minSignaturePoints;
}

function findRulesError({ revision, rulesAcknowledgedAt }: InductionAnswers) {
  return revision.notices.length > 0 && !rulesAcknowledgedAt
    ? i18n.t('induction.rules.incomplete')
    : undefined;
}

function findDocumentsError({ revision, openedDocumentIds }: InductionAnswers) {
  const count = revision.safetyDocuments.filter(
    ({ id, required }) => required && !openedDocumentIds.includes(id),
  ).length;
  return count > 0
    ? i18n.t('induction.documents.incomplete', { count })
    : undefined;
}

function findLicenceError(licence: ResolvedCard) {
  const reason = findCardError(licence);
  return (
    reason &&
    i18n.t('induction.licences.incomplete', {
      licenceType: getCardTitle(licence.licenceType),
      reason,
    })
  );
}
