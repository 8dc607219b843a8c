import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import { useRevisionQuery } from '../../services/sites/siteHooks';
import type { Site } from '../../services/sites/siteQueries';
import { QueryContent } from '../common/QueryContent';
import { NoticeList } from './NoticeList';

export function WorkerNotices({ site }: { site: Site }) {
  const { t } = useTranslation();
  const query = useRevisionQuery(site.id);
  return (
    <Screen
      header={<ScreenHeader title={t('notices.title')} subtitle={site.name} />}
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        errorTitle={t('notices.loadFailed')}
        timeZone={site.timeZone}
      >
        {({ notices }) =>
          notices.length > 0 ? (
            <NoticeList notices={notices} />
          ) : (
            <EmptyState
              icon={Megaphone}
              tone="warning"
              title={t('notices.emptyTitle')}
              message={t('notices.workerEmptyMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
