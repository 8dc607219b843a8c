import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildAttendanceDetail,
  buildOwnAttendancePage,
} from '../../dev/builders/attendance';
import { HOUR_MS } from '../../src/utils/time';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  launchApp,
} from '../support/renderApp';
import { renderAttendance } from './renderAttendance';

const record = buildAttendance({ departedAt: '2027-01-14T03:00:00Z' });

it('loads the next page to complete an earlier week', async () => {
  const olderRecord = buildAttendance({
    id: 'older',
    arrivedAt: '2027-01-04T20:00:00Z',
    departedAt: '2027-01-05T01:00:00Z',
  });
  const { api, device } = await createLoggedInPhone();
  api.respondTo('get', '/attendance', ({ query }) =>
    query.cursor
      ? buildOwnAttendancePage([olderRecord])
      : { ...buildOwnAttendancePage([record]), nextCursor: record.id },
  );
  await launchApp(device);
  await pressControl('My days', 'tab');

  await pressControl('Previous week');

  expect(screen.getByText('7:00 am – 12:00 pm')).toBeOnTheScreen();
});

describe('the Visit screen', () => {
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
    fireEvent.changeText(
      screen.getByLabelText('Reason for the visit'),
      'Fit-off',
    );
    fireEvent.changeText(
      screen.getByLabelText('Why are you correcting it?'),
      'Wrong preset',
    );
    await advanceTime(10);

    await pressControl('Save correction');

    expect(
      api.listRequests('post', '/attendance/{attendanceId}/corrections')[0]
        .body,
    ).toEqual({
      id: expect.any(String),
      reason: 'Fit-off',
      note: 'Wrong preset',
    });
  });
});
