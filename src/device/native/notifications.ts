import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import { colorsByScheme } from '../../themes/colors';
import type { Notifications } from '../system';

const CHANNEL_ID = 'reminders';

export const notifications: Notifications = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return (
      authorizationStatus === AuthorizationStatus.AUTHORIZED ||
      authorizationStatus === AuthorizationStatus.PROVISIONAL
    );
  },

  async schedule({ id, title, body, channelName, showAt }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: colorsByScheme.light.success,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: showAt,
        // The default is an exact alarm, which needs a special permission. This one may be late.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancel: id => notifee.cancelNotification(id),

  cancelAll: () => notifee.cancelAllNotifications(),
};

/** On Android the library reads text as HTML, which would drop `<Stage 2>` from a site's name. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
