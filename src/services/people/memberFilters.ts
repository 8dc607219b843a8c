import { matchesSearch } from '../../utils/text';
import type { CalendarDate } from '../../utils/time';
import { getExpiryStatus } from '../cards/cardExpiry';
import type { Member } from './peopleQueries';

export const memberFilters = [
  'all',
  'expiry',
  'not_inducted',
  'managers',
  'blocked',
] as const;

export type MemberFilter = (typeof memberFilters)[number];

const nameCollator = new Intl.Collator();

/** A blocked member's cards are not counted, because nobody needs to follow them up. */
export function countCardAlerts(member: Member, today: CalendarDate) {
  const cards = member.isBlocked ? [] : member.cards;
  const statuses = cards.map(card => getExpiryStatus(card.expiryDate, today));
  return {
    expiredCardCount: statuses.filter(status => status === 'expired').length,
    expiringCardCount: statuses.filter(status => status === 'expiring').length,
  };
}

/** Returns the members that each filter selects, sorted by name. */
export function groupMembers(
  members: Member[],
  today: CalendarDate,
): Record<MemberFilter, Member[]> {
  const all = [...members].sort((first, second) =>
    nameCollator.compare(first.fullName, second.fullName),
  );
  return {
    all,
    expiry: all.filter(member => {
      const { expiredCardCount, expiringCardCount } = countCardAlerts(
        member,
        today,
      );
      return expiredCardCount + expiringCardCount > 0;
    }),
    not_inducted: all.filter(
      member => !member.isBlocked && member.inductionState !== 'inducted',
    ),
    managers: all.filter(member => member.role === 'manager'),
    blocked: all.filter(member => member.isBlocked),
  };
}

export function searchMembers(members: Member[], query: string): Member[] {
  return members.filter(({ fullName, company, trade }) =>
    matchesSearch(query, fullName, company, trade),
  );
}
