import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { describeError } from '../../../services/api/describeError';
import { findSubmitError } from '../../../services/induction/inductionAnswers';
import {
  submitInduction,
  waitForFirstAttempt,
} from '../../../services/induction/submitInduction';
import { useSession } from '../../../services/session/SessionContext';
import { toCalendarDate } from '../../../utils/time';
import { useInduction } from '../InductionContext';

/** Submits the induction and goes on to sign-in. After a refusal the induction stays open. */
export function useSubmitInduction() {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { site, answers } = useInduction();
  const [validationError, setValidationError] = useState<string>();
  const submission = useMutation({
    mutationFn: async () =>
      waitForFirstAttempt(
        session,
        await submitInduction(session, site, answers),
      ),
  });

  function validateAndSubmit() {
    const today = toCalendarDate(session.device.clock.now(), site.timeZone);
    const error = findSubmitError(answers, today);
    setValidationError(error);
    if (error) {
      return;
    }
    submission.mutate(undefined, {
      onSuccess(result) {
        if (result !== 'refused') {
          session.device.haptics.playSuccess();
          showToast(t(`induction.summary.${result}`));
          navigation.popTo('SignIn', { siteId: site.id });
        }
      },
    });
  }

  return {
    validateAndSubmit,
    isSubmitting: submission.isPending,
    error: validationError ?? describeError(submission.error),
  };
}
