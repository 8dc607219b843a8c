import {
  containsDate,
  getPeriodRange,
} from '../../../services/register/dateRanges';
import { formatDate, type CalendarDate } from '../../../utils/time';

/** `Saturday 9 January`, with the year when that is not the current one. */
export function formatDayTitle(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isThisYear = containsDate(getPeriodRange(today, 'year'), date);
  return formatDate(date, isThisYear ? 'weekdayDayMonth' : 'weekdayFull');
}
