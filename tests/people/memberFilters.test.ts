import { buildMember } from '../../dev/builders/people';
import { buildSubmittedCard } from '../../dev/builders/reports';
import {
  countCardAlerts,
  groupMembers,
  searchMembers,
} from '../../src/services/people/memberFilters';

const TODAY = '2027-01-14';

function buildCards(...expiryDates) {
  return expiryDates.map(expiryDate => buildSubmittedCard({ expiryDate }));
}

it('counts expired cards apart from those that expire within 30 days', () => {
  const member = buildMember({
    cards: buildCards('2027-01-13', TODAY, '2027-02-13', '2027-02-14', null),
  });

  expect(countCardAlerts(member, TODAY)).toEqual({
    expiredCardCount: 1,
    expiringCardCount: 2,
  });
});

it('leaves a blocked member out of the expiry filter', () => {
  const activeMember = buildMember({ cards: buildCards('2027-01-01') });
  const blockedMember = { ...activeMember, isBlocked: true };

  expect(groupMembers([activeMember, blockedMember], TODAY).expiry).toEqual([
    activeMember,
  ]);
});

it('treats a pending upload as not inducted', () => {
  const pendingMember = buildMember({ inductionState: 'pending_upload' });

  expect(
    groupMembers([buildMember(), pendingMember], TODAY).not_inducted,
  ).toEqual([pendingMember]);
});

it('sorts names regardless of case and accents', () => {
  const members = ['Zoe', 'ben', 'Ánh'].map(fullName =>
    buildMember({ fullName }),
  );

  const { all } = groupMembers(members, TODAY);

  expect(all.map(member => member.fullName)).toEqual(['Ánh', 'ben', 'Zoe']);
});

it('searches the name, company and trade together', () => {
  const roofer = buildMember({
    fullName: 'Ana Kovač',
    company: 'Ridge',
    trade: 'Roofer',
  });

  expect(searchMembers([buildMember(), roofer], 'kovac ridge roof')).toEqual([
    roofer,
  ]);
});
