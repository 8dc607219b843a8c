import { v4, v7 } from 'uuid';

/** A time-ordered UUID, which keeps the server's inserts at the end of its indexes. */
export function createRecordId(): string {
  return v7();
}

/** A random UUID, because a media id must be unpredictable. */
export function createMediaId(): string {
  return v4();
}
