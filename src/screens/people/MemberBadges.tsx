import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../components';
import { countCardAlerts } from '../../services/people/memberFilters';
import type { Member } from '../../services/people/peopleQueries';
import type { CalendarDate } from '../../utils/time';
import { CardAlertBadge } from './CardAlertBadge';

const tonesByInductionState = {
  not_inducted: 'warning',
  pending_upload: 'info',
  inducted: 'success',
} as const;

export function MemberBadges({
  member,
  today,
}: {
  member: Member;
  today: CalendarDate;
}) {
  const { t } = useTranslation();
  const { role, isOwner, isBlocked, inductionState } = member;
  return (
    <Row gap="xs" wraps>
      {role === 'manager' && (
        <Badge label={t(isOwner ? 'people.owner' : 'people.manager')} />
      )}
      {isBlocked ? (
        <Badge tone="danger" icon={Ban} label={t('people.blocked')} />
      ) : (
        <Badge
          tone={tonesByInductionState[inductionState]}
          label={t(`people.inductionState.${inductionState}`)}
        />
      )}
      <CardAlertBadge {...countCardAlerts(member, today)} />
    </Row>
  );
}
