import { readFile } from 'node:fs/promises';
import { signInToSite, signOffSite } from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite, type CreatedSite } from '../../dev/actions/sites';
import { readInbox } from '../../dev/backend/control';
import { test as base, expect } from '../support/fixtures';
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

const test = base.extend<{ site: CreatedSite }>({
  /** The manager's site, at which the worker is inducted. */
  site: [
    async ({ manager, worker, clock }, use) => {
      const site = await createSite(manager);
      await completeInduction(worker, site, { now: clock.now() });
      await use(site);
    },
    { auto: true },
  ],
});

test('Reminder limit @attendance', async ({
  openApp,
  backend,
  clock,
  manager,
  worker,
  site,
}) => {
  await signInToSite(worker, site.id, { now: clock.now() });
  const page = await openApp(manager);
  await openBoard(page);

  await getButton(page, 'Send sign-off request to Mia Tran').click();
  await getButton(page, 'Send text message').click();

  await expect(getButton(page, /^Next request at 3:1\d pm$/)).toBeDisabled();
  expect((await readInbox(backend)).sms.at(-1)).toEqual({
    mobile: worker.mobile,
    text: 'Reminder: please sign off Lot 4 Build in the app if you have left.',
  });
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

test('a manager signs in a visitor @attendance', async ({
  openApp,
  manager,
}) => {
  const page = await openApp(manager);
  await openBoard(page);

  await getButton(page, 'Sign someone in').click();
  await getTextField(page, 'Full name').fill('Lee Walker');
  await getTextField(page, 'Company').fill('Metro Timber');
  await getRadio(page, 'Delivery').click();
  await getButton(page, 'Sign in visitor').click();

  await expect(
    getButton(page, 'Lee Walker Metro Timber · visitor Delivery Not inducted'),
  ).toBeVisible();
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

test('History filters by company @attendance', async ({
  openApp,
  clock,
  manager,
  worker,
  site,
}) => {
  await signInToSite(worker, site.id, { now: clock.now() });
  await signInToSite(manager, site.id, { now: clock.now(), attendee: VISITOR });
  const page = await openApp(manager);
  await openHistory(page);

  await getButton(page, 'Filters').click();
  await getButton(page, 'Company, All companies').click();
  await getRadio(page, /^Metro Timber/).click();

  await expect(getText(page, /^(Lee Walker|Mia Tran)$/)).toHaveText([
    'Lee Walker',
  ]);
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
