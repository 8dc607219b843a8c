import type { Schemas } from '../../src/services/api/types';

export function buildNotice(
  overrides: Partial<Schemas['Notice']> = {},
): Schemas['Notice'] {
  return {
    id: 'notice-1',
    text: 'Hard hat, hi-vis and safety boots at all times.',
    pinned: false,
    editVersion: 1,
    updatedAt: '2027-01-03T20:00:00Z',
    ...overrides,
  };
}
