import { i18n } from '../../i18n';
import { toCalendarDate } from '../../utils/time';
import { describeError } from '../api/describeError';
import { useShareDownload } from '../media/useShareDownload';
import type { InductionEvidence } from './reportQueries';

/** At three bytes a character, two names of this length fit in a file name's 255 bytes. */
const MAX_FILE_NAME_PART_LENGTH = 36;

export function useShareReportPdf(
  evidence: InductionEvidence,
  timeZone: string,
) {
  const { mutate, isPending, error } = useShareDownload(
    '/inductions/{inductionId}/pdf',
  );
  return {
    isPending,
    error: describeError(error),
    sharePdf: () =>
      mutate({
        parameters: { path: { inductionId: evidence.id } },
        fileName: buildReportFileName(evidence, timeZone),
      }),
  };
}

export function buildReportFileName(
  evidence: InductionEvidence,
  timeZone: string,
): string {
  return i18n.t('reports.detail.fileName', {
    name: truncateName(evidence.fullName),
    site: truncateName(evidence.siteName),
    date: toCalendarDate(evidence.completedAt, timeZone),
  });
}

function truncateName(name: string): string {
  return [...name].slice(0, MAX_FILE_NAME_PART_LENGTH).join('');
}
