import { createNotice } from '../../dev/actions/notices';
import { createSite, joinSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { getSheetButton, openSite } from '../support/sites';

test('Rules & notices', async ({ openApp, manager, worker }) => {
  const site = await createSite(manager);
  await joinSite(worker, site);
  const page = await openApp(manager);
  await openSite(page);
  await getButton(page, /^Rules & notices/).click();
  await captureScreen(page, 'notices-empty');

  await getButton(page, 'Pick from common rules').click();
  for (const index of [0, 1, 3, 4]) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await captureScreen(page, 'notices-starter-rules');
  const notice = await createNotice(manager, site.id, {
    text: 'Crane lift on Friday from 9 am. Keep clear of the east driveway.',
    pinned: true,
  });
  await getButton(page, 'Add 4 rules').click();
  await expect(getText(page, '4 rules added')).toBeVisible();
  await expect(getText(page, '4 rules added')).toBeHidden();
  await captureScreen(page, 'notices-editor-list');

  await getButton(page, /^Reorder: Sign in/).click();
  await captureScreen(page, 'notices-move');
  await setAirplaneMode(page, true);
  await getSheetButton(page, 'Move up').click();
  await captureScreen(page, 'notices-move-offline');
  await setAirplaneMode(page, false);

  await getButton(page, /^Pinned: Crane lift/).click();
  await captureScreen(page, 'notices-form');
  await manager.api.put('/notices/{noticeId}', {
    path: { noticeId: notice.id },
    body: { ...notice, text: 'Crane lift moved to Monday from 7 am.' },
  });
  await getTextField(page, 'Rule or notice').fill(
    'Crane lift on Friday from 10 am.',
  );
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Another manager/)).toBeVisible();
  await captureScreen(page, 'notices-form-conflict');
  await getButton(page, 'Delete this item').click();
  await captureScreen(page, 'notices-delete');

  const workerPage = await openApp(worker);
  await openSite(workerPage);
  await getButton(workerPage, /^Rules & notices/).click();
  await captureScreen(workerPage, 'notices-worker');
});
