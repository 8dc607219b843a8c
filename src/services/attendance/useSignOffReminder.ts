import { useEffect } from 'react';
import { useDevice } from '../../device';
import { useStoreSelector } from '../../redux/store';
import { useOpenAttendance } from './attendanceHooks';
import { buildSignOffReminder, cancelSignOffReminder } from './signOffReminder';

/**
 * Keeps one local notification scheduled for the open record. Unmounting does not cancel it, because
 * Android unmounts the app when its activity is destroyed; the session cancels it at log-out.
 */
export function useSignOffReminder(): void {
  const device = useDevice();
  const isEnabled = useStoreSelector(
    state => state.preferences.isSignOffReminderEnabled,
  );
  const { siteName, arrivedAt } = useOpenAttendance() ?? {};

  useEffect(() => {
    if (!isEnabled || !siteName || !arrivedAt) {
      cancelSignOffReminder(device);
      return;
    }
    let isCurrent = true;
    const reminder = buildSignOffReminder(siteName, arrivedAt);
    device.notifications.requestPermission().then(isAllowed => {
      if (isCurrent && isAllowed && reminder.showAt > device.clock.now()) {
        return device.notifications.schedule(reminder);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [device, isEnabled, siteName, arrivedAt]);
}
