import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FooterHint,
  PageTitle,
  Screen,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { findStepError } from '../../../services/induction/inductionAnswers';
import { useInduction } from '../InductionContext';
import { StepHeader } from './StepHeader';
import { useStepNavigation } from './useStepNavigation';

interface StepTitleProps {
  title: string;
  description?: string;
}

export function StepScreen({
  footer = <NextButton />,
  children,
  ...titleProps
}: PropsWithChildren<StepTitleProps & { footer?: ReactNode }>) {
  return (
    <Screen header={<StepHeader />} footer={footer}>
      <OfflineBanner />
      <StepTitle {...titleProps} />
      {children}
    </Screen>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="info" icon={CloudOff} message={t('induction.offline')} />
  );
}

/** The step's title, followed by the server's refusal if that concerns this step. */
export function StepTitle(titleProps: StepTitleProps) {
  const { draft, refusal } = useInduction();
  return (
    <>
      <PageTitle {...titleProps} />
      {refusal?.step === draft.step && (
        <Banner tone="danger" icon={TriangleAlert} message={refusal.message} />
      )}
    </>
  );
}

function NextButton() {
  const { t } = useTranslation();
  const { draft, answers } = useInduction();
  const { goForward } = useStepNavigation();
  const disabledReason = findStepError(draft.step, answers);
  return (
    <>
      {disabledReason ? <FooterHint text={disabledReason} /> : null}
      <Button
        label={t(draft.isReviewing ? 'common.done' : 'common.next')}
        isDisabled={disabledReason !== undefined}
        onPress={goForward}
      />
    </>
  );
}
