import {
  createDocument,
  recordDocumentView,
} from '../../dev/actions/documents';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import {
  uploadSampleDocuments,
  writeGroundFloorPlan,
} from '../../dev/sampleDocuments';
import { captureScreen } from '../support/captureScreen';
import {
  buildPickedFile,
  openDocuments,
  waitForThumbnails,
} from '../support/documents';
import { expect, test } from '../support/fixtures';
import {
  chooseFiles,
  getButton,
  getText,
  getTextField,
  logIn,
  setAirplaneMode,
} from '../support/phone';

const LONG_TITLE =
  'Hydraulic services coordination and stormwater detention plan';

/** The worker has opened everything except two sheets. */
async function createSampleSite({ manager, worker, clock }) {
  const site = await createSite(manager);
  const documents = await uploadSampleDocuments(manager, site.id);
  await completeInduction(worker, site, { now: clock.now() });
  for (const document of documents) {
    if (!/^(A-101|E-201)/.test(document.title)) {
      await recordDocumentView(worker, document, clock.now());
    }
  }
  await waitForThumbnails(manager, site.id);
  return documents;
}

test('plans and safety documents', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const documents = await createSampleSite({ manager, worker, clock });
  const page = await openApp(worker);
  await openDocuments(page, 'Plans & specs');
  await captureScreen(page, 'documents-plans-unsaved');

  const stalledUrl = `**${documents.find(({ title }) => title.startsWith('A-201')).fileUrl}`;
  await page.route(stalledUrl, () => {});
  await getButton(page, 'Save all').click();
  await captureScreen(page, 'documents-plans-saving');
  await getButton(page, 'Stop').click();
  await page.unroute(stalledUrl);

  await setAirplaneMode(page, true);
  await captureScreen(page, 'documents-plans-offline');
  await setAirplaneMode(page, false);

  await getButton(page, 'Save all').click();
  await expect(getText(page, 'All 10 saved')).toBeVisible();
  await captureScreen(page, 'documents-plans');

  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'documents-plans-list');
  await getButton(page, 'Show as a grid').click();

  await getTextField(page, 'Search titles').fill('roof');
  await captureScreen(page, 'documents-plans-no-matches');
  await getButton(page, 'Clear search').click();

  await page.getByRole('tab', { name: /^Specs/ }).click();
  await captureScreen(page, 'documents-specs');
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'documents-clear');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Back').click();
  await getButton(page, /^Safety documents/).click();
  await captureScreen(page, 'documents-safety');
});

test('document manager', async ({ openApp, manager, worker, clock }) => {
  await createSampleSite({ manager, worker, clock });
  const pdf = await writeGroundFloorPlan('C');
  const page = await openApp(manager);
  await openDocuments(page, 'Manage documents');
  await captureScreen(page, 'documents-manager');

  await getButton(page, /^A-101/).click();
  await captureScreen(page, 'documents-editor');
  await chooseFiles(
    page,
    'Upload new version',
    buildPickedFile('A-101_RevD.pdf', pdf),
  );
  await captureScreen(page, 'documents-new-version');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: /^Safety/ }).click();
  await captureScreen(page, 'documents-manager-safety');
  await getButton(page, /^Site safety plan/).click();
  await getButton(page, /^Who has opened it/).click();
  await captureScreen(page, 'documents-readers');
  await getButton(page, 'Close').click();
  await getTextField(page, 'Title').clear();
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'documents-editor-invalid');
  await getButton(page, 'Delete document').click();
  await captureScreen(page, 'documents-delete');
  await getButton(page, 'Delete').click();

  await page.getByRole('tab', { name: /^Plans ·/ }).click();
  await chooseFiles(page, 'Upload files', [
    buildPickedFile('A-002 Survey.pdf', Buffer.alloc(0)),
    buildPickedFile('A-101_Ground_floor_plan_RevD.pdf', pdf),
    buildPickedFile(`${LONG_TITLE}.pdf`, pdf),
  ]);
  await captureScreen(page, 'documents-upload-review');
  await page.route('**/media?id=*', () => {});
  await getButton(page, 'Upload').click();
  await captureScreen(page, 'documents-uploading');
});

test('loading, error, empty and long titles', async ({
  openApp,
  manager,
  backend,
}) => {
  const site = await createSite(manager);
  const page = await openApp();
  const heldRoutes = [];
  await page.route('**/documents', route => void heldRoutes.push(route));
  await logIn(page, backend, manager.mobile);
  await openDocuments(page, 'Manage documents');
  await getButton(page, 'View as workers do').click();
  await captureScreen(page, 'documents-plans-loading');

  await setAirplaneMode(page, true);
  await Promise.all(heldRoutes.map(route => route.abort()));
  await page.unroute('**/documents');
  await expect(getText(page, 'Can’t load plans')).toBeVisible();
  await captureScreen(page, 'documents-plans-error');

  await setAirplaneMode(page, false);
  await expect(getText(page, 'No plans yet')).toBeVisible();
  await captureScreen(page, 'documents-plans-empty');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'documents-manager-empty');

  const content = await writeGroundFloorPlan('A');
  await createDocument(manager, site.id, {
    title: `2417-WD-100 ${LONG_TITLE}`,
    category: 'plan',
    revisionLabel: 'CONSTRUCTION',
    content,
  });
  await setAirplaneMode(page, true);
  await chooseFiles(
    page,
    'Upload files',
    buildPickedFile(`${LONG_TITLE}.pdf`, content),
  );
  await getButton(page, 'Upload').click();
  await expect(getButton(page, /^Retry/)).toBeVisible();
  await captureScreen(page, 'documents-upload-offline');

  await setAirplaneMode(page, false);
  await expect(page.getByRole('tab', { name: 'Plans · 2' })).toBeVisible();
  await getButton(page, 'View as workers do').click();
  await captureScreen(page, 'documents-plans-long-titles');
  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'documents-plans-list-long-titles');
});
