import { isManagedSite } from '../../../services/sites/siteGroups';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { ManagerSiteDetail } from './ManagerSiteDetail';
import { WorkerSiteDetail } from './WorkerSiteDetail';

export const SiteDetailScreen = withSite(SiteDetail);

function SiteDetail({ site }: SiteScreenProps<'SiteDetail'>) {
  return isManagedSite(site) ? (
    <ManagerSiteDetail site={site} />
  ) : (
    <WorkerSiteDetail site={site} />
  );
}
