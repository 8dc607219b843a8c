import { screen } from '@testing-library/react-native';
import { buildAttendance } from '../../dev/builders/attendance';
import { refuseWith } from '../../dev/testing/fakeApi';
import { pressControl } from '../support/interactions';
import { renderAttendance, signOffNow } from './renderAttendance';

const SIGN_OFF_PATH = '/attendance/{attendanceId}';
const autoClosedRecord = buildAttendance({
  arrivedAt: '2027-01-12T19:55:00Z',
  status: 'auto_closed',
});
const FORGOTTEN_PROMPT =
  'You didn’t sign off Lot 4 Build on Wednesday 13 January. When did you leave?';

it('signs off at the present time in two taps, without waiting for the network', async () => {
  const { api } = await renderAttendance({ records: [buildAttendance()] });

  await signOffNow();

  expect(api.listRequests('patch', SIGN_OFF_PATH)[0].body.departedAt).toBe(
    '2027-01-14T03:41:00.000Z',
  );
  expect(
    screen.getByRole('button', { name: 'Sign in to site' }),
  ).toBeOnTheScreen();
});

it('disables Confirm for a time before the arrival, and says why', async () => {
  await renderAttendance({
    records: [buildAttendance({ arrivedAt: '2027-01-14T03:30:00Z' })],
  });
  await pressControl('Sign off site');

  await pressControl('1 h ago');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That’s before you arrived at 2:30 pm.',
  );
});

it('asks for a refused departure again, and sends the new one in its place', async () => {
  const { api } = await renderAttendance({ records: [buildAttendance()] });
  api.respondTo('patch', SIGN_OFF_PATH, refuseWith(422, 'time_in_future'));
  await signOffNow();

  await pressControl('Add leaving time');
  await pressControl('1 h ago');
  await pressControl('Confirm');

  expect(
    api.listRequests('patch', SIGN_OFF_PATH).map(({ body }) => body.departedAt),
  ).toEqual(['2027-01-14T03:41:00.000Z', '2027-01-14T02:41:00.000Z']);
});

it('asks when the worker left after an auto-close', async () => {
  await renderAttendance({ records: [autoClosedRecord] });

  expect(screen.getByText(FORGOTTEN_PROMPT)).toBeOnTheScreen();
});

it('offers no default departure after an auto-close', async () => {
  await renderAttendance({ records: [autoClosedRecord] });

  await pressControl('Add leaving time');

  expect(
    screen.getByRole('button', { name: 'Departure time, Choose a time' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('stops asking once the prompt is dismissed', async () => {
  await renderAttendance({ records: [autoClosedRecord] });

  await pressControl('Dismiss');

  expect(screen.queryByText(FORGOTTEN_PROMPT)).toBeNull();
});
