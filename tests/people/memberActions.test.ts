import { buildMember } from '../../dev/builders/people';
import { buildManagedSite, buildMembership } from '../../dev/builders/sites';
import { listMemberActions } from '../../src/services/people/memberActions';

const members = {
  worker: buildMember(),
  'blocked worker': buildMember({ isBlocked: true }),
  manager: buildMember({ role: 'manager' }),
  owner: buildMember({ role: 'manager', isOwner: true }),
};

it.each([
  ['owner', 'worker', ['promote', 'block']],
  ['owner', 'blocked worker', ['unblock']],
  ['owner', 'manager', ['transfer', 'demote']],
  ['owner', 'owner', []],
  ['manager', 'worker', ['block']],
  ['manager', 'blocked worker', ['unblock']],
  ['manager', 'manager', []],
  ['manager', 'owner', []],
])('offers the %s, for the %s, the actions %j', (caller, target, expected) => {
  const membership = buildMembership({
    role: 'manager',
    isOwner: caller === 'owner',
  });

  expect(
    listMemberActions(buildManagedSite({ membership }), members[target]),
  ).toEqual(expected);
});
