import { useTranslation } from 'react-i18next';
import { Avatar, Column, ListRow, Typography } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import {
  formatRecordDuration,
  formatRecordTimeRange,
  isOpenAttendance,
} from '../../../services/attendance/attendanceTimes';
import type { HistoryItem } from '../../../services/register/historyHooks';
import { joinDetails } from '../../../utils/text';
import { AttendanceStatusBadge } from '../../attendance/AttendanceStatusBadge';

export function HistoryRow({
  item,
  showsSite,
}: {
  item: HistoryItem;
  showsSite: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const company = joinDetails(
    item.company,
    item.userId === null && t('register.visitorSuffix'),
  );
  const lines = [
    company,
    showsSite && item.siteName,
    formatRecordTimeRange(item),
  ];
  const notes = joinDetails(
    item.hasClockWarning && t('register.badges.clockWarning'),
    item.isReceivedLate && t('register.history.receivedLate'),
    item.beganBeforeRange && t('register.history.beganBeforeRange'),
  );
  return (
    <ListRow
      leading={
        <Avatar
          name={item.fullName}
          tone={isOpenAttendance(item) ? 'success' : 'neutral'}
        />
      }
      title={item.fullName}
      titleColor={item.isVoided ? 'textSecondary' : 'text'}
      subtitle={lines.filter(Boolean).join('\n')}
      badge={<Outcome item={item} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate('AttendanceDetail', { attendanceId: item.id })
      }
    >
      {notes ? (
        <Typography variant="captionStrong" color="warning">
          {notes}
        </Typography>
      ) : null}
    </ListRow>
  );
}

/** The hours of a record that has them, and otherwise its status. */
function Outcome({ item }: { item: HistoryItem }) {
  const { t } = useTranslation();
  const duration = formatRecordDuration(item);
  return (
    <Column align="flex-end">
      {duration ? (
        <Typography
          variant="bodyStrong"
          color={item.beganBeforeRange ? 'textSecondary' : 'text'}
        >
          {duration}
        </Typography>
      ) : (
        <AttendanceStatusBadge attendance={item} />
      )}
      {item.isCorrected && (
        <Typography variant="caption" color="textSecondary">
          {t('register.statuses.corrected')}
        </Typography>
      )}
    </Column>
  );
}
