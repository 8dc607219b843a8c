import { act, screen, userEvent } from '@testing-library/react-native';
import { buildManagedSite } from '../../dev/builders/sites';
import { installFakeWebSocket } from '../../dev/testing/fakeWebSocket';
import { ApiError } from '../../src/services/api/errors';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';
import { buildBoardOf } from './buildBoardOf';

let api;
let device;

beforeEach(async () => {
  installFakeWebSocket();
  ({ api, device } = await createLoggedInPhone({
    sites: [buildManagedSite()],
  }));
  api.respondTo('get', '/sites/{siteId}/board', () =>
    buildBoardOf('Ana', 'Ben'),
  );
  await renderApp(device);
  await openRollCall();
  await setOnline(false);
  await pressControl('Start roll call');
});

async function openRollCall() {
  await pressControl(/Lot 4 Build/);
  await pressControl('Roll call');
}

async function setOnline(isOnline) {
  act(() => device.setOnline(isOnline));
  await advanceTime(20_000);
}

async function finishWithEveryoneSafe() {
  await pressControl('Mark safe: Ana');
  await pressControl('Mark safe: Ben');
  await pressControl('Finish roll call');
}

it('states the time and the age of the saved list', async () => {
  device.setTime('2027-01-14T04:06:00Z');
  await advanceTime(15_000);

  expect(
    screen.getByText('No signal. List as of 2:36 pm, 30 min old'),
  ).toBeOnTheScreen();
});

it('returns the last marked person to not seen on Undo', async () => {
  await pressControl('Mark safe: Ana');

  await pressControl('Undo');

  expect(screen.getByText('2 not seen')).toBeOnTheScreen();
});

it('ignores the second tap of a double tap, which lands on the next person', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Mark safe: Ana' }));

  await userEvent.press(screen.getByRole('button', { name: 'Mark safe: Ben' }));

  expect(screen.getByText('1 not seen')).toBeOnTheScreen();
});

it('dials a person who has not been seen', async () => {
  const openDialer = jest.spyOn(device.links, 'openDialer');

  await pressControl('Call Ben');

  expect(openDialer).toHaveBeenCalledWith('+61491570156');
});

it('counts a person who is added as not seen', async () => {
  await pressControl('Add someone');
  await userEvent.paste(screen.getByLabelText('Name'), 'Dana Cole');

  await pressControl('Add as not seen');

  expect(screen.getByText('3 not seen')).toBeOnTheScreen();
});

it('resumes after a restart', async () => {
  await pressControl('Mark safe: Ana');

  screen.unmount();
  await renderApp(device);
  await openRollCall();

  expect(screen.getByText('1 not seen')).toBeOnTheScreen();
});

it('adds later arrivals when the connection returns', async () => {
  api.respondTo('get', '/sites/{siteId}/board', () =>
    buildBoardOf('Ana', 'Ben', 'Chen'),
  );

  await setOnline(true);

  expect(screen.getByText('3 not seen')).toBeOnTheScreen();
});

it('warns about a roll call that has been open for over two hours', async () => {
  device.setTime('2027-01-14T06:41:00Z');
  await advanceTime(15_000);

  expect(
    screen.getByText(/^This roll call was started 3 h ago/),
  ).toBeOnTheScreen();
});

it('asks for confirmation before finishing with anyone not seen', async () => {
  await pressControl('Mark safe: Ana');

  await pressControl('Finish roll call');

  expect(screen.getByText('1 person hasn’t been seen')).toBeOnTheScreen();
});

it('lists a roll call finished offline as waiting to send', async () => {
  await finishWithEveryoneSafe();

  await pressControl('Back');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it('sends the times of the roll call with the later time of sending', async () => {
  await finishWithEveryoneSafe();
  device.setTime('2027-01-14T09:00:00Z');

  await setOnline(true);

  expect(
    api.listRequests('post', '/sites/{siteId}/roll-calls').at(-1).body,
  ).toMatchObject({
    listedAt: '2027-01-14T03:36:00Z',
    finishedAt: '2027-01-14T03:41:00.000Z',
    sentAt: '2027-01-14T09:00:00.000Z',
  });
});

it('shows the reason for a refusal', async () => {
  api.respondTo('post', '/sites/{siteId}/roll-calls', () => {
    throw new ApiError(409, { code: 'site_closed', message: '' });
  });

  await finishWithEveryoneSafe();

  expect(screen.getByText('Not sent. Site closed')).toBeOnTheScreen();
});

it('sends nothing for a discarded roll call', async () => {
  await pressControl('Discard roll call');

  await pressControl('Discard');

  expect(
    screen.getByRole('button', { name: 'Start roll call' }),
  ).toBeOnTheScreen();
  expect(api.listRequests('post', '/sites/{siteId}/roll-calls')).toEqual([]);
});
