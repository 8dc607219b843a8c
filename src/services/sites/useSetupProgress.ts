import { useSession } from '../session/SessionContext';
import { useStoredValue } from '../storage/useStoredValue';

/** The parts of a site's set-up checklist that only this phone knows. */
export function useSetupProgress(siteId: string) {
  const { cacheStore } = useSession();
  const key = {
    name: `siteSetup.${siteId}`,
    defaultValue: { isCodeShared: false, isDismissed: false },
  };
  const progress = useStoredValue(cacheStore, key);
  return {
    ...progress,
    markCodeShared: () =>
      cacheStore.set(key, { ...progress, isCodeShared: true }),
    dismissChecklist: () =>
      cacheStore.set(key, { ...progress, isDismissed: true }),
  };
}
