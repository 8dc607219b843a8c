import {
  correctAttendance,
  signInToSite,
  signOffSite,
} from '../../dev/actions/attendance';
import { completeInduction } from '../../dev/actions/inductions';
import { createNotice } from '../../dev/actions/notices';
import { createSite } from '../../dev/actions/sites';
import {
  openTab,
  pickDateOrTime,
  swipeToSignIn,
  test,
} from '../support/attendance';
import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';
import {
  getButton,
  getText,
  getTextField,
  logIn,
  setAirplaneMode,
} from '../support/phone';
import { openBoard } from '../support/register';

const LONG_SITE_NAME =
  'Northern Beaches Hospital Stage 2 Car Park and Loading Docks';
const LONG_PERSON_NAME =
  'Maximiliana Konstantinopoulou-Featherstonehaugh de la Fuente';

function parseSiteTime(day, time) {
  return Date.parse(`2027-01-${day}T${time}+11:00`);
}

async function captureWhenVisible(page, text, state) {
  await expect(getText(page, text).first()).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, `attendance-${state}`);
}

/** Two complete days, one that was not signed off, and an open record. */
async function createWeek(worker, site, now) {
  const days = [
    [11, '07:14', '15:30'],
    [12, '06:58', '15:34'],
    [13, '06:55'],
    [14, '07:02'],
  ];
  for (const [day, arrival, departure] of days) {
    const { id } = await signInToSite(worker, site.id, {
      now,
      arrivedAt: parseSiteTime(day, arrival),
    });
    if (departure) {
      await signOffSite(worker, id, {
        now,
        departedAt: parseSiteTime(day, departure),
      });
    }
  }
}

test('signing in and unsent items', async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  await createNotice(manager, site.id, {
    text: 'Crane lift on Friday from 9 am. Keep clear of the east driveway.',
    pinned: true,
  });
  const secondSite = await createSite(manager, {
    name: LONG_SITE_NAME,
    reasonPresets: [],
  });
  await completeInduction(worker, secondSite, { now: clock.now() });
  const page = await openApp(worker);
  await openTab(page, 'My days');
  await captureWhenVisible(page, 'No days yet', 'my-days-empty');

  await getButton(page, 'Sign in to site').click();
  await captureWhenVisible(
    page,
    'Give a reason to sign in.',
    'sign-in-no-reason',
  );
  await getButton(page, 'Change site').click();
  await captureWhenVisible(page, 'Which site?', 'sign-in-sites');
  await page.getByRole('radio', { name: /Lot 4 Build/ }).click();
  await page.getByRole('radio', { name: 'Electrical rough-in' }).click();
  await captureWhenVisible(page, /^Crane lift/, 'sign-in');
  await getButton(page, 'Confirm sign-in').click();
  await expect(getText(page, 'Slide to the right')).toBeVisible();

  await setAirplaneMode(page, true);
  await swipeToSignIn(page);
  await captureWhenVisible(page, /can’t see it yet/, 'sign-in-unsent');
  await getButton(page, 'Back').click();
  await openTab(page, 'My days');
  await captureWhenVisible(page, 'Not sent yet', 'my-days-offline');
  await getButton(page, 'View').click();
  await captureWhenVisible(page, 'Waiting for signal', 'unsent-waiting');

  await page.route('**/attendance', route =>
    route.fulfill({ status: 409, json: { code: 'site_closed', message: '' } }),
  );
  await setAirplaneMode(page, false);
  await captureWhenVisible(page, 'Not accepted', 'unsent-refused');
  await getButton(page, 'Discard').click();
  await captureWhenVisible(page, 'Discard for good', 'unsent-discard');
  await getButton(page, 'Discard for good').click();
  await captureWhenVisible(page, 'Nothing waiting to send', 'unsent-empty');
});

