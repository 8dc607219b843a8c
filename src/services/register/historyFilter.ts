import type { RequestOptions, Schemas } from '../api/types';
import type { DateRange } from './dateRanges';

type HistoryParameters = RequestOptions<'get', '/history/summary'>['query'];
export type StatusFilter = NonNullable<HistoryParameters['status']>;
export type Person = Omit<Schemas['PersonTotals'], 'totals'>;

export const statusFilters: StatusFilter[] = [
  'on_site',
  'signed_off',
  'auto_closed',
  'corrected',
  'voided',
];

export interface HistoryFilter {
  /** Null for every site that the user manages. */
  siteId: string | null;
  range: DateRange;
  person: Person | null;
  company: string | null;
  status: StatusFilter | null;
  search: string;
}

/** The criteria that select every record of the site and range. */
export const emptyCriteria = {
  person: null,
  company: null,
  status: null,
  search: '',
} as const;

export function hasCriteria({
  person,
  company,
  status,
  search,
}: HistoryFilter): boolean {
  return Boolean(person || company || status || search.trim());
}

export function getPersonKey({ userId, fullName, company }: Person): string {
  return userId ?? JSON.stringify([fullName, company]);
}

/** A visitor is identified by name and company, so choosing one replaces the company filter. */
export function updateFilter(
  filter: HistoryFilter,
  changes: Partial<HistoryFilter>,
): HistoryFilter {
  const updatedFilter = { ...filter, ...changes };
  if (updatedFilter.person?.userId !== null) {
    return updatedFilter;
  }
  return changes.company
    ? { ...updatedFilter, person: null }
    : { ...updatedFilter, company: null };
}

export function toHistoryParameters({
  siteId,
  range,
  person,
  company,
  status,
  search,
}: HistoryFilter): HistoryParameters {
  const visitor = person?.userId === null ? person : undefined;
  return {
    ...range,
    siteId: siteId ?? undefined,
    userId: person?.userId ?? undefined,
    visitorName: visitor?.fullName,
    company: visitor?.company ?? company ?? undefined,
    status: status ?? undefined,
    search: search.trim() || undefined,
  };
}
