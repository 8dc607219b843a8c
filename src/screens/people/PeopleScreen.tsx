import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '../../components';
import { useMembersQuery } from '../../services/people/peopleHooks';
import { QueryContent } from '../common/QueryContent';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { MemberList } from './MemberList';

export const PeopleScreen = withManagedSite(People);

function People({ site }: ManagedSiteScreenProps<'People'>) {
  const { t } = useTranslation();
  const query = useMembersQuery(site.id);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('people.title')} subtitle={site.name} />}
    >
      <QueryContent
        query={query}
        errorTitle={t('people.loadFailed')}
        timeZone={site.timeZone}
      >
        {members => (
          <MemberList site={site} members={members} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
