import type { Schemas } from '../../src/services/api/types';

export function buildInductionSummary(
  overrides: Partial<Schemas['InductionSummary']> = {},
): Schemas['InductionSummary'] {
  return {
    memberCount: 2,
    inductedCount: 1,
    failedReportCount: 0,
    expiringCardCount: 0,
    expiredCardCount: 0,
    ...overrides,
  };
}

/** By default, a report that was sent at its first attempt. */
export function buildReport(
  overrides: Partial<Schemas['Report']> = {},
): Schemas['Report'] {
  return {
    status: 'sent',
    toEmail: 'office@example.com',
    attempts: 1,
    lastError: null,
    nextAttemptAt: null,
    sentAt: '2027-01-03T20:13:00Z',
    ...overrides,
  };
}

export function buildQueuedReport(
  overrides: Partial<Schemas['Report']> = {},
): Schemas['Report'] {
  return buildReport({
    status: 'queued',
    toEmail: null,
    attempts: 0,
    nextAttemptAt: '2027-01-03T20:13:00Z',
    sentAt: null,
    ...overrides,
  });
}

export function buildFailedReport(
  overrides: Partial<Schemas['Report']> = {},
): Schemas['Report'] {
  return buildReport({
    status: 'failed',
    attempts: 5,
    lastError: 'address_rejected',
    sentAt: null,
    ...overrides,
  });
}

export function buildSubmittedCard(
  overrides: Partial<Schemas['SubmittedCard']> = {},
): Schemas['SubmittedCard'] {
  return {
    id: 'card-1',
    licenceType: null,
    number: '0048 2217',
    expiryDate: null,
    photoMediaId: 'media-card-1',
    ...overrides,
  };
}

export function buildInductionEvidence(
  overrides: Partial<Schemas['InductionEvidence']> = {},
): Schemas['InductionEvidence'] {
  return {
    id: 'induction-1',
    userId: 'user-mia',
    status: 'complete',
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    siteName: 'Lot 4 Build',
    siteAddress: '18 Quarry Road, Kellyville',
    cards: [buildSubmittedCard()],
    notices: [
      { id: 'notice-1', text: 'Hard hats at all times.', pinned: false },
    ],
    rulesAcknowledgedAt: '2027-01-03T20:06:00Z',
    documents: [],
    signatureMediaId: 'media-signature-1',
    completedAt: '2027-01-03T20:12:00Z',
    receivedAt: '2027-01-03T20:12:00Z',
    isReceivedLate: false,
    hasClockWarning: false,
    ...overrides,
  };
}

export function buildInductionDetail(
  overrides: Partial<Schemas['InductionDetail']> = {},
): Schemas['InductionDetail'] {
  return {
    evidence: buildInductionEvidence(),
    outstanding: null,
    updates: [],
    report: buildReport(),
    mobile: '+61491570156',
    ...overrides,
  };
}

export function buildInductionListItem(
  overrides: Partial<Schemas['InductionListItem']> = {},
): Schemas['InductionListItem'] {
  const { id, fullName, company, completedAt } = buildInductionEvidence();
  return {
    id,
    fullName,
    company,
    completedAt,
    report: buildReport(),
    ...overrides,
  };
}

export function buildInductionPage(
  overrides: Partial<Schemas['InductionPage']> = {},
): Schemas['InductionPage'] {
  return {
    items: [buildInductionListItem()],
    nextCursor: null,
    failedReportCount: 0,
    ...overrides,
  };
}
