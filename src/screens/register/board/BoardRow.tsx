import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Column,
  Row,
  Touchable,
  Typography,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { BoardEntry } from '../../../services/register/boardQueries';
import {
  getTimeOnSiteMs,
  isOverdue,
} from '../../../services/register/boardSummary';
import type { ReminderState } from '../../../services/register/reminders';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatCompactDuration, formatTime } from '../../../utils/time';
import { useIsRowStacked } from '../../common/useIsRowStacked';
import { listBoardBadges } from './boardBadges';
import { BoardRowAction } from './BoardRowAction';

interface EntryProps {
  entry: BoardEntry;
  timeZone: string;
  now: number;
}

interface BoardRowProps extends EntryProps {
  reminderState: ReminderState;
  onRemind(): void;
}

export function BoardRow({
  reminderState,
  onRemind,
  ...entryProps
}: BoardRowProps) {
  const isStacked = useIsRowStacked(entryProps.entry.fullName);
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="sm" style={styles.row}>
      <Attendee {...entryProps} />
      <Column
        gap="xs"
        style={isStacked ? styles.stackedControls : styles.controls}
      >
        <TimeOnSite {...entryProps} />
        <BoardRowAction
          entry={entryProps.entry}
          timeZone={entryProps.timeZone}
          reminderState={reminderState}
          onRemind={onRemind}
        />
      </Column>
    </Container>
  );
}

function Attendee({ entry, timeZone, now }: EntryProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const badges = listBoardBadges(entry, timeZone);
  const openDetail = () =>
    entry.isUnsent
      ? navigation.navigate('UnsentItems')
      : navigation.navigate('AttendanceDetail', {
          attendanceId: entry.attendanceId,
        });
  return (
    <Touchable onPress={openDetail} style={styles.attendee}>
      <Avatar
        name={entry.fullName}
        tone={isOverdue(entry, now) ? 'warning' : 'neutral'}
      />
      <Column fills>
        <Typography variant="bodyStrong">{entry.fullName}</Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={2}>
          {joinDetails(
            entry.company,
            entry.userId === null && t('register.visitorSuffix'),
          )}
        </Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={2}>
          {entry.reason}
        </Typography>
        {badges.length > 0 && (
          <Row gap="xs" wraps style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

function TimeOnSite({ entry, timeZone, now }: EntryProps) {
  const { t } = useTranslation();
  const time = formatTime(entry.arrivedAt, timeZone);
  const duration = formatCompactDuration(getTimeOnSiteMs(entry, now));
  return (
    <Row
      accessible
      role="group"
      aria-label={t('register.board.timeOnSite', { time, duration })}
      gap="xs"
      align="baseline"
    >
      <Typography variant="caption" color="textSecondary">
        {time}
      </Typography>
      <Typography
        variant="secondaryStrong"
        color={isOverdue(entry, now) ? 'warning' : 'text'}
      >
        {duration}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  attendee: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  badges: { marginTop: spacing.xs },
  controls: { alignItems: 'center' },
  stackedControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
