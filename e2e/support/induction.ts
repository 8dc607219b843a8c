import { expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/actions/accounts';
import { createDocument } from '../../dev/actions/documents';
import { createNotice } from '../../dev/actions/notices';
import { createSite } from '../../dev/actions/sites';
import { writeSpecification } from '../../dev/sampleDocuments';
import { drawCardPhoto } from '../../dev/sampleImages/cardPhoto';
import {
  buildSignatureStroke,
  SIGNATURE_WIDTH,
} from '../../dev/sampleImages/signature';
import { testLogins } from '../../dev/testLogins';
import { pickDateOrTime } from './attendance';
import { waitForRenderedDocument } from './documents';
import { chooseFiles, getButton, getText, getTextField } from './phone';
import { enterSiteCode } from './sites';

const WORKER_NAME = testLogins.inductedWorker.fullName;

const REQUIRED_DOCUMENT_TITLE = 'Site safety plan';
export const SAFETY_CARD = {
  licenceType: null,
  number: '0048 2217',
  expiryDate: null,
};
export const LICENCE = {
  licenceType: 'Electrical licence',
  number: '304172C',
  expiryDate: '2029-06-30',
};

/** Creates a site that requires one notice, one document and one licence. */
export async function createInductionSite(manager: ApiUser, details = {}) {
  const site = await createSite(manager, {
    requiredLicenceTypes: [LICENCE.licenceType],
    ...details,
  });
  await createNotice(manager, site.id, {
    text: 'Hard hat, hi-vis and safety boots at all times.',
  });
  const document = await createDocument(manager, site.id, {
    title: REQUIRED_DOCUMENT_TITLE,
    category: 'safety',
    required: true,
    content: await writeSpecification(),
  });
  return { site, document };
}

/** Starts on Home. */
export async function startInduction(page: Page, code: string) {
  await enterSiteCode(page, code);
  await getButton(page, 'Start induction').click();
  await expect(getText(page, 'Step 1 of 6')).toBeVisible();
}

export async function goToStep(page: Page, nextStepNumber: number) {
  await getButton(page, 'Next').click();
  await expect(getText(page, `Step ${nextStepNumber} of 6`)).toBeVisible();
}

export async function acknowledgeRules(page: Page) {
  await page.getByRole('checkbox', { name: 'I have read these' }).click();
}

/** Opens the document, waits until it has rendered, and returns from the viewer. */
export async function viewDocument(
  page: Page,
  buttonName = REQUIRED_DOCUMENT_TITLE,
) {
  await page.getByRole('button', { name: buttonName }).click();
  await waitForRenderedDocument(page);
  await getButton(page, 'Back').click();
}

export async function addCardPhoto(
  page: Page,
  card,
  buttonName = 'Take photo',
) {
  const buffer = await drawCardPhoto(WORKER_NAME, card);
  await chooseFiles(page, buttonName, {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getButton(page, 'Retake')).toBeEnabled();
}

export async function setExpiryDate(page: Page, expiryDate: string | null) {
  if (expiryDate === null) {
    await page.getByRole('checkbox', { name: 'Doesn’t expire' }).click();
  } else {
    await pickDateOrTime(page, 'Expiry date', expiryDate);
  }
}

export async function fillCard(page: Page, card) {
  await addCardPhoto(page, card);
  await getTextField(page, /^(Card|Licence) number$/).fill(card.number);
  await setExpiryDate(page, card.expiryDate);
}

export async function drawSignature(
  page: Page,
  points = buildSignatureStroke(WORKER_NAME),
) {
  const pad = await page.getByTestId('signature-pad').boundingBox();
  const scale = pad.width / SIGNATURE_WIDTH;
  const moveToPoint = ({ x, y }) =>
    page.mouse.move(pad.x + x * scale, pad.y + pad.height / 3 + y * scale);
  await moveToPoint(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) {
    await moveToPoint(point);
  }
  await page.mouse.up();
}

export async function signInduction(page: Page) {
  await drawSignature(page);
  await getButton(page, 'Confirm').click();
  await expect(getText(page, 'Step 6 of 6')).toBeVisible();
}

/** Walks from step 1 to the summary of a site from `createInductionSite`, with no saved cards. */
export async function fillInduction(page: Page, safetyCard = SAFETY_CARD) {
  await acknowledgeRules(page);
  await goToStep(page, 2);
  await viewDocument(page);
  await goToStep(page, 3);
  await fillCard(page, safetyCard);
  await goToStep(page, 4);
  await fillCard(page, LICENCE);
  await goToStep(page, 5);
  await signInduction(page);
}

/** Ends on the sign-in screen. */
export async function submitSummary(page: Page) {
  await getButton(page, 'Submit').click();
  await expect(getText(page, 'Why are you here?')).toBeVisible();
}

/** Starts on Home. */
export async function openSavedCards(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^My cards/).click();
}
