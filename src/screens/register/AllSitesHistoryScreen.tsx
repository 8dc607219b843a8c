import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components';
import { useDevice } from '../../device';
import { useHistoryFilter } from '../../services/register/historyHooks';
import { useSitesQuery } from '../../services/sites/siteHooks';
import { ExportButton } from './history/ExportButton';
import { HistoryView } from './history/HistoryView';

export function AllSitesHistoryScreen() {
  const { t } = useTranslation();
  const { locale } = useDevice();
  // This zone only decides which date is today. Each record is dated in its own site's zone.
  const newestSite = useSitesQuery().data?.find(
    site => site.membership.role === 'manager',
  );
  const filterState = useHistoryFilter(
    null,
    newestSite?.timeZone ?? locale.getTimeZone(),
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('register.history.title')}
          subtitle={t('register.allSites')}
          action={<ExportButton filter={filterState.filter} />}
        />
      }
    >
      <HistoryView {...filterState} />
    </Screen>
  );
}
