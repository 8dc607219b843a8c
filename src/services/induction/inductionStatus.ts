import type { Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import { useStoredValue } from '../storage/useStoredValue';
import { useOutboxItems } from '../sync/useOutboxItems';
import { draftsKey, EMPTY_DRAFT, type InductionDraft } from './inductionDrafts';
import { findUnsentInduction, type UnsentInduction } from './unsentInduction';

export type InductionStatus = Schemas['InductionState'] | 'in_progress';

/** Combines a site's induction state on the server with this phone's draft and outbox. */
export function useGetInductionStatus(): (site: Site) => InductionStatus {
  const drafts = useStoredValue(useSession().durableStore, draftsKey);
  const outboxItems = useOutboxItems();
  return ({ id, membership: { inductionState } }) => {
    const draft = drafts[id];
    if (inductionState !== 'not_inducted' || !draft) {
      return inductionState;
    }
    const unsentInduction = findUnsentInduction(draft, outboxItems);
    return unsentInduction && !unsentInduction.refusal
      ? 'pending_upload'
      : 'in_progress';
  };
}

export function useInductionDraft(siteId: string): InductionDraft {
  return (
    useStoredValue(useSession().durableStore, draftsKey)[siteId] ?? EMPTY_DRAFT
  );
}

export function useUnsentInduction(siteId: string): UnsentInduction | null {
  return findUnsentInduction(useInductionDraft(siteId), useOutboxItems());
}
