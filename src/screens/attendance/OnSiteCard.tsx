import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Row, StatusCard, Typography } from '../../components';
import { useNow } from '../../hooks/useNow';
import type { Attendance } from '../../services/attendance/attendanceQueries';
import { getDurationMs } from '../../services/attendance/attendanceTimes';
import { formatDuration, formatRecentTime } from '../../utils/time';

interface OnSiteCardProps {
  attendance: Attendance;
  /** Buttons, which are laid out in a row. */
  children?: ReactNode;
}

export function OnSiteCard({ attendance, children }: OnSiteCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const time = formatRecentTime(attendance.arrivedAt, attendance.timeZone, now);
  return (
    <StatusCard>
      <Row justify="space-between" gap="sm" wraps>
        <Badge
          tone="primary"
          icon={Check}
          label={t('attendance.status.on_site')}
        />
        <Typography variant="secondary" color="textInverseSecondary">
          {t('attendance.since', { time })}
        </Typography>
      </Row>
      <Column>
        <Typography
          variant="display"
          color="textInverse"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatDuration(getDurationMs(attendance, now) ?? 0)}
        </Typography>
        <Typography variant="bodyStrong" color="textInverse">
          {attendance.siteName}
        </Typography>
        <Typography
          variant="secondary"
          color="textInverseSecondary"
          numberOfLines={2}
        >
          {attendance.reason}
        </Typography>
      </Column>
      {children ? <Row gap="md">{children}</Row> : null}
    </StatusCard>
  );
}
