import type { SignaturePoint } from '../../device';
import type { CardEdits } from '../cards/cardInput';
import type { UserServices } from '../session/UserServices';
import type { SiteRevision } from '../sites/siteQueries';
import type { StorageKey } from '../storage/JsonStore';

export const INDUCTION_STEPS = [
  'rules',
  'documents',
  'safetyCard',
  'licences',
  'signature',
  'summary',
] as const;

export type InductionStep = (typeof INDUCTION_STEPS)[number];

/** What the user has entered at one site. It is kept until the server has the whole induction. */
export interface InductionDraft {
  step: InductionStep;
  /** True while a step is being corrected, after which the summary follows. */
  isReviewing: boolean;
  /** `noticeTexts` is what was on screen, so that the tick never covers a later notice. */
  rulesAcknowledgement: {
    acknowledgedAt: string;
    noticeTexts: string[];
  } | null;
  /** Keyed by `getCardTypeKey`. */
  cardEdits: Record<string, CardEdits>;
  signature: { strokes: SignaturePoint[][]; path: string } | null;
  /** Set by Submit. `inductionId` is the `recordId` of its outbox items. */
  submission: { inductionId: string; uploadCount: number } | null;
}

export const EMPTY_DRAFT: InductionDraft = {
  step: 'rules',
  isReviewing: false,
  rulesAcknowledgement: null,
  cardEdits: {},
  signature: null,
  submission: null,
};

/** Keyed by site id. */
export const draftsKey: StorageKey<Record<string, InductionDraft | undefined>> =
  {
    name: 'induction.drafts',
    defaultValue: {},
  };

/** The newest revision whose safety documents are all on the phone. Like them, it is in the cache. */
export function getPreparedRevisionKey(
  siteId: string,
): StorageKey<SiteRevision | null> {
  return { name: `induction.preparedRevision.${siteId}`, defaultValue: null };
}

export function getDraftDirectory(
  { directories }: UserServices,
  siteId: string,
): string {
  return `${directories.durable}/inductions/${siteId}`;
}

export function getDraft(
  { durableStore }: UserServices,
  siteId: string,
): InductionDraft {
  return durableStore.get(draftsKey)[siteId] ?? EMPTY_DRAFT;
}

export function updateDraft(
  services: UserServices,
  siteId: string,
  changes: Partial<InductionDraft>,
): void {
  const draft = { ...getDraft(services, siteId), ...changes };
  services.durableStore.update(draftsKey, drafts => ({
    ...drafts,
    [siteId]: draft,
  }));
}

export async function deleteDraft(
  services: UserServices,
  siteId: string,
): Promise<void> {
  services.durableStore.update(draftsKey, drafts => ({
    ...drafts,
    [siteId]: undefined,
  }));
  services.cacheStore.remove(getPreparedRevisionKey(siteId));
  await services.device.files.remove(getDraftDirectory(services, siteId));
}
