import { useEffect, useEffectEvent } from 'react';
import { recordDocumentOpened } from '../../services/documents/documentViews';
import { useSession } from '../../services/session/SessionContext';
import { useViewer } from './ViewerContext';

/** Records the viewed version as opened once `isShown` is true. */
export function useRecordOpened(isShown: boolean): void {
  const session = useSession();
  const { site, version, openVersion } = useViewer();

  const handleShown = useEffectEvent(() => {
    recordDocumentOpened(session, {
      siteId: site.id,
      versionId: version.versionId,
    });
    // With the version in the route, a later upload raises the banner instead of replacing the sheet.
    openVersion(version);
  });

  useEffect(() => {
    if (isShown) {
      handleShown();
    }
  }, [isShown]);
}
