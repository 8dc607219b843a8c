import type { Device, LocalNotification } from '../../device';
import { i18n } from '../../i18n';
import { HOUR_MS, toMilliseconds } from '../../utils/time';

const NOTIFICATION_ID = 'sign-off-reminder';
const REMINDER_DELAY_MS = 10 * HOUR_MS;

export function buildSignOffReminder(
  siteName: string,
  arrivedAt: string,
): LocalNotification {
  return {
    id: NOTIFICATION_ID,
    title: i18n.t('attendance.reminder.title', { site: siteName }),
    body: i18n.t('attendance.reminder.body'),
    channelName: i18n.t('attendance.reminder.channelName'),
    showAt: toMilliseconds(arrivedAt) + REMINDER_DELAY_MS,
  };
}

export function cancelSignOffReminder({
  notifications,
}: Device): Promise<void> {
  return notifications.cancel(NOTIFICATION_ID);
}
