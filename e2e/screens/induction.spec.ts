import {
  addDocumentVersion,
  createDocument,
} from '../../dev/actions/documents';
import {
  completeInduction,
  submitInduction,
} from '../../dev/actions/inductions';
import { createNotice } from '../../dev/actions/notices';
import {
  archiveSite,
  blockMember,
  createSite,
  joinSite,
} from '../../dev/actions/sites';
import { writeSpecification } from '../../dev/sampleDocuments';
import { drawCardPhoto } from '../../dev/sampleImages/cardPhoto';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  acknowledgeRules,
  createInductionSite,
  drawSignature,
  fillCard,
  goToStep,
  LICENCE,
  SAFETY_CARD,
  setExpiryDate,
  signInduction,
  startInduction,
  submitSummary,
  viewDocument,
} from '../support/induction';
import {
  getButton,
  getText,
  reconnectUntilVisible,
  setAirplaneMode,
  setPhoneSetting,
} from '../support/phone';
import { openSite } from '../support/sites';

const LONG_SITE_NAME =
  'Kellyville North Public School Hall and Canteen Stage 2 Work';

const NOTICES = [
  {
    text: 'Crane lift on Friday from 9 am. Keep clear of the east driveway.',
    pinned: true,
  },
  { text: 'Leads and tools must carry a current test tag.' },
  { text: 'Never alter scaffold. Tell the site manager.' },
  { text: 'Report every injury and near miss before you leave.' },
  { text: 'In an emergency, meet at the front gate on Quarry Road.' },
];

test('first induction', async ({ openApp, manager, worker }) => {
  const { site } = await createInductionSite(manager);
  for (const notice of NOTICES) {
    await createNotice(manager, site.id, notice);
  }
  await createDocument(manager, site.id, {
    title: 'Emergency procedures',
    category: 'safety',
    required: true,
    content: await writeSpecification(),
  });
  await createDocument(manager, site.id, {
    title: 'Traffic plan',
    category: 'safety',
    content: await drawCardPhoto(worker.fullName, LICENCE),
  });
  const page = await openApp(worker);
  await startInduction(page, site.code);
  await acknowledgeRules(page);
  await captureScreen(page, 'induction-rules');

  await goToStep(page, 2);
  await viewDocument(page);
  await captureScreen(page, 'induction-documents');

  await viewDocument(page, 'Emergency procedures');
  await goToStep(page, 3);
  await captureScreen(page, 'induction-card-empty');

  await setPhoneSetting(page, 'cameraDenied', 1);
  await getButton(page, 'Take photo').click();
  await captureScreen(page, 'induction-card-camera-denied');

  await setPhoneSetting(page, 'cameraDenied', 0);
  await fillCard(page, { ...SAFETY_CARD, expiryDate: '2027-01-13' });
  await captureScreen(page, 'induction-card-expired');

  await goToStep(page, 4);
  await fillCard(page, LICENCE);
  await captureScreen(page, 'induction-licences');

  await goToStep(page, 5);
  await setAirplaneMode(page, true);
  await captureScreen(page, 'induction-signature-blank-offline');

  await drawSignature(page, [
    { x: 200, y: 100 },
    { x: 260, y: 80 },
  ]);
  await getButton(page, 'Confirm').click();
  await captureScreen(page, 'induction-signature-too-short');

  await getButton(page, 'Clear').click();
  await signInduction(page);
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'induction-summary-card-expired');

  await getButton(page, /^Signature/).click();
  await captureScreen(page, 'induction-signature');

  await getButton(page, 'Confirm').click();
  await getButton(page, /^Safety card/).click();
  await setExpiryDate(page, null);
  await getButton(page, 'Done').click();
  await submitSummary(page);
  await captureScreen(page, 'induction-submitted-offline');

  await page.reload();
  await openSite(page);
  await captureScreen(page, 'induction-pending-upload');
});

