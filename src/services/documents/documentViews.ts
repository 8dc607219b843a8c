import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { toIsoString } from '../../utils/time';
import { useSession, type Session } from '../session/SessionContext';
import type { StorageKey } from '../storage/JsonStore';
import { useStoredValue } from '../storage/useStoredValue';
import { buildDocumentsQuery } from './documentQueries';

/** In the durable store, because an induction draft that survives log-out depends on it. */
function getOpenedVersionsKey(siteId: string): StorageKey<string[]> {
  return { name: `documents.openedVersions.${siteId}`, defaultValue: [] };
}

/** Call this once the version has rendered. The server learns of it through the outbox. */
export function recordDocumentOpened(
  { device, durableStore, outbox }: Session,
  { siteId, versionId }: { siteId: string; versionId: string },
): void {
  const key = getOpenedVersionsKey(siteId);
  if (durableStore.get(key).includes(versionId)) {
    return;
  }
  outbox.enqueue({
    recordId: versionId,
    queue: 'records',
    title: null,
    command: {
      kind: 'record_document_view',
      payload: { siteId, versionId, openedAt: toIsoString(device.clock.now()) },
    },
  });
  durableStore.update(key, versionIds => [...versionIds, versionId]);
}

/** Whether the user has opened a version on this phone or, if it is current, on any other. */
export function useIsVersionOpened(
  siteId: string,
): (versionId: string) => boolean {
  const { api, durableStore } = useSession();
  const localIds = useStoredValue(durableStore, getOpenedVersionsKey(siteId));
  const documents = useQuery(buildDocumentsQuery(api, siteId)).data;
  return useMemo(() => {
    const serverIds = (documents ?? [])
      .filter(document => document.isOpened)
      .map(document => document.versionId);
    const openedIds = new Set([...localIds, ...serverIds]);
    return versionId => openedIds.has(versionId);
  }, [documents, localIds]);
}
