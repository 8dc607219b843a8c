import type {
  DocumentVersion,
  SiteDocument,
} from '../../services/documents/documentQueries';
import type { Site } from '../../services/sites/siteQueries';
import type { ViewedDocument } from '../../services/viewer/useViewedDocument';
import { createRequiredContext } from '../../utils/createRequiredContext';

interface Viewer extends ViewedDocument {
  site: Site;
  openVersion(version: DocumentVersion): void;
  openDocument(document: SiteDocument): void;
  /** Opens the same version afresh, downloading it if its file has gone. */
  reloadVersion(): void;
}

/** The tool that is switched on. They exclude each other. */
export type ActiveTool =
  | { name: 'find' | 'measure' }
  | { name: 'compare'; counterpart: DocumentVersion };

export const [ViewerContext, useViewer] =
  createRequiredContext<Viewer>('ViewerContext');
