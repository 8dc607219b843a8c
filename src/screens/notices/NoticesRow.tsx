import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../components';
import { i18n } from '../../i18n';
import { useStackNavigation } from '../../navigation/routes';
import { useRevisionQuery } from '../../services/sites/siteHooks';
import type { Site, SiteRevision } from '../../services/sites/siteQueries';

export function NoticesRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const revision = useRevisionQuery(site.id).data;
  return (
    <ListRow
      title={t('notices.title')}
      subtitle={revision && describeNoticeCount(revision)}
      leading={<IconTile icon={Megaphone} tone="warning" />}
      onPress={() => navigation.navigate('Notices', { siteId: site.id })}
    />
  );
}

function describeNoticeCount({ notices }: SiteRevision): string {
  const items = i18n.t('notices.itemCount', { count: notices.length });
  const pinnedCount = notices.filter(notice => notice.pinned).length;
  return pinnedCount > 0
    ? i18n.t('notices.itemAndPinnedCount', { items, pinnedCount })
    : items;
}
