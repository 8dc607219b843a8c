import type { Schemas } from '../../src/services/api/types';

/** By default, an inducted worker. */
export function buildMember(
  overrides: Partial<Schemas['Member']> = {},
): Schemas['Member'] {
  return {
    userId: 'user-ben',
    fullName: 'Ben Ito',
    company: 'Ruiz Plumbing',
    trade: 'Plumber',
    mobile: '+61491570157',
    role: 'worker',
    isOwner: false,
    isBlocked: false,
    inductionState: 'inducted',
    inductionId: 'induction-2',
    joinedAt: '2027-01-03T20:00:00Z',
    cards: [],
    ...overrides,
  };
}
