import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignaturePadHandle } from '../../../device';
import { describeError } from '../../../services/api/describeError';
import { saveDraftSignature } from '../../../services/induction/draftEdits';
import { isSignatureEmpty } from '../../../services/induction/inductionAnswers';
import { updateDraft } from '../../../services/induction/inductionDrafts';
import { useSession } from '../../../services/session/SessionContext';
import { useInduction } from '../InductionContext';
import { useStepNavigation } from './useStepNavigation';

export function useSignatureInput() {
  const { t } = useTranslation();
  const session = useSession();
  const { site, answers } = useInduction();
  const { goForward } = useStepNavigation();
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);

  const saveSignature = useMutation({
    async mutationFn() {
      const signature = await padRef.current?.readSignature();
      if (!signature || isSignatureEmpty(signature.strokes)) {
        return 'empty';
      }
      await saveDraftSignature(session, site.id, signature);
      goForward();
      return 'saved';
    },
  });

  return {
    padRef,
    isBlank: !hasStrokes && !answers.signature,
    isSaving: saveSignature.isPending,
    error:
      saveSignature.data === 'empty'
        ? t('errors.api.signature_empty')
        : describeError(saveSignature.error),
    confirmSignature: () =>
      answers.signature ? goForward() : saveSignature.mutate(),
    handleStrokeEnd() {
      setHasStrokes(true);
      saveSignature.reset();
    },
    clearSignature() {
      padRef.current?.clear();
      setHasStrokes(false);
      saveSignature.reset();
      updateDraft(session, site.id, { signature: null });
    },
  };
}
