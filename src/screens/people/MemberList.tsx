import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CardList,
  EmptyState,
  ListRow,
  NoMatches,
  SearchField,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/routes';
import {
  groupMembers,
  searchMembers,
  type MemberFilter,
} from '../../services/people/memberFilters';
import type { Member } from '../../services/people/peopleQueries';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';
import { joinDetails } from '../../utils/text';
import type { CalendarDate } from '../../utils/time';
import { MemberBadges } from './MemberBadges';
import { MemberFilterChips } from './MemberFilterChips';

interface MemberListProps {
  site: Site;
  members: Member[];
  onRefresh(): Promise<unknown>;
}

export function MemberList({ site, members, onRefresh }: MemberListProps) {
  const { t } = useTranslation();
  const today = useToday(site.timeZone);
  const [search, setSearch] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<MemberFilter>('all');
  const groups = useMemo(() => groupMembers(members, today), [members, today]);
  // A filter's chip disappears with its last member, so an emptied filter must not stay active.
  const filter = groups[selectedFilter].length > 0 ? selectedFilter : 'all';
  const hasOthers = members.length > 1;
  return (
    <>
      {hasOthers && (
        <>
          <SearchField
            label={t('people.search')}
            value={search}
            onChangeText={setSearch}
          />
          <MemberFilterChips
            groups={groups}
            value={filter}
            onChange={setSelectedFilter}
          />
        </>
      )}
      <CardList
        items={searchMembers(groups[filter], search)}
        keyExtractor={member => member.userId}
        renderRow={member => (
          <MemberRow siteId={site.id} member={member} today={today} />
        )}
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
        ListEmptyComponent={<NoMatches query={search} />}
        ListFooterComponent={
          !hasOthers && site.status === 'active' ? (
            <InvitePrompt siteId={site.id} />
          ) : null
        }
      />
    </>
  );
}

interface MemberRowProps {
  siteId: string;
  member: Member;
  today: CalendarDate;
}

function MemberRow({ siteId, member, today }: MemberRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { userId, fullName } = member;
  const isOwn = userId === useSession().userId;
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={isOwn ? t('people.ownName', { name: fullName }) : fullName}
      subtitle={joinDetails(member.trade, member.company)}
      onPress={() => navigation.navigate('Member', { siteId, userId })}
    >
      <MemberBadges member={member} today={today} />
    </ListRow>
  );
}

function InvitePrompt({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={Users}
      title={t('people.invite.title')}
      message={t('people.invite.message')}
    >
      <Button
        size="medium"
        label={t('people.invite.action')}
        onPress={() => navigation.navigate('SiteCode', { siteId })}
      />
    </EmptyState>
  );
}
