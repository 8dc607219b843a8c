import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/routes';
import { formatContact } from '../../services/auth/contacts';
import { useMembersQuery } from '../../services/people/peopleHooks';
import type { Member } from '../../services/people/peopleQueries';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';
import { formatDate, toCalendarDate } from '../../utils/time';
import { QueryContent } from '../common/QueryContent';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { SubmittedCardList } from '../reports/SubmittedCardList';
import { MemberAccessSection } from './MemberAccessSection';
import { MemberBadges } from './MemberBadges';
import { PersonHeading, PersonSkeleton } from './PersonHeading';

interface MemberProps {
  site: Site;
  member: Member;
}

export const MemberScreen = withManagedSite(MemberDetail);

function MemberDetail({ site, route }: ManagedSiteScreenProps<'Member'>) {
  const { t } = useTranslation();
  const query = useMembersQuery(site.id);
  const member = query.data?.find(
    ({ userId }) => userId === route.params.userId,
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('people.member.title')} subtitle={site.name} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent
        query={query}
        errorTitle={t('people.loadFailed')}
        timeZone={site.timeZone}
        skeleton={<PersonSkeleton />}
      >
        {() =>
          member ? (
            <MemberContent site={site} member={member} />
          ) : (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('people.member.missingTitle')}
              message={t('people.member.missingMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function MemberContent({ site, member }: MemberProps) {
  const { t } = useTranslation();
  const today = useToday(site.timeZone);
  const isOwn = member.userId === useSession().userId;
  return (
    <>
      <PersonHeading person={member} mobile={isOwn ? null : member.mobile} />
      <MemberBadges member={member} today={today} />
      <MemberFacts site={site} member={member} />
      {member.cards.length > 0 && (
        <>
          <SectionTitle title={t('people.member.cards')} />
          <SubmittedCardList
            cards={member.cards}
            timeZone={site.timeZone}
            hasPhotos={member.inductionState === 'inducted'}
          />
        </>
      )}
      <MemberAccessSection site={site} member={member} />
    </>
  );
}

function MemberFacts({
  site,
  member: { inductionId, mobile, joinedAt },
}: MemberProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      {inductionId && (
        <ListRow
          leading={<IconTile icon={ClipboardCheck} />}
          title={t('people.member.induction')}
          subtitle={t('people.member.inductionHint')}
          onPress={() =>
            navigation.navigate('InductionDetail', {
              siteId: site.id,
              inductionId,
            })
          }
        />
      )}
      {mobile && (
        <ListRow
          leading={<IconTile icon={Smartphone} />}
          title={t('people.member.mobile')}
          subtitle={formatContact(mobile)}
        />
      )}
      <ListRow
        leading={<IconTile icon={CalendarDays} />}
        title={t('people.member.joined')}
        subtitle={formatDate(toCalendarDate(joinedAt, site.timeZone))}
      />
    </ListCard>
  );
}
