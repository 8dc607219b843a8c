import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { notifications } from '../../src/device/native/notifications';

jest.mock('react-native-notify-kit', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 'inexact' },
  AndroidImportance: {},
  AuthorizationStatus: { AUTHORIZED: 'authorized', PROVISIONAL: 'provisional' },
  TriggerType: {},
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  requestPermission: jest.fn(),
}));

const REMINDER = {
  id: 'sign-off',
  title: 'Still at A&B <Stage 2>?',
  body: 'Sign off if you have left.',
  channelName: 'Reminders',
  showAt: 1_800_000_000_000,
};

it.each([
  ['authorized', true],
  ['provisional', true],
  ['denied', false],
])('maps the %s status to %s', async (authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await notifications.requestPermission()).toBe(expected);
});

it('schedules an inexact alarm', async () => {
  await notifications.schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: REMINDER.showAt,
    alarmManager: { type: 'inexact' },
  });
});

it('escapes HTML on Android only', async () => {
  await notifications.schedule(REMINDER);

  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe(
    Platform.select({
      android: 'Still at A&amp;B &lt;Stage 2>?',
      ios: REMINDER.title,
    }),
  );
});
