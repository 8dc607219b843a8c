import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, NoMatches } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import type { InductionFilter } from '../../services/reports/reportQueries';
import type { Site } from '../../services/sites/siteQueries';

interface NoInductionsProps {
  site: Site;
  filter: InductionFilter;
  onClearStatus(): void;
}

export function NoInductions({
  site,
  filter: { search, status },
  onClearStatus,
}: NoInductionsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (search !== '') {
    return <NoMatches query={search} />;
  }
  if (status !== 'all') {
    return (
      <EmptyState icon={Mail} title={t(`reports.list.emptyStatus.${status}`)}>
        <Button
          variant="secondary"
          size="medium"
          label={t('reports.list.emptyStatus.action')}
          onPress={onClearStatus}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ClipboardCheck}
      title={t('reports.list.empty.title')}
      message={t('reports.list.empty.message')}
    >
      {site.status === 'active' && (
        <Button
          size="medium"
          label={t('reports.list.empty.action')}
          onPress={() => navigation.navigate('SiteCode', { siteId: site.id })}
        />
      )}
    </EmptyState>
  );
}
