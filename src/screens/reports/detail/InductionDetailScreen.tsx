import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, Screen, ScreenHeader } from '../../../components';
import { isRefusal } from '../../../services/api/errors';
import type { Schemas } from '../../../services/api/types';
import { useInductionDetailQuery } from '../../../services/reports/reportHooks';
import type { InductionEvidence } from '../../../services/reports/reportQueries';
import { useShareReportPdf } from '../../../services/reports/reportPdf';
import { useSession } from '../../../services/session/SessionContext';
import type { Site } from '../../../services/sites/siteQueries';
import { QueryContent } from '../../common/QueryContent';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { PersonHeading, PersonSkeleton } from '../../people/PersonHeading';
import { SubmittedCardList } from '../SubmittedCardList';
import { AcknowledgedItems } from './AcknowledgedItems';
import { EvidenceBanners } from './EvidenceBanners';
import { OutstandingBanner } from './OutstandingBanner';
import { ReportBanner } from './ReportBanner';
import { SignatureCard } from './SignatureCard';
import { UpdatesSection } from './UpdatesSection';

export const InductionDetailScreen = withSite(InductionDetail);

function InductionDetail({ site, route }: SiteScreenProps<'InductionDetail'>) {
  const { t } = useTranslation();
  const query = useInductionDetailQuery(site.id, route.params.inductionId);
  const evidence = isRefusal(query.error) ? undefined : query.data?.evidence;
  const isOwn = evidence?.userId === useSession().userId;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isOwn ? 'reports.detail.ownTitle' : 'reports.detail.title')}
          subtitle={site.name}
        />
      }
      footer={
        evidence?.status === 'complete' && (
          <SharePdfButton
            evidence={evidence}
            timeZone={site.timeZone}
            isOwn={isOwn}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        errorTitle={t('reports.detail.loadFailed')}
        timeZone={site.timeZone}
        skeleton={<PersonSkeleton />}
      >
        {detail => <DetailContent site={site} detail={detail} isOwn={isOwn} />}
      </QueryContent>
    </Screen>
  );
}

interface DetailContentProps {
  site: Site;
  detail: Schemas['InductionDetail'];
  isOwn: boolean;
}

function DetailContent({ site, detail, isOwn }: DetailContentProps) {
  const { evidence, report, outstanding, updates, mobile } = detail;
  const { timeZone } = site;
  const isComplete = evidence.status === 'complete';
  return (
    <>
      <PersonHeading person={evidence} mobile={isOwn ? null : mobile} />
      {report && (
        <ReportBanner site={site} inductionId={evidence.id} report={report} />
      )}
      <EvidenceBanners evidence={evidence} timeZone={timeZone} />
      {outstanding && <OutstandingBanner outstanding={outstanding} />}
      <SubmittedCardList
        cards={evidence.cards}
        timeZone={timeZone}
        hasPhotos={isComplete}
      />
      <AcknowledgedItems site={site} evidence={evidence} />
      {isComplete && <SignatureCard evidence={evidence} timeZone={timeZone} />}
      {updates.length > 0 && (
        <UpdatesSection updates={updates} timeZone={timeZone} />
      )}
    </>
  );
}

interface SharePdfButtonProps {
  evidence: InductionEvidence;
  timeZone: string;
  isOwn: boolean;
}

function SharePdfButton({ evidence, timeZone, isOwn }: SharePdfButtonProps) {
  const { t } = useTranslation();
  const { sharePdf, isPending, error } = useShareReportPdf(evidence, timeZone);
  return (
    <>
      <InlineError message={error} />
      <Button
        icon={isOwn ? Download : Share2}
        label={t(isOwn ? 'reports.detail.savePdf' : 'reports.detail.sharePdf')}
        isLoading={isPending}
        onPress={sharePdf}
      />
    </>
  );
}
