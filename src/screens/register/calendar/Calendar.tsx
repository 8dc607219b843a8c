import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Icon,
  IconButton,
  Row,
  Touchable,
  Typography,
} from '../../../components';
import {
  getPeriodRange,
  type DateRange,
} from '../../../services/register/dateRanges';
import { sizes, spacing } from '../../../themes';
import { formatDate, type CalendarDate } from '../../../utils/time';
import { DAY_GRID_HEIGHT, DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';

interface CalendarProps {
  today: CalendarDate;
  range: DateRange;
  onPickDate(date: CalendarDate): void;
}

/** Shows one month's days. Its title switches to one year's months, which reaches far dates quickly. */
export function Calendar({ today, range, onPickDate }: CalendarProps) {
  const { t } = useTranslation();
  const [visibleDate, setVisibleDate] = useState(
    range.endDate < today ? range.endDate : today,
  );
  const [period, setPeriod] = useState<'month' | 'year'>('month');
  const showsYear = period === 'year';
  const title = formatDate(visibleDate, showsYear ? 'year' : 'monthYear');
  const previousDate = getPeriodRange(visibleDate, period, -1).startDate;
  const nextDate = getPeriodRange(visibleDate, period, 1).startDate;

  function showMonth(date: CalendarDate) {
    setVisibleDate(date);
    setPeriod('month');
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Touchable
          aria-label={t(`register.dates.${period}.toggle`, { title })}
          onPress={() => setPeriod(showsYear ? 'month' : 'year')}
          style={styles.title}
        >
          <Typography variant="button">{title}</Typography>
          <Icon icon={showsYear ? ChevronUp : ChevronDown} color="success" />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t(`register.dates.${period}.previous`)}
          onPress={() => setVisibleDate(previousDate)}
        />
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t(`register.dates.${period}.next`)}
          isDisabled={nextDate > today}
          onPress={() => setVisibleDate(nextDate)}
        />
      </Row>
      <View style={styles.grid}>
        {showsYear ? (
          <MonthGrid
            visibleDate={visibleDate}
            today={today}
            range={range}
            onPickDate={showMonth}
          />
        ) : (
          <DayGrid
            visibleDate={visibleDate}
            today={today}
            range={range}
            onPickDate={onPickDate}
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // A constant height keeps the arrows under the thumb from one month to the next.
  grid: { minHeight: DAY_GRID_HEIGHT },
});
