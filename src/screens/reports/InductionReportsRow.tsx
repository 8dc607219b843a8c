import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListRow } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { useInductionSummaryQuery } from '../../services/reports/reportHooks';
import type { Site } from '../../services/sites/siteQueries';

export function InductionReportsRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summary = useInductionSummaryQuery(site.id).data;
  const failedCount = summary?.failedReportCount ?? 0;
  return (
    <ListRow
      leading={<IconTile icon={ClipboardCheck} />}
      title={t('reports.title')}
      subtitle={
        summary && t('reports.inductedCount', { count: summary.inductedCount })
      }
      badge={
        failedCount > 0 && (
          <Badge
            tone="danger"
            label={t('reports.failedCount', { count: failedCount })}
          />
        )
      }
      onPress={() =>
        navigation.navigate('InductionReports', { siteId: site.id })
      }
    />
  );
}
