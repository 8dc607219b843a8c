import type { DocumentCategory } from '../documents/documentKinds';
import type {
  DocumentVersion,
  SiteDocument,
} from '../documents/documentQueries';

export type ToolName = 'pages' | 'find' | 'measure' | 'compare' | 'rotate';

interface Comparison {
  older: DocumentVersion;
  newer: DocumentVersion;
}

/** Newest first. The two queries are cached apart, so either can know of the later upload. */
export function mergeVersions(
  document: SiteDocument,
  loadedVersions: DocumentVersion[],
): DocumentVersion[] {
  return loadedVersions
    .filter(({ versionId }) => versionId !== document.versionId)
    .concat(document)
    .sort((first, second) => second.version - first.version);
}

/** The newest other version: the current one or, for the current one, its predecessor. */
export function findDefaultCounterpart(
  version: DocumentVersion,
  versions: DocumentVersion[],
): DocumentVersion | undefined {
  return versions.find(({ versionId }) => versionId !== version.versionId);
}

export function orderComparison(
  first: DocumentVersion,
  second: DocumentVersion,
): Comparison {
  return first.version < second.version
    ? { older: first, newer: second }
    : { older: second, newer: first };
}

export function listAvailableTools(
  category: DocumentCategory,
  version: DocumentVersion,
  versions: DocumentVersion[],
): ToolName[] {
  const tools: (ToolName | false)[] = [
    version.pageCount > 1 && 'pages',
    version.mimeType === 'application/pdf' && 'find',
    category === 'plan' && 'measure',
    versions.length > 1 && 'compare',
    'rotate',
  ];
  return tools.filter(tool => tool !== false);
}
