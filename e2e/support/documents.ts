import { expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/actions/accounts';
import { getButton } from './phone';
import { openSite } from './sites';

/** Opens one of the site's document screens, starting from Home. */
export async function openDocuments(
  page: Page,
  rowTitle: 'Plans & specs' | 'Safety documents' | 'Manage documents',
) {
  await openSite(page);
  await getButton(page, new RegExp(`^${rowTitle}`)).click();
}

export function buildPickedFile(name: string, buffer: Buffer) {
  return { name, mimeType: 'application/pdf', buffer };
}

export async function waitForThumbnails(manager: ApiUser, siteId: string) {
  const listDocuments = () =>
    manager.api.get('/sites/{siteId}/documents', { path: { siteId } });
  await expect
    .poll(listDocuments, { timeout: 90_000 })
    .not.toContainEqual(expect.objectContaining({ isThumbnailPending: true }));
}

/** The viewer enables its tools once the first page has rendered. */
export async function waitForRenderedDocument(page: Page) {
  await expect(getButton(page, 'Rotate')).toBeEnabled();
}
