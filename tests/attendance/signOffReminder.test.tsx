import { buildAttendance } from '../../dev/builders/attendance';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { preferencesChanged } from '../../src/redux/preferencesSlice';
import { openReduxStore } from '../../src/redux/store';
import { buildSignOffReminder } from '../../src/services/attendance/signOffReminder';
import { advanceTime, startSession } from '../support/renderApp';
import { renderAttendance, signOffNow } from './renderAttendance';

const records = [buildAttendance()];

it('is scheduled for 10 hours after the arrival', async () => {
  const { device } = await renderAttendance({ records });

  expect([...device.notificationsById.values()]).toMatchObject([
    {
      title: 'Still at Lot 4 Build?',
      showAt: Date.parse('2027-01-14T17:02+11:00'),
    },
  ]);
});

it('is cancelled at sign-off', async () => {
  const { device } = await renderAttendance({ records });

  await signOffNow();

  expect(device.notificationsById.size).toBe(0);
});

it('is cancelled at log-out', async () => {
  const { device, session } = await startSession();
  await device.notifications.schedule(
    buildSignOffReminder('Lot 4 Build', records[0].arrivedAt),
  );

  session.logOut();
  await advanceTime(2000);

  expect(device.notificationsById.size).toBe(0);
});

it('is not scheduled when the preference is off', async () => {
  const device = createFakeDevice();
  (await openReduxStore(device.keyValueStorage)).dispatch(
    preferencesChanged({ isSignOffReminderEnabled: false }),
  );
  await advanceTime(10);

  await renderAttendance({ records, device });

  expect(device.notificationsById.size).toBe(0);
});
