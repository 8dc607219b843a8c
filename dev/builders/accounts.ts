import type { Schemas } from '../../src/services/api/types';

export function buildUser(
  overrides: Partial<Schemas['User']> = {},
): Schemas['User'] {
  return {
    id: 'user-mia',
    hasProfile: true,
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    mobile: '+61491570156',
    isMobileVerified: true,
    email: null,
    isEmailVerified: false,
    createdAt: '2027-01-03T20:00:00Z',
    ...overrides,
  };
}

export function buildTokens(generation = 1): Schemas['Tokens'] {
  return {
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
  };
}
