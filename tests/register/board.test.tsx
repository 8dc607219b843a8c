import { act, screen, userEvent } from '@testing-library/react-native';
import { buildBoard, buildBoardEntry } from '../../dev/builders/register';
import { buildSite } from '../../dev/builders/sites';
import { pressControl } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import { openBoard } from './openRegister';

const mia = buildBoardEntry();
const overdueTomas = buildBoardEntry({
  attendanceId: 'attendance-2',
  fullName: 'Tomás Ruiz',
  company: 'Ruiz Plumbing',
  arrivedAt: '2027-01-14T01:35:00+11:00',
});

function listVisibleNames() {
  return screen
    .queryAllByText(/^(Mia Tran|Tomás Ruiz)$/)
    .map(text => text.props.children);
}

it('shows "Nobody on site" for an empty board', async () => {
  await openBoard([]);

  expect(screen.getByText('Nobody on site')).toBeOnTheScreen();
});

it('updates the hours as time passes', async () => {
  const { device } = await openBoard([mia]);

  device.setTime('2027-01-14T15:02:00+11:00');
  await advanceTime(15_000);

  expect(screen.getByText('8 h 00')).toBeOnTheScreen();
});

it('refetches when the socket reports a change', async () => {
  const { api, sockets } = await openBoard([]);
  api.respondTo('get', '/sites/{siteId}/board', () => buildBoard([mia]));

  act(() => sockets.at(-1).onmessage({ data: 'changed' }));

  expect(await screen.findByText('Mia Tran')).toBeOnTheScreen();
});

it('keeps a socket open for the visible screen only', async () => {
  const { sockets } = await openBoard([]);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('lists only people over 12 hours under "Over 12 h"', async () => {
  await openBoard([overdueTomas, mia]);

  await pressControl(/Over 12 h/, 'checkbox');

  expect(listVisibleNames()).toEqual(['Tomás Ruiz']);
});

it('finds an accented name from plain letters', async () => {
  await openBoard([overdueTomas, mia]);

  await userEvent.paste(screen.getByLabelText('Name or company'), 'tomas');

  expect(listVisibleNames()).toEqual(['Tomás Ruiz']);
});

it('narrows the list to a company chosen from the headcounts', async () => {
  await openBoard([overdueTomas, mia]);

  await pressControl('2 companies');
  await pressControl(/Brightline Electrical/, 'radio');

  expect(listVisibleNames()).toEqual(['Mia Tran']);
});

it.each([
  ['Induction pending', { inductionState: 'pending_upload' }],
  ['Not inducted', { userId: null, inductionState: 'not_inducted' }],
  ['Card expired', { expiredCards: { hasSafetyCard: true, licenceCount: 0 } }],
  [
    '2 licences expired',
    { expiredCards: { hasSafetyCard: false, licenceCount: 2 } },
  ],
  ['Phone clock wrong', { hasClockWarning: true }],
  ['Request failed', { lastSmsStatus: 'failed' }],
])('marks a row with "%s"', async (label, overrides) => {
  await openBoard([buildBoardEntry(overrides)]);

  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('keeps the list and states its age when the signal goes', async () => {
  const { device } = await openBoard([mia]);

  act(() => device.setOnline(false));

  expect(
    screen.getByText('No signal. Last updated 2:41 pm.'),
  ).toBeOnTheScreen();
  expect(listVisibleNames()).toEqual(['Mia Tran']);
});

it('offers a call instead of a request when the server has no SMS', async () => {
  const { device } = await openBoard([mia], { isSmsAvailable: false });
  const openDialer = jest.spyOn(device.links, 'openDialer');

  await pressControl('Call Mia Tran');

  expect(openDialer).toHaveBeenCalledWith('+61491570156');
});

it('disables an open confirmation once the worker has signed off', async () => {
  const { api, sockets } = await openBoard([mia]);
  await pressControl('Send sign-off request to Mia Tran');
  api.respondTo('get', '/sites/{siteId}/board', () => buildBoard([]));

  act(() => sockets.at(-1).onmessage({ data: 'changed' }));

  await screen.findByText('They’re no longer signed in.');
  expect(
    screen.getByRole('button', { name: 'Send text message' }),
  ).toBeDisabled();
});

it('closes the board once its user is no longer a manager', async () => {
  const { api, device } = await openBoard([mia]);
  api.respondTo('get', '/sites', () => [buildSite()]);

  act(() => device.setOnline(false));
  await advanceTime(6000);
  act(() => device.setOnline(true));
  await advanceTime(10);

  expect(listVisibleNames()).toEqual([]);
  expect(screen.getByText('This is for site managers')).toBeOnTheScreen();
});

it('mounts only the visible rows of 500', async () => {
  const entries = Array.from({ length: 500 }, (_, index) =>
    buildBoardEntry({
      attendanceId: `attendance-${index}`,
      fullName: `Worker ${index}`,
    }),
  );

  await openBoard(entries);

  expect(screen.getByRole('tab', { name: 'On site · 500' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Worker \d+$/).length).toBeLessThan(25);
});
