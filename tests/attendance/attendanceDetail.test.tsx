import { screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildAttendanceDetail,
} from '../../dev/builders/attendance';
import { refuseWith } from '../../dev/testing/fakeApi';
import { HOUR_MS } from '../../src/utils/time';
import { fillField, pressControl } from '../support/interactions';
import { renderAttendance } from './renderAttendance';

const record = buildAttendance({ departedAt: '2027-01-14T03:00:00Z' });

async function openAttendanceDetail(overrides) {
  const phone = await renderAttendance({ records: [record] });
  phone.api.respondTo('get', '/attendance/{attendanceId}', () =>
    buildAttendanceDetail({ attendance: record, ...overrides }),
  );
  await pressControl('My days', 'tab');
  await pressControl(/7:02 am – 2:00 pm/);
  return phone;
}

it('shows a worker the timeline and no way to change the record', async () => {
  await openAttendanceDetail({});

  expect(screen.getByText('Signed in at 7:02 am')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /this record/ })).toBeNull();
});

it('says by how much a clock was wrong', async () => {
  await openAttendanceDetail({
    attendance: { ...record, hasClockWarning: true },
    clockOffsetMs: 24 * HOUR_MS,
  });

  expect(
    screen.getByText(/^The phone’s clock was 24 h slow/),
  ).toBeOnTheScreen();
});

it('needs a note to void a record', async () => {
  await openAttendanceDetail({ canManage: true });
  await pressControl('Void this record');

  await pressControl('Void record');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Say why, so that the record explains itself.',
  );
});

it('sends only the edited fields of a correction', async () => {
  const { api } = await openAttendanceDetail({ canManage: true });
  await pressControl('Correct this record');
  await fillField('Reason for the visit', 'Fit-off');
  await fillField('Why are you correcting it?', 'Wrong preset');

  await pressControl('Save correction');

  expect(
    api.listRequests('post', '/attendance/{attendanceId}/corrections')[0].body,
  ).toEqual({
    id: expect.any(String),
    reason: 'Fit-off',
    note: 'Wrong preset',
  });
});

it("shows the worker's own departure once a manager's sign-off is refused", async () => {
  const userId = 'user-jack';
  const { api } = await openAttendanceDetail({
    attendance: buildAttendance({ userId }),
    canManage: true,
  });
  api.respondTo(
    'patch',
    '/attendance/{attendanceId}',
    refuseWith(409, 'not_on_site'),
  );
  api.respondTo('get', '/attendance/{attendanceId}', () =>
    buildAttendanceDetail({ attendance: { ...record, userId } }),
  );
  await pressControl('Sign them off');

  await pressControl('Confirm');

  expect(screen.getByText('2:00 pm')).toBeOnTheScreen();
});
