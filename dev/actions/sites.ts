import type { Schemas } from '../../src/services/api/types';
import { createRecordId } from '../../src/utils/ids';
import type { ApiUser } from './accounts';

export type CreatedSite = Schemas['Site'] & { code: string };

export async function createSite(
  manager: ApiUser,
  details: Partial<Schemas['SiteDetails']> = {},
): Promise<CreatedSite> {
  const site = await manager.api.post('/sites', {
    body: {
      id: createRecordId(),
      name: 'Lot 4 Build',
      addressText: '18 Quarry Road, Kellyville',
      timeZone: 'Australia/Sydney',
      reportEmail: 'office@example.com',
      requiredLicenceTypes: [],
      reasonPresets: [
        'Electrical rough-in',
        'Fit-off',
        'Delivery',
        'Inspection',
        'Quote',
      ],
      ...details,
    },
  });
  if (!site.settings) {
    throw new Error(`site ${site.id} has no settings for its creator`);
  }
  return { ...site, code: site.settings.code };
}

export function joinSite(
  user: ApiUser,
  { code }: CreatedSite,
): Promise<Schemas['Site']> {
  return user.api.post('/sites/lookup', { body: { code } });
}

export function archiveSite(
  manager: ApiUser,
  siteId: string,
): Promise<Schemas['Site']> {
  return manager.api.put('/sites/{siteId}/status', {
    path: { siteId },
    body: { status: 'archived' },
  });
}

export function blockMember(manager: ApiUser, siteId: string, userId: string) {
  return manager.api.put('/sites/{siteId}/members/{userId}/block', {
    path: { siteId, userId },
  });
}
