import { readFile } from 'node:fs/promises';
import { signInToSite, signOffSite } from '../../dev/actions/attendance';
import { sendReminder } from '../../dev/actions/register';
import { readInbox } from '../../dev/backend/control';
import { test } from '../support/attendance';
import { expect } from '../support/fixtures';
import { getButton, getText, getTextField } from '../support/phone';
import {
  getRadio,
  openBoard,
  openHistory,
  shareExport,
} from '../support/register';

const HOUR_MS = 3_600_000;
const VISITOR = {
  kind: 'visitor',
  fullName: 'Lee Walker',
  company: 'Metro Timber',
} as const;

test('Reminder limit: one SMS is sent, and a second within 30 minutes is blocked @attendance', async ({
  openApp,
  backend,
  clock,
  manager,
  worker,
  site,
}) => {
  const { id } = await signInToSite(worker, site.id, { now: clock.now() });
  const page = await openApp(manager);
  await openBoard(page);

  await getButton(page, 'Send sign-off request to Mia Tran').click();
  await getButton(page, 'Send text message').click();

  await expect(getButton(page, /^Next request at 3:1\d pm$/)).toBeDisabled();
  expect((await readInbox(backend)).sms.at(-1)).toEqual({
    mobile: worker.mobile,
    text: 'Reminder: please sign off Lot 4 Build in the app if you have left.',
  });
  await expect(sendReminder(manager, id)).rejects.toThrow('reminder_too_soon');
});

test('the headcount follows a sign-in live @attendance', async ({
  openApp,
  clock,
  manager,
  worker,
  site,
}) => {
  const page = await openApp(manager);
  await getButton(page, /Lot 4 Build/).click();
  await expect(getText(page, 'Live')).toBeVisible();

  await signInToSite(worker, site.id, { now: clock.now() });

  await expect(getText(page, '1 on site')).toBeVisible();
});

test('a manager signs in an inducted worker who has no phone @attendance', async ({
  openApp,
  manager,
}) => {
  const page = await openApp(manager);
  await openBoard(page);

  await getButton(page, 'Sign someone in').click();
  await page.getByRole('tab', { name: 'Inducted worker' }).click();
  await getButton(page, 'Worker, Choose a worker').click();
  await getRadio(page, /^Mia Tran/).click();
  await getRadio(page, 'Fit-off').click();
  await getButton(page, 'Sign in worker').click();

  await expect(
    getButton(page, 'Send sign-off request to Mia Tran'),
  ).toBeVisible();
});

test('an export holds exactly what is filtered @attendance', async ({
  openApp,
  clock,
  manager,
  worker,
  site,
}) => {
  const now = clock.now();
  const { id } = await signInToSite(worker, site.id, {
    now,
    arrivedAt: now - 4.5 * HOUR_MS,
  });
  await signOffSite(worker, id, { now });
  await signInToSite(manager, site.id, { now, attendee: VISITOR });
  const page = await openApp(manager);
  await openHistory(page);
  await getButton(page, 'Search').click();
  await getTextField(page, 'Name, company or reason').fill('mia');

  await getButton(page, 'Export register').click();
  const download = await shareExport(page, 'CSV');

  const [, ...rows] = (await readFile(await download.path(), 'utf8'))
    .trimEnd()
    .split('\r\n');
  expect(download.suggestedFilename()).toBe(
    'Attendance register - Lot 4 Build - 11 – 17 Jan 2027.csv',
  );
  expect(rows).toEqual([
    expect.stringMatching(/^Lot 4 Build,Mia Tran,.*,4\.5,Signed off,/),
  ]);
});
