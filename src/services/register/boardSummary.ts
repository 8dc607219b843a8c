import { HOUR_MS, toMilliseconds } from '../../utils/time';
import type { Board, BoardEntry } from './boardQueries';

const OVERDUE_THRESHOLD_MS = 12 * HOUR_MS;

interface CompanyHeadcount {
  company: string;
  headcount: number;
}

export interface BoardSummary {
  headcount: number;
  /** People who have been on site for more than 12 hours. */
  overdueCount: number;
  /** The largest company comes first. */
  companies: CompanyHeadcount[];
}

export function getTimeOnSiteMs(entry: BoardEntry, now: number): number {
  return now - toMilliseconds(entry.effectiveArrivedAt);
}

export function isOverdue(entry: BoardEntry, now: number): boolean {
  return getTimeOnSiteMs(entry, now) > OVERDUE_THRESHOLD_MS;
}

/** Each worker types their own company's name, so case does not distinguish two companies. */
export function getCompanyKey(company: string): string {
  return company.toLowerCase();
}

export function summarizeBoard({ entries }: Board, now: number): BoardSummary {
  return {
    headcount: entries.length,
    overdueCount: entries.filter(entry => isOverdue(entry, now)).length,
    companies: countByCompany(entries),
  };
}

function countByCompany(entries: BoardEntry[]): CompanyHeadcount[] {
  const headcountsByKey = new Map<string, CompanyHeadcount>();
  for (const { company } of entries) {
    const key = getCompanyKey(company);
    const group = headcountsByKey.get(key) ?? { company, headcount: 0 };
    headcountsByKey.set(key, { ...group, headcount: group.headcount + 1 });
  }
  return [...headcountsByKey.values()].sort(
    (first, second) =>
      second.headcount - first.headcount ||
      first.company.localeCompare(second.company),
  );
}
