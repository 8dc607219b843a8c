import { expect, type Page } from '@playwright/test';
import { createUser, type ApiUser } from '../../dev/actions/accounts';
import { signInToSite } from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import type { BackendUrls } from '../../dev/backend/startBackend';
import { getButton, getText } from './phone';
import { openSite } from './sites';

const ARRIVAL_INTERVAL_MS = 37 * 60_000;

/** Creates Lot 4 Build, with each `[fullName, company]` of `workers` and the visitor Lee Walker on site. */
export async function createOccupiedSite(
  backend: BackendUrls,
  manager: ApiUser,
  now: number,
  workers: string[][],
) {
  const site = await createSite(manager);
  for (const [index, [fullName, company]] of workers.entries()) {
    const worker = await createUser(backend, {
      fullName,
      company,
      trade: 'Labourer',
      mobile: `+6149157${1000 + index}`,
    });
    await completeInduction(worker, site, { now });
    await signInToSite(worker, site.id, {
      now,
      arrivedAt: now - (index + 1) * ARRIVAL_INTERVAL_MS,
    });
  }
  await signInToSite(manager, site.id, {
    now,
    arrivedAt: now - ARRIVAL_INTERVAL_MS,
    attendee: {
      kind: 'visitor',
      fullName: 'Lee Walker',
      company: 'Metro Timber',
      mobile: '+61491570159',
    },
  });
  return site;
}

/** Opens the roll call from Home, and waits for its list. */
export async function openRollCall(page: Page) {
  await openSite(page);
  await getButton(page, 'Roll call').click();
  await expect(getText(page, /List as of/)).toBeVisible();
}

export function markSafe(page: Page, fullName: string) {
  return getButton(page, `Mark safe: ${fullName}`).click();
}
