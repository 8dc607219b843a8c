import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import type { Attendance } from '../../services/attendance/attendanceQueries';

/** Renders nothing for a signed-off record, whose hours say enough. */
export function AttendanceStatusBadge({
  attendance: { status, isVoided },
}: {
  attendance: Attendance;
}) {
  const { t } = useTranslation();
  if (isVoided) {
    return <Badge label={t('attendance.status.voided')} />;
  }
  return status === 'signed_off' ? null : (
    <Badge
      tone={status === 'on_site' ? 'success' : 'warning'}
      label={t(`attendance.status.${status}`)}
    />
  );
}
