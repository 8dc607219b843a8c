import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  fillCard,
  LICENCE,
  openSavedCards,
  setExpiryDate,
} from '../support/induction';
import {
  getButton,
  getText,
  getTextField,
  setAirplaneMode,
} from '../support/phone';
import { getSheetButton } from '../support/sites';

const LONG_LICENCE_TYPE =
  'High risk work: boom-type elevating work platform over 11 m';

test('no cards, then a first licence', async ({ openApp, worker }) => {
  const page = await openApp(worker);
  await setAirplaneMode(page, true);
  await openSavedCards(page);
  await expect(getText(page, 'Can’t load your cards')).toBeVisible();
  await captureScreen(page, 'cards-load-failed');

  await setAirplaneMode(page, false);
  await expect(getText(page, 'No cards yet')).toBeVisible();
  await captureScreen(page, 'cards-empty');

  await getButton(page, 'Add a licence').click();
  await captureScreen(page, 'cards-new-licence');

  await getTextField(page, 'Licence name').fill(LICENCE.licenceType);
  await fillCard(page, LICENCE);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Electrical licence/)).toBeVisible();
  await captureScreen(page, 'cards-saved');
});

test('renewing and deleting cards', async ({
  openApp,
  manager,
  worker,
  clock,
}) => {
  const site = await createSite(manager, {
    requiredLicenceTypes: [LICENCE.licenceType, LONG_LICENCE_TYPE],
  });
  await completeInduction(worker, site, {
    now: clock.now(),
    safetyCardExpiryDate: '2027-01-26',
    licenceExpiryDate: '2026-12-31',
  });
  const page = await openApp(worker);
  await openSavedCards(page);
  await getButton(page, /^Electrical licence/).click();
  await captureScreen(page, 'cards-editor');

  await setExpiryDate(page, '2031-12-31');
  await setAirplaneMode(page, true);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'cards-editor-offline');

  await setAirplaneMode(page, false);
  await getButton(page, 'Save').click();
  await getButton(page, 'Send new card').click();
  await captureScreen(page, 'cards-send');

  await getSheetButton(page, 'Cancel').click();
  await captureScreen(page, 'cards-list');

  await getButton(page, /^High risk work/).click();
  await getButton(page, 'Delete card').click();
  await captureScreen(page, 'cards-delete');

  await getSheetButton(page, 'Delete').click();
  await expect(getButton(page, 'Add a licence')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'cards-list-offline');
});
