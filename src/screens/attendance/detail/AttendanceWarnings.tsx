import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import type { AttendanceDetail } from '../../../services/attendance/attendanceQueries';
import { formatDuration, MINUTE_MS } from '../../../utils/time';

export function AttendanceWarnings({
  detail: { attendance, clockOffsetMs },
}: {
  detail: AttendanceDetail;
}) {
  const { t } = useTranslation();
  const duration = formatDuration(
    Math.round(Math.abs(clockOffsetMs) / MINUTE_MS) * MINUTE_MS,
  );
  return (
    <>
      {attendance.isVoided && (
        <Banner
          tone="danger"
          icon={Ban}
          message={t('attendance.detail.voided')}
        />
      )}
      {attendance.hasClockWarning && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t(
            clockOffsetMs > 0
              ? 'attendance.detail.clockSlow'
              : 'attendance.detail.clockFast',
            { duration },
          )}
        />
      )}
      {attendance.isReceivedLate && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          message={t('attendance.detail.receivedLate')}
        />
      )}
    </>
  );
}
