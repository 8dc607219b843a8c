import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { useInductionSummaryQuery } from '../../services/reports/reportHooks';
import type { Site } from '../../services/sites/siteQueries';
import { CardAlertBadge } from './CardAlertBadge';

export function PeopleRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summary = useInductionSummaryQuery(site.id).data;
  return (
    <ListRow
      leading={<IconTile icon={Users} />}
      title={t('people.title')}
      subtitle={
        summary && t('people.memberCount', { count: summary.memberCount })
      }
      badge={summary && <CardAlertBadge {...summary} />}
      onPress={() => navigation.navigate('People', { siteId: site.id })}
    />
  );
}
