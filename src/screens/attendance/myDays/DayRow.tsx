import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListRow, Typography } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { OwnAttendance } from '../../../services/attendance/applyOutboxItems';
import {
  formatRecordDuration,
  formatRecordTime,
  formatRecordTimeRange,
  getArrivalDate,
} from '../../../services/attendance/attendanceTimes';
import { sizes } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatDate, type CalendarDate } from '../../../utils/time';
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
  const { id, arrivedAt, status } = attendance;
  const date = getArrivalDate(attendance);
  const duration = formatRecordDuration(attendance);
  const times =
    status === 'on_site'
      ? t('attendance.since', { time: formatRecordTime(attendance, arrivedAt) })
      : formatRecordTimeRange(attendance);
  const notes = joinDetails(
    date < weekStartDate && t('attendance.myDays.countedEarlier'),
    attendance.isCorrected && t('attendance.status.corrected'),
    attendance.unsentChange && t('attendance.status.unsent'),
  );
  return (
    <ListRow
      title={attendance.siteName}
      subtitle={times}
      leading={<DateBlock date={date} />}
      badge={
        duration === null && <AttendanceStatusBadge attendance={attendance} />
      }
      trailing={
        duration !== null && (
          <Typography variant="bodyStrong">{duration}</Typography>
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

const styles = StyleSheet.create({
  dateBlock: { minWidth: sizes.tile },
});
