import type { Schemas } from '../../src/services/api/types';

export function buildMembership(
  overrides: Partial<Schemas['Membership']> = {},
): Schemas['Membership'] {
  return {
    role: 'worker',
    isOwner: false,
    isBlocked: false,
    inductionState: 'inducted',
    inductionId: 'induction-1',
    ...overrides,
  };
}

/** By default, a site as an inducted worker sees it. */
export function buildSite(
  overrides: Partial<Schemas['Site']> = {},
): Schemas['Site'] {
  return {
    id: 'site-1',
    name: 'Lot 4 Build',
    addressText: '18 Quarry Road, Kellyville',
    timeZone: 'Australia/Sydney',
    status: 'active',
    requiredLicenceTypes: [],
    reasonPresets: ['Electrical rough-in', 'Delivery'],
    revisionNumber: 1,
    createdAt: '2026-11-01T20:00:00Z',
    membership: buildMembership(),
    managers: [
      { userId: 'user-sam', fullName: 'Sam Okafor', mobile: '+61491570006' },
    ],
    settings: null,
    ...overrides,
  };
}

export function buildManagedSite(
  overrides: Partial<Schemas['Site']> = {},
): Schemas['Site'] {
  return buildSite({
    membership: buildMembership({ role: 'manager', isOwner: true }),
    settings: {
      code: 'K7M4QX',
      reportEmail: 'office@example.com',
      editVersion: 1,
      hasRecords: true,
    },
    ...overrides,
  });
}

export function buildRevision(
  overrides: Partial<Schemas['SiteRevision']> = {},
): Schemas['SiteRevision'] {
  const { name, addressText } = buildSite();
  return {
    number: 1,
    name,
    addressText,
    notices: [],
    safetyDocuments: [],
    requiredLicenceTypes: [],
    ...overrides,
  };
}
