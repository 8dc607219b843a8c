import type { StorageKey } from '../storage/JsonStore';
import type { MeasureSettings, ViewPosition } from './messages';

/** One position serves every version, so that another version opens at the same detail. */
export function getPositionKey(
  documentId: string,
): StorageKey<ViewPosition | null> {
  return { name: `viewer.position.${documentId}`, defaultValue: null };
}

/** A scale never carries over to another version, which may be printed at another size. */
export function getScalesKey(
  versionId: string,
): StorageKey<MeasureSettings['scalesByPageIndex']> {
  return { name: `viewer.scales.${versionId}`, defaultValue: {} };
}
