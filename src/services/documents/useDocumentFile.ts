import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../session/SessionContext';
import { saveDocumentFile, type DocumentFile } from './documentFiles';
import type { SiteDocument } from './documentQueries';

interface Download {
  mediaId?: string;
  /** The completed fraction, from 0 to 1. */
  progress: number;
  /** `path` and `uri` are set once the whole file is on the phone. */
  path?: string;
  uri?: string;
  error?: unknown;
}

const NOT_STARTED: Download = { progress: 0 };

/** Gives the saved copy of `file`, downloading it first if needed. It waits while `file` is undefined. */
export function useDocumentFile(
  { id: documentId, siteId }: Pick<SiteDocument, 'id' | 'siteId'>,
  file: DocumentFile | undefined,
) {
  const session = useSession();
  const isOnline = useIsOnline();
  const mediaId = file?.mediaId;
  const [latestDownload, setDownload] = useState(NOT_STARTED);
  const [cancelledMediaId, setCancelledMediaId] = useState<string>();
  const download =
    latestDownload.mediaId === mediaId ? latestDownload : NOT_STARTED;
  const isCancelled = mediaId !== undefined && mediaId === cancelledMediaId;
  const isStopped = isCancelled || download.error !== undefined;

  const startDownload = useEffectEvent(async (signal: AbortSignal) => {
    if (!file || isStopped) {
      return;
    }
    function reportState(state: Download) {
      if (!signal.aborted) {
        setDownload({ ...state, mediaId });
      }
    }
    try {
      const path = await saveDocumentFile(
        session,
        { ...file, siteId, documentId },
        { signal, onProgress: progress => reportState({ progress }) },
      );
      const uri = await session.device.files.getUri(path);
      reportState({ progress: 1, path, uri });
    } catch (error) {
      reportState({ progress: 0, error });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    startDownload(controller.signal);
    return () => controller.abort();
  }, [mediaId, isStopped]);

  // A failed download starts again when the connection returns.
  useEffect(() => {
    if (isOnline) {
      setDownload(state => (state.error ? NOT_STARTED : state));
    }
  }, [isOnline]);

  return {
    path: download.path,
    uri: download.uri,
    progress: download.progress,
    error: download.error,
    isCancelled,
    cancel: () => setCancelledMediaId(mediaId),
    retry() {
      setCancelledMediaId(undefined);
      setDownload(state => (state.path ? state : NOT_STARTED));
    },
  };
}
