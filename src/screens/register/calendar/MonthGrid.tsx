import { StyleSheet, View } from 'react-native';
import { Button, Row } from '../../../components';
import {
  getPeriodRange,
  splitRange,
} from '../../../services/register/dateRanges';
import { spacing } from '../../../themes';
import { formatDate } from '../../../utils/time';
import type { GridProps } from './DayGrid';

/** The months of the year of `visibleDate`. Picking one gives its first day. */
export function MonthGrid({
  visibleDate,
  today,
  range,
  onPickDate,
}: GridProps) {
  const months = splitRange(getPeriodRange(visibleDate, 'year'), 'month');
  return (
    <Row gap="md" wraps style={styles.grid}>
      {months.map(({ startDate, endDate }) => {
        const overlapsRange =
          startDate <= range.endDate && range.startDate <= endDate;
        return (
          <View key={startDate} style={styles.cell}>
            <Button
              variant={overlapsRange ? 'primary' : 'secondary'}
              label={formatDate(startDate, 'month')}
              accessibilityLabel={formatDate(startDate, 'monthYear')}
              isDisabled={startDate > today}
              onPress={() => onPickDate(startDate)}
            />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { paddingTop: spacing.lg },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
