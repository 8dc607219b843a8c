import { i18n } from '../../i18n';
import { formatDateTime, formatRecentTime } from '../../utils/time';
import type { Site } from '../sites/siteQueries';
import type { Report } from './reportQueries';

export function isWaitingForAddress(report: Report, site: Site): boolean {
  return report.status === 'queued' && !site.settings?.reportEmail;
}

/** The whole state of a report's delivery, as a sentence. */
export function describeReport(
  report: Report,
  site: Site,
  now: number,
): string {
  const { lastError, nextAttemptAt, sentAt } = report;
  const address = report.toEmail ?? i18n.t('reports.delivery.unknownAddress');
  const cause = lastError
    ? i18n.t(`reports.cause.${lastError}`, { address })
    : '';
  if (isWaitingForAddress(report, site)) {
    return i18n.t('reports.delivery.noAddress');
  }
  if (nextAttemptAt) {
    const time = formatRecentTime(nextAttemptAt, site.timeZone, now);
    return lastError
      ? i18n.t('reports.delivery.retrying', { cause, time })
      : i18n.t('reports.delivery.queued', {
          address: site.settings?.reportEmail ?? address,
          time,
        });
  }
  if (sentAt) {
    const time = formatDateTime(sentAt, site.timeZone);
    return i18n.t('reports.delivery.sent', { address, time });
  }
  return report.status === 'failed'
    ? i18n.t('reports.delivery.failed', { cause })
    : i18n.t('reports.delivery.sending', { address });
}

/** What a list row adds to its status badge, or null when the badge says it all. */
export function describeReportBriefly(
  report: Report,
  site: Site,
  now: number,
): string | null {
  if (isWaitingForAddress(report, site)) {
    return i18n.t('reports.list.needsAddress');
  }
  if (report.nextAttemptAt) {
    const time = formatRecentTime(report.nextAttemptAt, site.timeZone, now);
    return i18n.t('reports.list.nextTry', { time });
  }
  return report.status === 'failed' ? describeReport(report, site, now) : null;
}
