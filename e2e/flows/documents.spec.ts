import {
  addDocumentVersion,
  createDocument,
} from '../../dev/actions/documents';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import {
  writeGroundFloorPlan,
  writeSpecification,
} from '../../dev/sampleDocuments';
import {
  buildPickedFile,
  openDocuments,
  waitForRenderedDocument,
} from '../support/documents';
import { expect, test } from '../support/fixtures';
import {
  chooseFiles,
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';

/** The query cache is written at most once a second, so the restart waits for that write. */
async function restartApp(page) {
  await page.waitForTimeout(1500);
  await page.reload();
  await expect(getButton(page, 'Settings')).toBeVisible();
}

async function createSiteWithPlan(manager) {
  const site = await createSite(manager);
  const plan = await createDocument(manager, site.id, {
    title: 'A-101 Ground floor plan',
    category: 'plan',
    revisionLabel: 'B',
    content: await writeGroundFloorPlan('B'),
  });
  return { site, plan };
}

test('a batch upload refuses a damaged file and uploads the rest @documents', async ({
  openApp,
  manager,
}) => {
  await createSite(manager);
  const pdf = await writeGroundFloorPlan('A');
  const page = await openApp(manager);
  await openDocuments(page, 'Manage documents');

  await chooseFiles(page, 'Upload files', [
    buildPickedFile('A-10_Roof_plan.pdf', pdf),
    buildPickedFile('A-3_Sections.pdf', pdf.subarray(0, 3000)),
    buildPickedFile('A-2_Floor_plan_RevA.pdf', pdf),
  ]);
  await getButton(page, 'Upload').click();

  await expect(getButton(page, /^A-\d+ /)).toHaveText([
    /^A-2 Floor planRev A/,
    /^A-10 Roof planVersion 1/,
  ]);
  await expect(getText(page, 'A-3_Sections.pdf')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(
    'This file is damaged or incomplete. Get a new copy.',
  );
});

test('a new version opens instead of the saved old one @documents', async ({
  openApp,
  manager,
}) => {
  await createSiteWithPlan(manager);
  const newPdf = await writeGroundFloorPlan('C');
  const page = await openApp(manager);
  await openDocuments(page, 'Manage documents');
  await getButton(page, /^A-101/).click();
  await getButton(page, 'Open document').click();
  await waitForRenderedDocument(page);
  await getButton(page, 'Back').click();

  await chooseFiles(
    page,
    'Upload new version',
    buildPickedFile('A-101 Ground floor plan.pdf', newPdf),
  );
  await getTextField(page, 'Revision (optional)').fill('Rev C');
  await getButton(page, 'Upload').click();
  await getButton(page, /^Rev C/).click();

  await waitForRenderedDocument(page);
  await expect(getText(page, /^Rev C · current at/)).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a copy').click();
  const chunks = await (await (await download).createReadStream()).toArray();
  expect(Buffer.concat(chunks)).toEqual(newPdf);
});

test('after Save all, a plan opens offline following a restart @documents', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const { site } = await createSiteWithPlan(manager);
  await createDocument(manager, site.id, {
    title: 'Building specification',
    category: 'spec',
    content: await writeSpecification(),
  });
  await completeInduction(worker, site, { now: clock.now() });
  const page = await openApp(worker);
  await openDocuments(page, 'Plans & specs');
  await getButton(page, 'Save all').click();
  await expect(getText(page, 'All 2 saved')).toBeVisible();

  await setAirplaneMode(page, true);
  await restartApp(page);
  await openDocuments(page, 'Plans & specs');

  await expect(
    getText(page, /^No signal\. All 2 saved\. Last checked 2:4\d\u00a0pm\.$/),
  ).toBeVisible();
  await getButton(page, /^A-101/).click();
  await waitForRenderedDocument(page);
});

test('Save all downloads a new version when the signal returns @documents', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const { site, plan } = await createSiteWithPlan(manager);
  await completeInduction(worker, site, { now: clock.now() });
  const page = await openApp(worker);
  await openDocuments(page, 'Plans & specs');
  await getButton(page, 'Save all').click();
  await expect(getText(page, 'Saved')).toBeVisible();
  await setAirplaneMode(page, true);
  const { fileUrl } = await addDocumentVersion(manager, plan, {
    revisionLabel: 'C',
    content: await writeGroundFloorPlan('C'),
  });
  await restartApp(page);

  const download = page.waitForResponse(response =>
    response.url().endsWith(fileUrl),
  );
  await setAirplaneMode(page, false);

  await download;
  await openDocuments(page, 'Plans & specs');
  await expect(getText(page, 'New · Rev C')).toBeVisible();
  await expect(getText(page, 'Saved')).toBeVisible();
});
