import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { joinDetails } from '../../../utils/text';
import { formatDate, toCalendarDate } from '../../../utils/time';

/** `Rev C · 14 Jan 2027` */
export function describeVersion(
  version: DocumentVersion,
  timeZone: string,
): string {
  return joinDetails(
    formatVersionName(version),
    formatDate(toCalendarDate(version.uploadedAt, timeZone), 'short'),
  );
}
