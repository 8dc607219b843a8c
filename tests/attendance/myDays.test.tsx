import { screen } from '@testing-library/react-native';
import {
  buildAttendance,
  buildOwnAttendancePage,
} from '../../dev/builders/attendance';
import { pressControl } from '../support/interactions';
import { createLoggedInPhone, launchApp } from '../support/renderApp';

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
