import type { Site } from '../sites/siteQueries';
import type { Member } from './peopleQueries';

export type MemberAction =
  'promote' | 'demote' | 'transfer' | 'block' | 'unblock';

/** What a manager of `site` may do to `member`. The server enforces the same rules. */
export function listMemberActions(site: Site, member: Member): MemberAction[] {
  const { isOwner } = site.membership;
  if (member.isBlocked) {
    return ['unblock'];
  }
  if (member.role === 'worker') {
    return isOwner ? ['promote', 'block'] : ['block'];
  }
  return isOwner && !member.isOwner ? ['transfer', 'demote'] : [];
}
