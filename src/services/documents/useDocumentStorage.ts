import { useMutation } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import { useStoredValue } from '../storage/useStoredValue';
import { removeSavedFiles, savedFilesKey, sumFileSizes } from './documentFiles';
import { syncedSiteIdsKey } from './siteDownloads';

/** The space that saved documents use: those of `siteId`, or without it, those of every site. */
export function useDocumentStorage(siteId?: string) {
  const session = useSession();
  const isInScope = (id: string) => siteId === undefined || id === siteId;
  const savedFiles = useStoredValue(session.cacheStore, savedFilesKey);
  const files = Object.values(savedFiles).filter(file =>
    isInScope(file.siteId),
  );

  const clearStorage = useMutation({
    async mutationFn() {
      // "Save all" is turned off first, or it would download the files again.
      session.cacheStore.update(syncedSiteIdsKey, siteIds =>
        siteIds.filter(id => !isInScope(id)),
      );
      await removeSavedFiles(session, file => isInScope(file.siteId));
    },
  });

  return {
    fileCount: files.length,
    sizeBytes: sumFileSizes(files),
    clearStorage,
  };
}