test('my days and signing off', async ({ openApp, worker, site, clock }) => {
  await createWeek(worker, site, clock.now());
  const page = await openApp(worker);
  await captureWhenVisible(page, /^You didn’t sign off/, 'forgotten-prompt');
  await getButton(page, 'Add leaving time').click();
  await pickDateOrTime(page, 'Departure time', '15:15');
  await captureWhenVisible(page, 'When did you leave?', 'forgotten-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Sign off site').click();
  await captureWhenVisible(page, '15 min ago', 'sign-off');
  await pickDateOrTime(page, 'Departure time', '06:30');
  await captureWhenVisible(page, /^That’s before/, 'sign-off-invalid');
  await getButton(page, 'Close').click();

  await openTab(page, 'My days');
  await captureWhenVisible(page, 'Not signed off', 'my-days');
  await getButton(page, 'Export timesheet').click();
  await captureWhenVisible(page, '2 weeks', 'timesheet');
  await getButton(page, 'Close').click();
  await getText(page, 'Arrived 6:55 am').click();
  await captureWhenVisible(page, 'Closed after 18 hours', 'visit-own');
});

test('signing in at a second site', async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  const secondSite = await createSite(manager, {
    name: 'Harbour Street Fit-out',
  });
  await completeInduction(worker, secondSite, { now: clock.now() });
  await signInToSite(worker, site.id, { now: clock.now() });
  const page = await openApp(worker);
  await getButton(page, /Harbour Street Fit-out/).click();
  await getButton(page, 'Sign in').click();
  await captureWhenVisible(page, 'Sign off there first', 'sign-in-second-site');
});

test('my days before it has loaded', async ({ openApp, worker, backend }) => {
  const page = await openApp();
  await page.route('**/attendance', () => {});
  await logIn(page, backend, worker.mobile);
  await openTab(page, 'My days');
  await captureScreen(page, 'attendance-my-days-loading');

  await page.route('**/attendance', route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await page.reload();
  await openTab(page, 'My days');
  await captureWhenVisible(page, 'Can’t load your days', 'my-days-error');
});

test('correcting and voiding', async ({
  openApp,
  manager,
  worker,
  site,
  clock,
}) => {
  const { id } = await signInToSite(worker, site.id, {
    now: clock.now(),
    arrivedAt: parseSiteTime(14, '07:30'),
  });
  await correctAttendance(manager, id, {
    reason: 'Fit-off',
    note: 'Picked the wrong reason',
  });
  const page = await openApp(manager);
  await openBoard(page);
  await getText(page, 'Mia Tran').click();
  await captureWhenVisible(page, 'Sign them off', 'visit-on-site');

  await getButton(page, 'Correct this record').click();
  await pickDateOrTime(page, 'Departure time', '06:00');
  await getTextField(page, 'Why are you correcting it?').fill(
    'Confirmed by phone',
  );
  await getButton(page, 'Save correction').click();
  await captureWhenVisible(
    page,
    'The departure is before the arrival.',
    'correction-refused',
  );
  await pickDateOrTime(page, 'Departure time', '12:00');
  await getButton(page, 'Save correction').click();
  await captureWhenVisible(page, 'Departure set to 12:00 pm', 'visit');

  await getButton(page, 'Void this record').click();
  await getTextField(page, 'Why are you voiding it?').fill(
    'Signed in at the wrong site',
  );
  await captureWhenVisible(page, 'Void record', 'void');
  await getButton(page, 'Void record').click();
  await captureWhenVisible(page, 'Voided', 'visit-voided');
});

test('a visitor signed in from a slow clock', async ({
  openApp,
  manager,
  site,
  clock,
}) => {
  await signInToSite(manager, site.id, {
    now: clock.now() - 2 * 3_600_000,
    reason: 'Delivery of roof trusses and wall frames',
    attendee: {
      kind: 'visitor',
      fullName: LONG_PERSON_NAME,
      company: 'Metro Timber',
      mobile: '+61491570313',
    },
  });
  const page = await openApp(manager);
  await openBoard(page);
  await getText(page, LONG_PERSON_NAME).click();
  await captureWhenVisible(
    page,
    /clock was 2\u00a0h slow/,
    'visit-clock-warning',
  );
});
