import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  Divider,
  Row,
  TextRow,
  Typography,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useNow } from '../../../hooks/useNow';
import type { Attendance } from '../../../services/attendance/attendanceQueries';
import {
  formatRecordTime,
  getDurationMs,
} from '../../../services/attendance/attendanceTimes';
import { useSession } from '../../../services/session/SessionContext';
import { joinDetails } from '../../../utils/text';
import { formatCompactDuration, toMilliseconds } from '../../../utils/time';
import { CallButton } from '../../common/CallButton';
import { AttendanceStatusBadge } from '../AttendanceStatusBadge';

interface AttendanceSummaryCardProps {
  attendance: Attendance;
  mobile: string | null | undefined;
}

export function AttendanceSummaryCard({
  attendance,
  mobile,
}: AttendanceSummaryCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { fullName, company, trade, userId } = attendance;
  return (
    <Card>
      <Row gap="md">
        {!isCompact && <Avatar name={fullName} tone="info" />}
        <Column fills>
          <Typography variant="bodyStrong">{fullName}</Typography>
          <Typography variant="secondary" color="textSecondary">
            {joinDetails(
              company,
              userId ? trade : t('attendance.detail.visitor'),
            )}
          </Typography>
        </Column>
        {mobile ? <CallButton name={fullName} mobile={mobile} /> : null}
      </Row>
      <AttendanceTimes attendance={attendance} />
      <Divider />
      <TextRow trailing={<AttendanceStatusBadge attendance={attendance} />}>
        <Typography variant="secondaryStrong">{attendance.siteName}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {attendance.reason}
        </Typography>
      </TextRow>
    </Card>
  );
}

function AttendanceTimes({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation();
  const { arrivedAt, effectiveArrivedAt, departedAt } = attendance;
  const now = useNow();
  // Someone else's arrival is on their phone's clock, which may differ from this one.
  const isOwn = attendance.userId === useSession().userId;
  const clockErrorMs = isOwn
    ? 0
    : toMilliseconds(arrivedAt) - toMilliseconds(effectiveArrivedAt);
  const durationMs = getDurationMs(attendance, now + clockErrorMs);
  return (
    <Row gap="md" align="flex-start" wraps>
      <Figure
        label={t('attendance.detail.arrived')}
        value={formatRecordTime(attendance, arrivedAt)}
      />
      <Figure
        label={t('attendance.detail.left')}
        value={departedAt && formatRecordTime(attendance, departedAt)}
      />
      <Figure
        label={t('attendance.detail.duration')}
        value={durationMs === null ? null : formatCompactDuration(durationMs)}
      />
    </Row>
  );
}

function Figure({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <Column accessible style={styles.figure}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography variant={isCompact ? 'button' : 'heading'}>
        {value ?? t('attendance.noValue')}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
