import type { CalendarDate } from '../../utils/time';
import type { Schemas } from '../api/types';
import type { HistoryItem } from './historyHooks';

type HistoryListEntry =
  | {
      kind: 'day';
      key: string;
      date: CalendarDate;
      totals: Schemas['AttendanceTotals'] | undefined;
    }
  | {
      kind: 'attendance';
      key: string;
      item: HistoryItem;
      isFirst: boolean;
      isLast: boolean;
    };

/** Puts a heading before each day's items. Its totals cover the whole day, loaded or not. */
export function buildHistoryList(
  items: HistoryItem[],
  days: Schemas['DayTotals'][],
): HistoryListEntry[] {
  const totalsByDate = new Map(days.map(day => [day.date, day.totals]));
  const entries: HistoryListEntry[] = [];
  items.forEach((item, index) => {
    const date = item.arrivalDate;
    const isFirst = items[index - 1]?.arrivalDate !== date;
    const isLast = items[index + 1]?.arrivalDate !== date;
    if (isFirst) {
      entries.push({
        kind: 'day',
        key: date,
        date,
        totals: totalsByDate.get(date),
      });
    }
    entries.push({ kind: 'attendance', key: item.id, item, isFirst, isLast });
  });
  return entries;
}