test('prefilled induction at a site with no requirements and a long name', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  await completeInduction(worker, await createSite(manager), {
    now: clock.now(),
  });
  const site = await createSite(manager, { name: LONG_SITE_NAME });
  const page = await openApp(worker);
  await startInduction(page, site.code);
  await captureScreen(page, 'induction-rules-empty');

  await goToStep(page, 2);
  await captureScreen(page, 'induction-documents-empty');

  await goToStep(page, 3);
  await captureScreen(page, 'induction-card-prefilled');

  await goToStep(page, 4);
  await captureScreen(page, 'induction-licences-empty');

  await goToStep(page, 5);
  await signInduction(page);
  await captureScreen(page, 'induction-summary');

  const [card] = await worker.api.get('/me/cards');
  await worker.api.delete('/me/cards/{cardId}', { path: { cardId: card.id } });
  await getButton(page, 'Submit').click();
  await expect(getText(page, /wasn’t accepted/)).toBeVisible();
  await captureScreen(page, 'induction-refused');

  await getButton(page, 'Finish later').click();
  await openSite(page, LONG_SITE_NAME);
  await captureScreen(page, 'induction-refused-banner');
});

test('loading and load failure', async ({ openApp, manager, worker }) => {
  await joinSite(worker, await createSite(manager));
  const page = await openApp(worker);
  // The skeleton shows while the query retries.
  await page.route('**/revision', route => route.abort());
  await openSite(page);
  await getButton(page, 'Start induction').click();
  await captureScreen(page, 'induction-loading');

  await expect(getText(page, 'Can’t load this induction')).toBeVisible();
  await captureScreen(page, 'induction-load-failed');
});

test('a document deleted during the induction', async ({
  openApp,
  manager,
  worker,
}) => {
  const { site, document } = await createInductionSite(manager);
  const page = await openApp(worker);
  await startInduction(page, site.code);
  await acknowledgeRules(page);
  await goToStep(page, 2);
  await getButton(page, /^Site safety plan/).click();
  await manager.api.delete('/sites/{siteId}/documents/{documentId}', {
    path: { siteId: site.id, documentId: document.id },
  });
  await reconnectUntilVisible(page, /has removed this document/);
  await captureScreen(page, 'induction-document-deleted');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Next')).toBeEnabled();
});

test('a site archived during the induction', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager, { name: LONG_SITE_NAME });
  const page = await openApp(worker);
  await startInduction(page, site.code);
  await archiveSite(manager, site.id);
  await reconnectUntilVisible(page, 'Site closed');
  await captureScreen(page, 'induction-archived');
});

test('a worker blocked during the induction', async ({
  openApp,
  manager,
  worker,
}) => {
  const site = await createSite(manager);
  const page = await openApp(worker);
  await startInduction(page, site.code);
  await blockMember(manager, site.id, worker.id);
  await reconnectUntilVisible(page, 'No access to this site');
  await captureScreen(page, 'induction-blocked');
});

test('photos pending on another phone', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  await submitInduction(worker, await createSite(manager), {
    now: clock.now(),
  });
  const page = await openApp(worker);
  await openSite(page);
  await captureScreen(page, 'induction-pending-elsewhere');
});

test('updates since the induction', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const { site, document } = await createInductionSite(manager);
  await completeInduction(worker, site, { now: clock.now() });
  await addDocumentVersion(manager, document, {
    content: await writeSpecification(),
  });
  await createNotice(manager, site.id, NOTICES[0]);
  await createNotice(manager, site.id, NOTICES[1]);
  await manager.api.put('/sites/{siteId}', {
    path: { siteId: site.id },
    body: {
      ...site,
      ...site.settings,
      requiredLicenceTypes: ['Working at heights'],
    },
  });
  const page = await openApp(worker);
  await getButton(page, 'Sign in to site').click();
  await expect(getText(page, '3 updates since your induction')).toBeVisible();
  await captureScreen(page, 'induction-updates-banner');

  await getButton(page, 'View').click();
  await captureScreen(page, 'induction-updates');

  await getButton(page, /^2 notices/).click();
  await captureScreen(page, 'induction-updates-notices');

  await getButton(page, 'I have read these').click();
  await getButton(page, /^Working at heights/).click();
  await captureScreen(page, 'induction-updates-licence');

  await fillCard(page, LICENCE);
  await getButton(page, 'Send to site').click();
  await viewDocument(page);
  await captureScreen(page, 'induction-updates-done');
});
