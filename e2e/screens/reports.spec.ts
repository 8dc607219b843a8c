import {
  addDocumentVersion,
  createDocument,
} from '../../dev/actions/documents';
import {
  completeInduction,
  submitInduction,
} from '../../dev/actions/inductions';
import { createNotice } from '../../dev/actions/notices';
import { createSite } from '../../dev/actions/sites';
import { writeSpecification } from '../../dev/sampleDocuments';
import { createRecordId } from '../../src/utils/ids';
import { captureScreen } from '../support/captureScreen';
import { createCrew, LONG_NAME } from '../support/crew';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { failReport, pressTexts, runNextAttempt } from '../support/reports';

const NOTICES = [
  {
    text: 'Crane lifts over the east driveway until 15 January. Use the west gate.',
    pinned: true,
  },
  { text: 'Hard hat, hi-vis and safety boots at all times.' },
  {
    text: 'Report every injury and near miss to the site manager the same day.',
  },
  { text: 'On three horn blasts, go to the assembly point on Quarry Road.' },
];

async function createSiteWithRequirements(manager) {
  const site = await createSite(manager, {
    requiredLicenceTypes: ['Working at heights'],
  });
  for (const notice of NOTICES) {
    await createNotice(manager, site.id, notice);
  }
  const content = await writeSpecification();
  const document = await createDocument(manager, site.id, {
    title: 'Site safety plan',
    category: 'safety',
    required: true,
    content,
  });
  await createDocument(manager, site.id, {
    title: 'Working in heat',
    category: 'safety',
    content,
  });
  return { site, document };
}

async function acknowledgeVersion(worker, { siteId, versionId }, now) {
  const path = { siteId };
  const revision = await worker.api.get('/sites/{siteId}/revision', { path });
  const time = new Date(now).toISOString();
  await worker.api.post('/sites/{siteId}/acknowledgements', {
    path,
    body: {
      id: createRecordId(),
      revisionNumber: revision.number,
      documentVersionId: versionId,
      acknowledgedAt: time,
      sentAt: time,
    },
  });
}

test('report list with every status', async ({
  backend,
  clock,
  manager,
  worker,
  openApp,
}) => {
  const site = await createSite(manager);
  const [roofer, tiler, certifier, scaffolder] = await createCrew(backend);
  const induct = user => completeInduction(user, site, { now: clock.now() });
  await submitInduction(scaffolder, site, { now: clock.now() });
  await induct(certifier);
  await runNextAttempt({ manager, clock }, (await induct(tiler)).id);
  await failReport({ backend, manager, clock }, (await induct(worker)).id);
  const page = await openApp(manager);
  await induct(roofer);

  await pressTexts(page, site.name, 'Induction reports');
  await expect(getText(page, roofer.fullName)).toBeVisible();
  await captureScreen(page, 'reports-list');

  await getTextField(page, /^Search/).fill('walker');
  await expect(getText(page, /^Nothing matches/)).toBeVisible();
  await captureScreen(page, 'reports-list-no-matches');

  await getTextField(page, /^Search/).fill('scaffold');
  await pressTexts(page, LONG_NAME);
  await expect(getText(page, 'Safety card')).toBeVisible();
  await captureScreen(page, 'reports-detail-pending');

  await getButton(page, 'Back').click();
  await setAirplaneMode(page, true);
  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'reports-list-offline');

  await pressTexts(page, tiler.fullName);
  await expect(getText(page, 'Can’t load this induction')).toBeVisible();
  await captureScreen(page, 'reports-detail-error');

  await setAirplaneMode(page, false);
  await expect(getText(page, /^Report sent to/)).toBeVisible();
  await captureScreen(page, 'reports-detail-sent');

  await getButton(page, 'Back').click();
  await page.route('**/inductions/*', () => {});
  await pressTexts(page, certifier.fullName);
  await captureScreen(page, 'reports-detail-loading');
});

test('report list with no data', async ({ manager, openApp }) => {
  const site = await createSite(manager);
  const page = await openApp(manager);
  await page.route('**/inductions?*', () => {});
  await pressTexts(page, site.name, 'Induction reports');
  await captureScreen(page, 'reports-list-loading');

  await page.unrouteAll();
  await expect(getText(page, 'No inductions yet')).toBeVisible();
  await captureScreen(page, 'reports-list-empty');
});

test('report list with no signal and nothing saved', async ({
  manager,
  openApp,
}) => {
  const site = await createSite(manager);
  const page = await openApp(manager);
  await pressTexts(page, site.name);
  await setAirplaneMode(page, true);
  await pressTexts(page, 'Induction reports');
  await expect(getText(page, 'Can’t load reports')).toBeVisible();
  await captureScreen(page, 'reports-list-error');
});

test('induction detail for a manager', async ({
  backend,
  clock,
  manager,
  worker,
  openApp,
}) => {
  const { site, document } = await createSiteWithRequirements(manager);
  const induction = await completeInduction(worker, site, {
    now: clock.now(),
    licenceExpiryDate: '2027-02-04',
  });
  await failReport({ backend, manager, clock }, induction.id);
  const newVersion = await addDocumentVersion(manager, document, {
    content: await writeSpecification(),
  });
  await acknowledgeVersion(worker, newVersion, clock.now());
  await createNotice(manager, site.id, { text: 'Concrete pour on Friday.' });
  const page = await openApp(manager);

  await pressTexts(page, site.name, 'Induction reports', worker.fullName);
  await expect(page.getByLabel('Signature of Mia Tran')).toBeVisible();
  await captureScreen(page, 'reports-detail-failed');

  await pressTexts(page, '4 rules and notices');
  await captureScreen(page, 'reports-detail-notices');
  await getButton(page, 'Close').click();

  await pressTexts(page, 'Safety card');
  await captureScreen(page, 'reports-photo');
  await getButton(page, 'Close').click();

  await getButton(page, 'Resend').click();
  await expect(getText(page, /^Report queued for/)).toBeVisible();
  await captureScreen(page, 'reports-detail-queued');

  await setAirplaneMode(page, true);
  await getButton(page, 'Share PDF').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getText(page, /^Version 2\sOpened/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-detail-changes-offline');
});

test('a worker’s own induction', async ({
  clock,
  manager,
  worker,
  openApp,
}) => {
  const { site } = await createSiteWithRequirements(manager);
  await completeInduction(worker, site, { now: clock.now() });
  const page = await openApp(worker);
  await pressTexts(page, site.name, 'My induction');
  await expect(page.getByLabel('Signature of Mia Tran')).toBeVisible();
  await captureScreen(page, 'reports-detail-own');
});
