import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  Column,
  Icon,
  Row,
  Touchable,
  Typography,
  type Bar,
} from '../../../components';
import { i18n } from '../../../i18n';
import {
  DAYS_PER_WEEK,
  type DateRange,
  type Period,
} from '../../../services/register/dateRanges';
import { buildChartBuckets } from '../../../services/register/historyChart';
import type { HistorySummary } from '../../../services/register/historyHooks';
import { createThemedStyles, sizes, spacing } from '../../../themes';
import {
  formatCompactDuration,
  formatDate,
  formatDateRange,
  HOUR_MS,
  type CalendarDate,
} from '../../../utils/time';

/** From this total on, minutes are noise and would not fit. */
const WHOLE_HOURS_THRESHOLD_MS = 100 * HOUR_MS;

interface SummaryCardProps {
  summary: HistorySummary;
  range: DateRange;
  onOpenTotals(): void;
}

export function SummaryCard({
  summary,
  range,
  onOpenTotals,
}: SummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attendanceCount, durationMs } = summary.totals;
  const personCount = summary.people.length;
  return (
    <Card style={styles.card}>
      <Row gap="sm" wraps>
        <Statistic
          value={attendanceCount.toLocaleString(i18n.language)}
          label={t('register.summary.visits', { count: attendanceCount })}
        />
        <Statistic
          value={personCount.toLocaleString(i18n.language)}
          label={t('register.summary.people', { count: personCount })}
        />
        <Statistic
          value={formatTotalDuration(durationMs)}
          label={t('register.summary.signedOff')}
        />
      </Row>
      {range.startDate !== range.endDate && (
        <BarChart bars={buildBars(summary, range)} />
      )}
      <Touchable onPress={onOpenTotals} style={styles.totalsButton}>
        <Typography variant="secondaryStrong" color="success">
          {t('register.summary.openTotals')}
        </Typography>
        <Icon icon={ChevronRight} color="success" />
      </Touchable>
    </Card>
  );
}

function Statistic({ value, label }: { value: string; label: string }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.statistic}>
      <Typography variant="heading">{value}</Typography>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
    </Column>
  );
}

function formatTotalDuration(durationMs: number): string {
  if (durationMs < WHOLE_HOURS_THRESHOLD_MS) {
    return formatCompactDuration(durationMs);
  }
  const hours = Math.floor(durationMs / HOUR_MS).toLocaleString(i18n.language);
  return i18n.t('time.hours', { hours });
}

function buildBars({ days }: HistorySummary, range: DateRange): Bar[] {
  const { period, buckets } = buildChartBuckets(range, days);
  const maxCount = Math.max(...buckets.map(bucket => bucket.attendanceCount));
  return buckets.map(({ startDate, endDate, attendanceCount: count }) => ({
    key: startDate,
    value: count,
    valueLabel: String(count),
    axisLabel: formatAxisLabel(
      startDate,
      period,
      buckets.length > DAYS_PER_WEEK,
    ),
    accessibilityLabel: `${formatDateRange(startDate, endDate)}, ${i18n.t('register.visitCount', { count })}`,
    isHighlighted: count === maxCount,
  }));
}

function formatAxisLabel(
  date: CalendarDate,
  period: Period,
  isNarrow: boolean,
): string {
  switch (period) {
    case 'day':
      return formatDate(date, isNarrow ? 'day' : 'weekday');
    case 'isoWeek':
      return formatDate(date, 'shortDayMonth');
    case 'month':
      return formatDate(date, 'month').slice(0, isNarrow ? 1 : undefined);
    case 'year':
      return formatDate(date, 'year');
  }
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingBottom: 0 },
  statistic: { flexGrow: 1 },
  totalsButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
