import { useEffect, useEffectEvent } from 'react';
import { useIsVersionOpened } from '../documents/documentViews';
import { useSession } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import { acknowledgeDocument } from './acknowledgements';
import type { Requirements } from './requirements';

/**
 * Acknowledges the first outstanding document whose version has rendered. That removes it from
 * `requirements`, so the next one follows.
 */
export function useAcknowledgeOpenedDocuments(
  site: Site,
  requirements: Requirements | undefined,
): void {
  const session = useSession();
  const isVersionOpened = useIsVersionOpened(site.id);
  const document = requirements?.documents.find(({ versionId }) =>
    isVersionOpened(versionId),
  );

  const acknowledgeOpenedDocument = useEffectEvent(() => {
    if (requirements && document) {
      acknowledgeDocument(session, site, requirements.revisionNumber, document);
    }
  });
  useEffect(() => acknowledgeOpenedDocument(), [document?.versionId]);
}
