import { isManagedSite } from '../../services/sites/siteGroups';
import { withSite, type SiteScreenProps } from '../common/withSite';
import { ManagerNotices } from './ManagerNotices';
import { WorkerNotices } from './WorkerNotices';

export const NoticesScreen = withSite(Notices);

function Notices({ site }: SiteScreenProps<'Notices'>) {
  return isManagedSite(site) ? (
    <ManagerNotices site={site} />
  ) : (
    <WorkerNotices site={site} />
  );
}
