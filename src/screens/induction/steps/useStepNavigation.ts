import { useStackNavigation } from '../../../navigation/routes';
import {
  INDUCTION_STEPS,
  updateDraft,
  type InductionStep,
} from '../../../services/induction/inductionDrafts';
import { useSession } from '../../../services/session/SessionContext';
import { useInduction } from '../InductionContext';

/** Moves between steps. A step that was opened from the summary leads back to it either way. */
export function useStepNavigation() {
  const session = useSession();
  const navigation = useStackNavigation();
  const { site, draft } = useInduction();
  const stepIndex = INDUCTION_STEPS.indexOf(draft.step);

  function moveByOffset(offset: number) {
    const step = draft.isReviewing
      ? 'summary'
      : INDUCTION_STEPS[stepIndex + offset];
    if (step) {
      updateDraft(session, site.id, { step, isReviewing: false });
    } else {
      navigation.goBack();
    }
  }

  return {
    stepIndex,
    goForward: () => moveByOffset(1),
    goBack: () => moveByOffset(-1),
    reviewStep: (step: InductionStep) =>
      updateDraft(session, site.id, { step, isReviewing: true }),
  };
}
