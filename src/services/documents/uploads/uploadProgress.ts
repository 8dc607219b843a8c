import { useSyncExternalStore } from 'react';

interface UploadProgress {
  mediaId: string;
  fraction: number;
}

// Progress changes many times a second, so it stays out of the stores that are written to disk.
let currentProgress: UploadProgress | null = null;
const listeners = new Set<() => void>();

export function setUploadProgress(progress: UploadProgress | null): void {
  currentProgress = progress;
  listeners.forEach(listener => listener());
}

/** The sent fraction of `mediaId`, from 0 to 1, or null unless it is being uploaded. */
export function useUploadProgress(mediaId: string): number | null {
  return useSyncExternalStore(subscribeToProgress, () =>
    currentProgress?.mediaId === mediaId ? currentProgress.fraction : null,
  );
}

function subscribeToProgress(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
