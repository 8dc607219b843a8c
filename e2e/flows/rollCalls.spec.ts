import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import {
  createOccupiedSite,
  markSafe,
  openRollCall,
} from '../support/rollCalls';

test('an offline roll call survives a restart, syncs and exports @sites', async ({
  backend,
  manager,
  clock,
  openApp,
}) => {
  const site = await createOccupiedSite(backend, manager, clock.now(), [
    ['Jack Moreau', 'Ridge Roofing'],
    ['Ana Kovač', 'Ridge Roofing'],
  ]);
  const page = await openApp(manager);
  await openRollCall(page);
  await setAirplaneMode(page, true);

  await getButton(page, 'Start roll call').click();
  await markSafe(page, 'Ana Kovač');
  await getButton(page, 'Add someone').click();
  await getTextField(page, 'Name').fill('Dana Cole');
  await getButton(page, 'Add as safe').click();
  await expect(getText(page, 'Dana Cole added')).toBeVisible();
  await expect(getText(page, 'Dana Cole added')).toBeHidden();
  await page.reload();
  await openRollCall(page);
  await markSafe(page, 'Lee Walker');
  await getButton(page, 'Finish roll call').click();
  await getButton(page, 'Finish with 1 not seen').click();
  await expect(getButton(page, 'Export PDF')).toBeDisabled();
  await setAirplaneMode(page, false);
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();

  expect((await download).suggestedFilename()).toBe(
    'Roll call - Lot 4 Build - 2027-01-14.pdf',
  );
  const { items } = await manager.api.get('/sites/{siteId}/roll-calls', {
    path: { siteId: site.id },
  });
  expect(items).toHaveLength(1);
  const { people } = await manager.api.get(
    '/sites/{siteId}/roll-calls/{rollCallId}',
    {
      path: { siteId: site.id, rollCallId: items[0].id },
    },
  );
  expect(people).toMatchObject([
    { fullName: 'Jack Moreau', kind: 'member', markedSafeAt: null },
    { fullName: 'Ana Kovač', kind: 'member', markedSafeAt: expect.any(String) },
    { fullName: 'Dana Cole', kind: 'added', markedSafeAt: expect.any(String) },
    {
      fullName: 'Lee Walker',
      kind: 'visitor',
      markedSafeAt: expect.any(String),
    },
  ]);
});
