import { completeInduction } from '../../dev/actions/inductions';
import { createSite, joinSite } from '../../dev/actions/sites';
import { expect, test } from '../support/fixtures';
import { getText } from '../support/phone';
import { pressTexts } from '../support/reports';

test('blocking a worker ends their access and stops them rejoining @sites', async ({
  clock,
  manager,
  worker,
  openApp,
}) => {
  const site = await createSite(manager);
  await completeInduction(worker, site, { now: clock.now() });
  const managerPage = await openApp(manager);
  await pressTexts(managerPage, site.name, 'People', worker.fullName);

  await pressTexts(managerPage, 'Block from this site', 'Block');

  await expect(getText(managerPage, 'Blocked')).toBeVisible();
  const workerPage = await openApp(worker);
  await pressTexts(workerPage, site.name);
  await expect(getText(workerPage, /has removed your access/)).toBeVisible();
  await expect(joinSite(worker, site)).rejects.toThrow('member_blocked');
});
