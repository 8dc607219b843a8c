import {
  buildFailedReport,
  buildQueuedReport,
  buildReport,
} from '../../dev/builders/reports';
import { buildManagedSite } from '../../dev/builders/sites';
import { describeReport } from '../../src/services/reports/describeReport';

const now = Date.parse('2027-01-03T20:12:00Z');

function buildSiteWithAddress(reportEmail) {
  const site = buildManagedSite();
  return { ...site, settings: { ...site.settings, reportEmail } };
}

const site = buildSiteWithAddress('safety@example.com');

it('names the current address and the site time of a queued report', () => {
  expect(describeReport(buildQueuedReport(), site, now)).toBe(
    'Report queued for safety@example.com. Sending at 7:13\u00a0am.',
  );
});

it('names the cause and the next attempt of a report that is being retried', () => {
  const report = buildQueuedReport({
    toEmail: 'office@example.com',
    attempts: 1,
    lastError: 'address_rejected',
  });

  expect(describeReport(report, site, now)).toBe(
    'Report queued: office@example.com doesn’t accept mail. Next try at 7:13\u00a0am.',
  );
});

it('says that a queued report is waiting when the site has no address', () => {
  expect(
    describeReport(buildQueuedReport(), buildSiteWithAddress(null), now),
  ).toBe('Report queued. It will be sent once this site has a report address.');
});

it('names the address that failed, after the site’s address has changed', () => {
  expect(describeReport(buildFailedReport(), site, now)).toBe(
    'Report failed: office@example.com doesn’t accept mail.',
  );
});

it('describes a sent report whose address was erased', () => {
  expect(describeReport(buildReport({ toEmail: null }), site, now)).toBe(
    'Report sent to the previous address on 4 January 2027, 7:13\u00a0am.',
  );
});
