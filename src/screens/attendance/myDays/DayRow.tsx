import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListRow, Typography } from '../../../components';
import { i18n } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/routes';
import type { OwnAttendance } from '../../../services/attendance/applyOutboxItems';
import {
  formatRecordTime,
  getArrivalDate,
} from '../../../services/attendance/attendanceTimes';
import { sizes } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import {
  formatCompactDuration,
  formatDate,
  toMilliseconds,
  type CalendarDate,
} from '../../../utils/time';
import { AttendanceStatusBadge } from '../AttendanceStatusBadge';

export function DayRow({
  attendance,
  weekStartDate,
}: {
  attendance: OwnAttendance;
  weekStartDate: CalendarDate;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, arrivedAt, departedAt, isVoided } = attendance;
  const date = getArrivalDate(attendance);
  const hasHours = departedAt !== null && !isVoided;
  const notes = joinDetails(
    date < weekStartDate && t('attendance.myDays.countedEarlier'),
    attendance.isCorrected && t('attendance.status.corrected'),
    attendance.unsentChange && t('attendance.status.unsent'),
  );
  return (
    <ListRow
      title={attendance.siteName}
      subtitle={describeTimes(attendance)}
      leading={<DateBlock date={date} />}
      badge={!hasHours && <AttendanceStatusBadge attendance={attendance} />}
      trailing={
        hasHours && (
          <Typography variant="bodyStrong">
            {formatCompactDuration(
              toMilliseconds(departedAt) - toMilliseconds(arrivedAt),
            )}
          </Typography>
        )
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate('AttendanceDetail', { attendanceId: id })
      }
    >
      {notes ? (
        <Typography variant="captionStrong" color="info">
          {notes}
        </Typography>
      ) : null}
    </ListRow>
  );
}

function DateBlock({ date }: { date: CalendarDate }) {
  return (
    <Column align="center" style={styles.dateBlock}>
      <Typography variant="heading">{formatDate(date, 'day')}</Typography>
      <Typography variant="caption" color="textSecondary">
        {formatDate(date, 'weekday')}
      </Typography>
    </Column>
  );
}

function describeTimes(attendance: OwnAttendance): string {
  const time = formatRecordTime(attendance, attendance.arrivedAt);
  if (attendance.departedAt) {
    return i18n.t('attendance.myDays.timeRange', {
      arrival: time,
      departure: formatRecordTime(attendance, attendance.departedAt),
    });
  }
  return i18n.t(
    attendance.status === 'on_site'
      ? 'attendance.since'
      : 'attendance.myDays.arrived',
    { time },
  );
}

const styles = StyleSheet.create({
  dateBlock: { minWidth: sizes.tile },
});
