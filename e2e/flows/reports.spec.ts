import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { readInbox } from '../../dev/backend/control';
import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/phone';
import { failReport, getReport, pressTexts } from '../support/reports';

const QUEUED_MESSAGE = /^Report queued for office@example\.com/;

test('Induction report: it is queued, then sent to the report address @induction', async ({
  backend,
  clock,
  manager,
  worker,
  openApp,
}) => {
  const site = await createSite(manager);
  const page = await openApp(manager);
  await completeInduction(worker, site, { now: clock.now() });
  await pressTexts(page, site.name, 'Induction reports', worker.fullName);
  await expect(getText(page, QUEUED_MESSAGE)).toBeVisible();

  await clock.advanceMinutes(1);

  await expect(
    getText(page, /^Report sent to office@example\.com/),
  ).toBeVisible();
  expect((await readInbox(backend)).emails).toMatchObject([
    {
      recipient: 'office@example.com',
      subject: 'Induction report: Mia Tran, Lot 4 Build, 14 January 2027',
    },
  ]);
});

test('Failed report: it fails after 5 attempts, and Resend queues it again @induction', async ({
  backend,
  clock,
  manager,
  worker,
  openApp,
}) => {
  const site = await createSite(manager);
  const induction = await completeInduction(worker, site, { now: clock.now() });
  await failReport({ backend, manager, clock }, induction.id);
  expect((await getReport(manager, induction.id)).attempts).toBe(5);
  const page = await openApp(manager);
  await pressTexts(page, site.name, 'Induction reports', worker.fullName);
  await expect(getButton(page, 'Share PDF')).toBeVisible();
  await expect(
    getText(page, 'Report failed: office@example.com doesn’t accept mail.'),
  ).toBeVisible();

  await getButton(page, 'Resend').click();

  await expect(getText(page, QUEUED_MESSAGE)).toBeVisible();
  expect((await getReport(manager, induction.id)).attempts).toBe(0);
});

async function openCardPhoto({ clock, manager, worker, openApp }) {
  const site = await createSite(manager);
  await completeInduction(worker, site, { now: clock.now() });
  const page = await openApp(manager);
  await pressTexts(
    page,
    site.name,
    'Induction reports',
    worker.fullName,
    'Safety card',
  );
  const photo = page.getByLabel('Photo: Safety card');
  const { width } = await photo.boundingBox();
  const getScale = async () => (await photo.boundingBox()).width / width;
  return { page, photo, getScale };
}

test('a double tap zooms a card photo @induction', async ({
  clock,
  manager,
  worker,
  openApp,
}) => {
  const { photo, getScale } = await openCardPhoto({
    clock,
    manager,
    worker,
    openApp,
  });

  await photo.dblclick();

  await expect.poll(getScale).toBe(2.5);
});

test('a pinch zooms a card photo @induction', async ({
  clock,
  manager,
  worker,
  openApp,
}) => {
  const { page, getScale } = await openCardPhoto({
    clock,
    manager,
    worker,
    openApp,
  });
  const session = await page.context().newCDPSession(page);

  for (let offset = 20; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({
        id,
        x: 195 + x,
        y: 420,
      })),
    });
  }

  await expect.poll(getScale).toBeGreaterThan(3);
});
