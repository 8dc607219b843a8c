import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildAttendance } from '../../dev/builders/attendance';
import { buildSite } from '../../dev/builders/sites';
import { refuseWith } from '../../dev/testing/fakeApi';
import { pressControl, waitForSheetAnimation } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import {
  activateControl,
  getSwipeButton,
  renderAttendance,
  signInForDelivery,
} from './renderAttendance';

const secondSite = buildSite({ id: 'site-2', name: 'Harbour Street Fit-out' });
const pastRecord = buildAttendance({
  siteId: secondSite.id,
  reason: 'Switchboard',
  departedAt: '2027-01-14T01:00:00Z',
});

it('signs in at the last site, with the last reason and the present time', async () => {
  const { api } = await renderAttendance({
    records: [pastRecord],
    sites: [buildSite(), secondSite],
  });
  await pressControl('Sign in to site');

  activateControl(getSwipeButton());
  await advanceTime(10);

  expect(api.listRequests('post', '/attendance')[0].body).toMatchObject({
    siteId: 'site-2',
    reason: 'Switchboard',
    arrivedAt: '2027-01-14T03:41:00.000Z',
  });
});

it('sends one id for three activations and every retry', async () => {
  const { api } = await renderAttendance({
    records: [pastRecord],
    sites: [secondSite],
  });
  await pressControl('Sign in to site');
  const swipeButton = getSwipeButton();

  act(() => [1, 2, 3].forEach(() => activateControl(swipeButton)));
  await advanceTime(10);
  api.respondTo('post', '/attendance', ({ body }) => buildAttendance(body));
  await advanceTime(5000);

  const ids = api
    .listRequests('post', '/attendance')
    .map(({ body }) => body.id);
  expect(ids).toEqual([ids[0], ids[0]]);
});

it('names the prefilled reason beside the swipe', async () => {
  await renderAttendance({ records: [pastRecord], sites: [secondSite] });

  await pressControl('Sign in to site');

  expect(screen.getByText('Reason: Switchboard')).toBeOnTheScreen();
});

it('says why the swipe is disabled without a reason', async () => {
  await renderAttendance();

  await pressControl('Sign in to site');

  expect(getSwipeButton()).toBeDisabled();
  expect(screen.getByText('Give a reason to sign in.')).toBeOnTheScreen();
});

it('refuses a reason of 201 characters at its field', async () => {
  await renderAttendance();
  await pressControl('Sign in to site');

  fireEvent.changeText(screen.getByLabelText('Reason'), 'x'.repeat(201));

  expect(getSwipeButton()).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 200 characters or fewer.',
  );
});

it('says that the manager cannot see an unsent sign-in', async () => {
  await renderAttendance();

  await signInForDelivery();

  expect(
    screen.getByText(
      'Sign-in saved on this phone. Your manager can’t see it yet.',
    ),
  ).toBeOnTheScreen();
});

it('opens Enter site code when no site is inducted', async () => {
  await renderAttendance({ sites: [] });

  await pressControl('Sign in to site');

  expect(
    screen.getByRole('heading', { name: 'Enter site code' }),
  ).toBeOnTheScreen();
});

describe('a refused sign-in', () => {
  async function openRefusedSignIn() {
    const phone = await renderAttendance();
    phone.api.respondTo('post', '/attendance', refuseWith(409, 'site_closed'));
    await signInForDelivery();
    await pressControl('View');
    return phone;
  }

  it('is listed with its cause', async () => {
    await openRefusedSignIn();

    expect(screen.getByText('Sign-in at Lot 4 Build')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Site closed');
  });

  it('leaves the list when a retry succeeds', async () => {
    const { api } = await openRefusedSignIn();
    api.respondTo('post', '/attendance', ({ body }) => buildAttendance(body));

    await pressControl('Retry');

    expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
  });

  it('can be discarded after a warning', async () => {
    await openRefusedSignIn();

    await pressControl('Discard');
    await pressControl('Discard for good');
    await waitForSheetAnimation();

    expect(screen.queryByText('Sign-in at Lot 4 Build')).toBeNull();
  });
});
