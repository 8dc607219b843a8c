import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton, ListCard, SectionTitle } from '../../components';
import { groupSites } from '../../services/sites/siteGroups';
import type { Site } from '../../services/sites/siteQueries';
import { useSiteOverviews } from '../../services/sites/useSiteOverviews';
import { SiteStatusBadges } from '../sites/SiteStatus';
import { ArchivedSites } from './ArchivedSites';
import { LastDepartureCard } from './LastDepartureCard';
import { ManagedSiteRow } from './ManagedSiteRow';
import { SiteRow } from './SiteRow';
import { TotalHeadcountCard } from './TotalHeadcountCard';
import { useHomeActions } from './useHomeActions';

/** Each action heads its own section, or comes last while that section is empty. */
export function SiteSections({ sites }: { sites: Site[] }) {
  const { t } = useTranslation();
  const { enterSiteCode, createSite } = useHomeActions();
  const { managedSites, workerSites, archivedSites } = groupSites(sites);
  const overviews = useSiteOverviews(managedSites);
  return (
    <>
      {managedSites.length === 0 ? (
        <LastDepartureCard />
      ) : (
        <>
          <TotalHeadcountCard overviews={overviews} />
          <SectionTitle
            title={t('home.managedSites')}
            action={<LinkButton icon={Plus} {...createSite} />}
          />
          <ListCard>
            {overviews.map(overview => (
              <ManagedSiteRow key={overview.site.id} {...overview} />
            ))}
          </ListCard>
        </>
      )}
      {workerSites.length > 0 ? (
        <SectionTitle
          title={t('home.workerSites')}
          action={<LinkButton icon={Plus} {...enterSiteCode} />}
        />
      ) : (
        <Button variant="secondary" size="medium" {...enterSiteCode} />
      )}
      {workerSites.map(site => (
        <ListCard key={site.id}>
          <SiteRow site={site}>
            <SiteStatusBadges site={site} />
          </SiteRow>
        </ListCard>
      ))}
      {managedSites.length === 0 && (
        <Button variant="secondary" size="medium" {...createSite} />
      )}
      {archivedSites.length > 0 && <ArchivedSites sites={archivedSites} />}
    </>
  );
}
