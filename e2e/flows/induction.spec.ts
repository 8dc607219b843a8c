import { addDocumentVersion } from '../../dev/actions/documents';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { readInbox } from '../../dev/backend/control';
import { writeSpecification } from '../../dev/sampleDocuments';
import { expect, test } from '../support/fixtures';
import {
  acknowledgeRules,
  addCardPhoto,
  createInductionSite,
  fillCard,
  fillInduction,
  goToStep,
  openSavedCards,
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
  getTextField,
  setAirplaneMode,
  setPhoneSetting,
} from '../support/phone';
import { enterSiteCode, getSheetButton, openSite } from '../support/sites';

async function getInductionState(worker, siteId) {
  const sites = await worker.api.get('/sites');
  return sites.find(site => site.id === siteId).membership.inductionState;
}

async function lookUpSiteAndGoOffline(page, code) {
  await enterSiteCode(page, code);
  await expect(getText(page, /You can induct with no signal/)).toBeVisible();
  await setAirplaneMode(page, true);
}

/** Returns a function that gives the number of taps since this call, outside the signature pad. */
async function startCountingTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const countTap = ({ target }) => {
      state.tapCount += target.dataset.testid === 'signature-pad' ? 0 : 1;
    };
    document.addEventListener('pointerdown', countTap, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

test.describe('induction', { tag: '@induction' }, () => {
  test('Rules gate: Next is disabled until the rules are ticked', async ({
    openApp,
    manager,
    worker,
  }) => {
    const { site } = await createInductionSite(manager);
    const page = await openApp(worker);
    await startInduction(page, site.code);
    await expect(getButton(page, 'Next')).toBeDisabled();

    await acknowledgeRules(page);

    await expect(getButton(page, 'Next')).toBeEnabled();
  });

  test('Required document: Next is disabled until it has been opened', async ({
    openApp,
    manager,
    worker,
  }) => {
    const { site } = await createInductionSite(manager);
    const page = await openApp(worker);
    await startInduction(page, site.code);
    await acknowledgeRules(page);
    await goToStep(page, 2);
    await expect(getButton(page, 'Next')).toBeDisabled();

    await viewDocument(page);

    await expect(getButton(page, 'Next')).toBeEnabled();
  });

  test('Expired card: Submit shows "Card expired"', async ({
    openApp,
    manager,
    worker,
  }) => {
    const { site } = await createInductionSite(manager);
    const page = await openApp(worker);
    await startInduction(page, site.code);
    await fillInduction(page, { ...SAFETY_CARD, expiryDate: '2027-01-13' });

    await getButton(page, 'Submit').click();

    await expect(page.getByRole('alert')).toHaveText('Card expired');
    expect(await getInductionState(worker, site.id)).toBe('not_inducted');
  });

  test('Offline induction: it is pending across a restart, then completes and is reported', async ({
    openApp,
    manager,
    worker,
    backend,
    clock,
  }) => {
    const { site } = await createInductionSite(manager);
    const page = await openApp(worker);
    await lookUpSiteAndGoOffline(page, site.code);
    await getButton(page, 'Start induction').click();
    await fillInduction(page);
    await submitSummary(page);
    await page.reload();
    await expect(getText(page, 'Pending upload')).toBeVisible();

    await setAirplaneMode(page, false);

    await expect(getText(page, 'Inducted')).toBeVisible();
    await clock.advanceMinutes(1);
    await expect
      .poll(async () => (await readInbox(backend)).emails)
      .toMatchObject([
        {
          recipient: 'office@example.com',
          subject: expect.stringContaining('Mia Tran'),
        },
      ]);
  });

  test('a draft resumes at its step after a restart with no connection', async ({
    openApp,
    manager,
    worker,
  }) => {
    const { site } = await createInductionSite(manager);
    const page = await openApp(worker);
    await startInduction(page, site.code);
    await acknowledgeRules(page);
    await goToStep(page, 2);
    await viewDocument(page);
    await goToStep(page, 3);
    await fillCard(page, SAFETY_CARD);
    await setAirplaneMode(page, true);

    await page.reload();
    await openSite(page);
    await getButton(page, 'Resume induction').click();

    await expect(getTextField(page, 'Card number')).toHaveValue(
      SAFETY_CARD.number,
    );
    await expect(page.getByRole('img', { name: 'Card photo' })).toBeAttached();
  });

  test('with the camera denied, a chosen image is accepted instead', async ({
    openApp,
    manager,
    worker,
  }) => {
    const site = await createSite(manager);
    const page = await openApp(worker);
    await setPhoneSetting(page, 'cameraDenied', 1);
    await startInduction(page, site.code);
    await goToStep(page, 2);
    await goToStep(page, 3);
    await getButton(page, 'Take photo').click();
    await expect(getText(page, 'Camera access needed')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();

    await addCardPhoto(page, SAFETY_CARD, 'Choose photo');

    await expect(page.getByRole('img', { name: 'Card photo' })).toBeAttached();
  });

  test('a second site takes at most 12 taps and a signature, with no connection', async ({
    openApp,
    manager,
    worker,
    clock,
  }) => {
    const { site: firstSite } = await createInductionSite(manager);
    const { site } = await createInductionSite(manager, {
      name: 'Harbour View',
    });
    await completeInduction(worker, firstSite, { now: clock.now() });
    const page = await openApp(worker);
    await lookUpSiteAndGoOffline(page, site.code);
    const getTapCount = await startCountingTaps(page);

    await getButton(page, 'Start induction').click();
    await acknowledgeRules(page);
    await goToStep(page, 2);
    await viewDocument(page);
    await goToStep(page, 3);
    await goToStep(page, 4);
    await goToStep(page, 5);
    await signInduction(page);
    await submitSummary(page);
    await setAirplaneMode(page, false);

    expect(await getTapCount()).toBe(10);
    await expect
      .poll(() => getInductionState(worker, site.id))
      .toBe('inducted');
  });

  test('the next sign-in asks for a new document version and records its opening', async ({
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
    const page = await openApp(worker);
    await getButton(page, 'Sign in to site').click();
    const prompt = getText(page, 'Site safety plan has a new version');
    await expect(prompt).toBeVisible();

    await viewDocument(page, 'Open');

    await expect(prompt).toBeHidden();
    await expect
      .poll(() =>
        worker.api.get('/sites/{siteId}/outstanding-requirements', {
          path: { siteId: site.id },
        }),
      )
      .toMatchObject({ documents: [] });
  });

  test('a renewed card is sent to the site that holds the old one', async ({
    openApp,
    manager,
    worker,
    clock,
  }) => {
    await completeInduction(worker, await createSite(manager), {
      now: clock.now(),
      safetyCardExpiryDate: '2027-01-20',
    });
    const page = await openApp(worker);
    await openSavedCards(page);
    await getButton(page, /^Safety card/).click();
    await addCardPhoto(page, SAFETY_CARD, 'Retake');
    await setExpiryDate(page, '2032-01-20');
    await getButton(page, 'Save').click();

    await getButton(page, 'Send new card').click();
    await getSheetButton(page, 'Send to 1 site').click();

    await expect
      .poll(() => worker.api.get('/me/cards'))
      .toMatchObject([{ expiryDate: '2032-01-20', outdatedSiteIds: [] }]);
  });
});
