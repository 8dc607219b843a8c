import type { Schemas } from '../../src/services/api/types';

function buildDocumentVersion(
  overrides: Partial<Schemas['DocumentVersion']> = {},
): Schemas['DocumentVersion'] {
  const { versionId = 'version-1', mediaId = `media-of-${versionId}` } =
    overrides;
  return {
    versionId,
    version: 1,
    revisionLabel: null,
    note: null,
    uploaderName: 'Sam Okafor',
    uploadedAt: '2026-11-01T22:00:00Z',
    mediaId,
    fileUrl: `/media/${mediaId}`,
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    pageCount: 1,
    thumbnailMediaId: null,
    isThumbnailPending: false,
    ...overrides,
  };
}

/** By default, a plan. Its version id and media id follow from `id` and `version`. */
export function buildDocument(
  overrides: Partial<Schemas['Document']> = {},
): Schemas['Document'] {
  const { id = 'document-1', version = 1 } = overrides;
  return {
    id,
    siteId: 'site-1',
    title: 'A-101 Ground floor plan',
    category: 'plan',
    required: false,
    editVersion: 1,
    updatedAt: '2026-11-01T22:00:00Z',
    isOpened: false,
    ...buildDocumentVersion({ versionId: `${id}-v${version}`, ...overrides }),
  };
}
