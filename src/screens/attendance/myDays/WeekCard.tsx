import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  Column,
  IconButton,
  Row,
  Typography,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import {
  formatDate,
  formatDateRange,
  formatDuration,
  HOUR_MS,
} from '../../../utils/time';
import type { WeekState } from './useWeekSummary';

const WORKING_DAY_MS = 8 * HOUR_MS;

export function WeekCard({ week }: { week: WeekState }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { startDate, endDate, days, totalDurationMs, notSignedOffCount } =
    week.summary;
  const bars = days.map(({ date, durationMs }) => ({
    key: date,
    value: durationMs,
    valueLabel: (durationMs / HOUR_MS).toFixed(1),
    axisLabel: formatDate(date, 'weekday'),
    accessibilityLabel: t('attendance.myDays.barLabel', {
      date: formatDate(date, 'weekdayDayMonth'),
      duration: formatDuration(durationMs),
    }),
    isHighlighted: date === week.today,
  }));
  return (
    <Card>
      <Row gap="sm">
        <Column fills>
          <Typography variant="secondary" color="textSecondary">
            {formatDateRange(startDate, endDate)}
          </Typography>
          <Typography variant={isCompact ? 'heading' : 'title'}>
            {week.query.data
              ? formatDuration(totalDurationMs)
              : t('attendance.noValue')}
          </Typography>
        </Column>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('attendance.myDays.previousWeek')}
          isDisabled={!week.hasPreviousWeek}
          onPress={week.showPreviousWeek}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t('attendance.myDays.nextWeek')}
          isDisabled={!week.hasNextWeek}
          onPress={week.showNextWeek}
        />
      </Row>
      <BarChart bars={bars} minFullScaleValue={WORKING_DAY_MS} />
      {notSignedOffCount > 0 && (
        <Typography variant="caption" color="textSecondary">
          {t('attendance.myDays.notSignedOff', { count: notSignedOffCount })}
        </Typography>
      )}
    </Card>
  );
}
