import type { SignaturePoint } from '../../src/device';
import type { Schemas } from '../../src/services/api/types';

/** By default, a safety card that does not expire. */
export function buildSavedCard(
  overrides: Partial<Schemas['SavedCard']> = {},
): Schemas['SavedCard'] {
  return {
    id: 'card-1',
    licenceType: null,
    number: '0048 2217',
    expiryDate: null,
    photoMediaId: 'saved-photo-1',
    outdatedSiteIds: [],
    ...overrides,
  };
}

export function buildRevisionNotice(text: string): Schemas['RevisionNotice'] {
  return { id: `notice-${text}`, text, pinned: false };
}

/** By default, a required PDF. */
export function buildRevisionDocument(
  overrides: Partial<Schemas['RevisionDocument']> = {},
): Schemas['RevisionDocument'] {
  return {
    id: 'document-1',
    title: 'Site safety plan',
    required: true,
    versionId: 'document-1-v1',
    versionNumber: 1,
    mediaId: 'media-of-document-1-v1',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    pageCount: 12,
    ...overrides,
  };
}

export function buildRequirements(
  overrides: Partial<Schemas['OutstandingRequirements']> = {},
): Schemas['OutstandingRequirements'] {
  return {
    revisionNumber: 2,
    documents: [],
    notices: [],
    licenceTypes: [],
    ...overrides,
  };
}

export function buildStrokes(pointCount: number): SignaturePoint[][] {
  return [
    Array.from({ length: pointCount }, (_, index) => ({
      x: index * 10,
      y: (index % 3) * 20,
    })),
  ];
}
