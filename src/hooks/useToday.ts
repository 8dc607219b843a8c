import { MINUTE_MS, toCalendarDate, type CalendarDate } from '../utils/time';
import { useNow } from './useNow';

export function useToday(timeZone: string): CalendarDate {
  return toCalendarDate(useNow(MINUTE_MS), timeZone);
}
