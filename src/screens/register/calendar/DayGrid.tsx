import { View } from 'react-native';
import { Row, Touchable, Typography } from '../../../components';
import {
  containsDate,
  getPeriodRange,
  listCalendarWeeks,
  splitRange,
  type DateRange,
} from '../../../services/register/dateRanges';
import { createThemedStyles, radii, sizes } from '../../../themes';
import { formatDate, type CalendarDate } from '../../../utils/time';

const WEEKDAY_ROW_HEIGHT = 24;
const MAX_WEEK_COUNT = 6;
const DAY_DIAMETER = 40;
const MAX_FONT_SCALE = 1.4;

export const DAY_GRID_HEIGHT =
  WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget;

export interface GridProps {
  visibleDate: CalendarDate;
  today: CalendarDate;
  range: DateRange;
  onPickDate(date: CalendarDate): void;
}

export function DayGrid({ visibleDate, ...cellProps }: GridProps) {
  const styles = useStyles();
  const weekdays = splitRange(getPeriodRange(visibleDate, 'isoWeek'), 'day');
  return (
    <>
      <Row aria-hidden style={styles.weekdays}>
        {weekdays.map(({ startDate }) => (
          <Typography
            key={startDate}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(startDate, 'weekday')}
          </Typography>
        ))}
      </Row>
      {listCalendarWeeks(visibleDate).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date !== null && <DayCell {...cellProps} date={date} />}
            </View>
          ))}
        </Row>
      ))}
    </>
  );
}

function DayCell({
  date,
  today,
  range,
  onPickDate,
}: Omit<GridProps, 'visibleDate'> & { date: CalendarDate }) {
  const styles = useStyles();
  const isInRange = containsDate(range, date);
  const isEndpoint = date === range.startDate || date === range.endDate;
  const unselectedColor = date > today ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInRange}
      aria-label={formatDate(date, 'weekdayFull')}
      onPress={() => onPickDate(date)}
      style={styles.cell}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            date === range.startDate && styles.bandStart,
            date === range.endDate && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.day,
          date === today && styles.today,
          isEndpoint && styles.endpoint,
        ]}
      >
        <Typography
          variant={isInRange ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  weekdays: { height: WEEKDAY_ROW_HEIGHT },
  column: { flex: 1 },
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DAY_DIAMETER,
    backgroundColor: colors.successBackground,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.success },
  endpoint: { backgroundColor: colors.primary },
}));
