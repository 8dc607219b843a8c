import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  InlineError,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  SkeletonList,
} from '../../components';
import { describeError } from '../../services/api/describeError';
import { useShareDownload } from '../../services/media/useShareDownload';
import {
  buildRollCallQuery,
  type RollCallSummary,
} from '../../services/rollCalls/rollCallQueries';
import { useUnsentRollCalls } from '../../services/rollCalls/useUnsentRollCalls';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';
import { radii } from '../../themes';
import { toCalendarDate } from '../../utils/time';
import { QueryContent } from '../common/QueryContent';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { RollCallResult } from './RollCallResult';
import { UnsentRollCallBanner } from './UnsentRollCallBanner';

export const RollCallDetailScreen = withManagedSite(function RollCallDetail({
  site,
  route,
}: ManagedSiteScreenProps<'RollCallDetail'>) {
  const { t } = useTranslation();
  const { rollCallId } = route.params;
  const unsentRollCall = useUnsentRollCalls(site.id).find(
    ({ summary }) => summary.id === rollCallId,
  );
  const query = useQuery({
    ...buildRollCallQuery(useSession().api, site.id, rollCallId),
    enabled: !unsentRollCall,
  });
  const rollCall = unsentRollCall ?? query.data;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('rollCalls.title')} subtitle={site.name} />
      }
      footer={
        rollCall && (
          <ExportButton
            site={site}
            summary={rollCall.summary}
            isSent={!unsentRollCall}
          />
        )
      }
    >
      <QueryContent
        query={{ ...query, data: rollCall }}
        errorTitle={t('rollCalls.detail.loadFailed')}
        // A finished roll call never changes, so a saved copy is never out of date.
        showsDataAge={false}
        skeleton={
          <>
            <SkeletonBlock height={150} radius={radii.statusCard} />
            <SkeletonList />
          </>
        }
      >
        {data => (
          <RollCallResult rollCall={data} timeZone={site.timeZone}>
            {unsentRollCall && (
              <UnsentRollCallBanner refusal={unsentRollCall.refusal} />
            )}
          </RollCallResult>
        )}
      </QueryContent>
    </Screen>
  );
});

interface ExportButtonProps {
  site: Site;
  summary: RollCallSummary;
  isSent: boolean;
}

function ExportButton({ site, summary, isSent }: ExportButtonProps) {
  const { t } = useTranslation();
  const share = useShareDownload('/sites/{siteId}/roll-calls/{rollCallId}/pdf');

  function exportPdf() {
    share.mutate({
      parameters: { path: { siteId: site.id, rollCallId: summary.id } },
      fileName: t('rollCalls.detail.fileName', {
        siteName: site.name,
        date: toCalendarDate(summary.startedAt, site.timeZone),
      }),
    });
  }

  return (
    <>
      {!isSent && <FooterHint text={t('rollCalls.detail.exportHint')} />}
      <InlineError message={describeError(share.error)} />
      <Button
        icon={Share2}
        label={t('rollCalls.detail.export')}
        isDisabled={!isSent}
        isLoading={share.isPending}
        onPress={exportPdf}
      />
    </>
  );
}
