import { buildInductionEvidence } from '../../dev/builders/reports';
import { buildReportFileName } from '../../src/services/reports/reportPdf';

it('names the worker, the site and the date at the site', () => {
  const fileName = buildReportFileName(
    buildInductionEvidence(),
    'Australia/Sydney',
  );

  expect(fileName).toBe('Induction - Mia Tran - Lot 4 Build - 2027-01-04.pdf');
});

it('fits the longest names in 255 bytes', () => {
  const evidence = buildInductionEvidence({
    fullName: '王'.repeat(100),
    siteName: '工'.repeat(100),
  });

  const fileName = buildReportFileName(evidence, 'Australia/Sydney');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
