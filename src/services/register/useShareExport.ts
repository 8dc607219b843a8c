import { i18n } from '../../i18n';
import { formatDateRange, SECOND_MS } from '../../utils/time';
import type { RequestOptions } from '../api/types';
import { useShareDownload } from '../media/useShareDownload';
import { useProfileQuery } from '../profile/profileHooks';
import { useSite } from '../sites/siteHooks';
import type { DateRange } from './dateRanges';
import { toHistoryParameters, type HistoryFilter } from './historyFilter';

export type ExportFormat = RequestOptions<
  'get',
  '/me/timesheet'
>['query']['format'];

export type ExportSubject =
  | ({ kind: 'register' } & HistoryFilter)
  | { kind: 'timesheet'; range: DateRange };

/** A file name holds 255 bytes, which a whole name in a multi-byte script can exceed. */
const MAX_FILE_SCOPE_LENGTH = 48;

/** A little over the 90 s in which the server writes a PDF or reports that it cannot. */
const EXPORT_START_TIMEOUT_MS = 100 * SECOND_MS;

const mimeTypes: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Downloads `subject` and opens the share sheet. `scopeName` is the worker or site that it covers. */
export function useShareExport(subject: ExportSubject) {
  const isRegister = subject.kind === 'register';
  const site = useSite((isRegister && subject.siteId) || undefined);
  const userName = useProfileQuery().data?.fullName ?? '';
  const scopeName = isRegister
    ? (site?.name ?? i18n.t('register.allSites'))
    : userName;
  const download = useShareDownload(
    isRegister ? '/history/export' : '/me/timesheet',
  );

  function shareExport(format: ExportFormat, onSuccess: () => void) {
    const query = isRegister ? toHistoryParameters(subject) : subject.range;
    const fileStem = i18n.t(`register.export.${subject.kind}.fileName`, {
      scopeName: [...scopeName].slice(0, MAX_FILE_SCOPE_LENGTH).join(''),
      dates: formatDateRange(subject.range.startDate, subject.range.endDate),
    });
    download.mutate(
      {
        parameters: { query: { ...query, format } },
        fileName: `${fileStem}.${format}`,
        mimeType: mimeTypes[format],
        startTimeoutMs: EXPORT_START_TIMEOUT_MS,
      },
      { onSuccess },
    );
  }

  return { scopeName, download, shareExport };
}
