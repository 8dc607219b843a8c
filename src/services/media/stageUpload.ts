import { createMediaId } from '../../utils/ids';
import type { MediaUpload } from '../api/FileTransfers';
import type { Schemas } from '../api/types';
import { fileExtensions } from '../documents/documentFiles';
import type { UserServices } from '../session/UserServices';

/** Copies `sourcePath` for an outbox item, which deletes the copy once it is sent or discarded. */
export async function stageUpload(
  { device, directories }: UserServices,
  sourcePath: string,
  mimeType: Schemas['MimeType'],
): Promise<MediaUpload> {
  const mediaId = createMediaId();
  const path = `${directories.durable}/outbox/${mediaId}.${fileExtensions[mimeType]}`;
  await device.files.copy(sourcePath, path);
  return { mediaId, path, mimeType };
}

export function removeStagedUpload(
  { path }: MediaUpload,
  { device }: UserServices,
): Promise<void> {
  return device.files.remove(path);
}
