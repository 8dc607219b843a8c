import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  SkeletonList,
} from '../../components';
import { useSavedCards } from '../../services/cards/cardHooks';
import { buildSavedCardsQuery } from '../../services/cards/cardQueries';
import { useIsVersionOpened } from '../../services/documents/documentViews';
import { resolveAnswers } from '../../services/induction/inductionAnswers';
import {
  updateDraft,
  type InductionStep,
} from '../../services/induction/inductionDrafts';
import {
  useInductionDraft,
  useUnsentInduction,
} from '../../services/induction/inductionStatus';
import { useSession } from '../../services/session/SessionContext';
import type { Site, SiteRevision } from '../../services/sites/siteQueries';
import { QueryContent } from '../common/QueryContent';
import { withSite, type SiteScreenProps } from '../common/withSite';
import { InductionContext } from './InductionContext';
import { LicencesStep, SafetyCardStep } from './steps/CardSteps';
import { DocumentsStep } from './steps/DocumentsStep';
import { RulesStep } from './steps/RulesStep';
import { SignatureStep } from './steps/SignatureStep';
import { SummaryStep } from './steps/SummaryStep';
import { useInductionRevision } from './useInductionRevision';

const componentsByStep: Record<InductionStep, ComponentType> = {
  rules: RulesStep,
  documents: DocumentsStep,
  safetyCard: SafetyCardStep,
  licences: LicencesStep,
  signature: SignatureStep,
  summary: SummaryStep,
};

export const InductionScreen = withSite(InductionLoader);

function InductionLoader({ site, navigation }: SiteScreenProps<'Induction'>) {
  const { t } = useTranslation();
  const { revision, revisionQuery } = useInductionRevision(site);

  const header = <ScreenHeader backKind="close" title={site.name} />;
  if (site.status === 'archived' || site.membership.isBlocked) {
    const cause = site.membership.isBlocked ? 'blocked' : 'archived';
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('induction.unavailable.goHome')}
            onPress={() => navigation.popToTop()}
          />
        }
      >
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t(`induction.unavailable.${cause}.title`)}
          message={t(`induction.unavailable.${cause}.message`)}
        />
      </Screen>
    );
  }
  if (revision) {
    return <CurrentStep site={site} revision={revision} />;
  }
  const skeleton = (
    <>
      <SkeletonBlock height={34} width="75%" />
      <SkeletonList />
    </>
  );
  return (
    <Screen header={header}>
      <QueryContent
        query={revisionQuery}
        errorTitle={t('induction.loadFailed')}
        skeleton={skeleton}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function CurrentStep({
  site,
  revision,
}: {
  site: Site;
  revision: SiteRevision;
}) {
  const draft = useInductionDraft(site.id);
  const savedCards = useSavedCards();
  const isVersionOpened = useIsVersionOpened(site.id);
  const refusal = useUnsentInduction(site.id)?.refusal ?? null;
  useReturnToRefusedStep(site.id, refusal?.step);

  const answers = resolveAnswers({
    draft,
    revision,
    savedCards,
    isVersionOpened,
  });
  const Step = componentsByStep[draft.step];
  return (
    <InductionContext value={{ site, draft, answers, refusal }}>
      <Step />
    </InductionContext>
  );
}

function useReturnToRefusedStep(
  siteId: string,
  step: InductionStep | undefined,
): void {
  const session = useSession();
  useEffect(() => {
    if (step) {
      updateDraft(session, siteId, { step, isReviewing: step !== 'summary' });
      // The cause may be a saved card that was replaced on another phone.
      session.queryClient.invalidateQueries(buildSavedCardsQuery(session.api));
    }
  }, [session, siteId, step]);
}
