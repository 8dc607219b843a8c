import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListCard,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { DocumentManagerRow, PlansRow } from '../../documents/DocumentRows';
import { NoticesRow } from '../../notices/NoticesRow';
import { PeopleRow } from '../../people/PeopleRow';
import { HeadcountCard } from '../../register/HeadcountCard';
import { InductionReportsRow } from '../../reports/InductionReportsRow';
import { useRefreshSites } from '../useRefreshSites';
import { ArchivedSiteCard } from './ArchivedSiteCard';
import { MissingReportAddressBanner } from './MissingReportAddressBanner';
import { OwnAttendanceSection } from './OwnAttendanceSection';
import { SetupChecklist } from './SetupChecklist';
import { SiteCodeCard } from './SiteCodeCard';

export function ManagerSiteDetail({ site }: { site: ManagedSite }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const refreshSite = useRefreshSites(site.id);

  const header = (
    <ScreenHeader
      title={site.name}
      subtitle={site.addressText}
      action={
        <IconButton
          icon={Settings}
          accessibilityLabel={t('sites.editor.title')}
          onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
        />
      }
    />
  );
  return (
    <Screen header={header} onRefresh={refreshSite}>
      {site.status === 'active' ? (
        <>
          <HeadcountCard site={site} />
          <MissingReportAddressBanner site={site} />
          <SetupChecklist site={site} />
          <SiteCodeCard site={site} />
        </>
      ) : (
        <ArchivedSiteCard siteId={site.id} />
      )}
      <ListCard>
        <InductionReportsRow site={site} />
        <PlansRow site={site} />
        <DocumentManagerRow site={site} />
        <NoticesRow site={site} />
        <PeopleRow site={site} />
      </ListCard>
      <OwnAttendanceSection site={site} />
    </Screen>
  );
}
