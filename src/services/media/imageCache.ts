import type { UserServices } from '../session/UserServices';

/** iOS needs an image extension to load a file; it then reads the real format from the bytes. */
export function getCachedImagePath(
  { directories }: UserServices,
  mediaId: string,
): string {
  return `${directories.cache}/images/${mediaId}.jpg`;
}

/** Downloads the image unless it is already on the phone, and resolves to its path. */
export async function cacheImage(
  services: UserServices,
  mediaId: string,
): Promise<string> {
  const path = getCachedImagePath(services, mediaId);
  if (!(await services.device.files.exists(path))) {
    await services.transfers.downloadFile(
      '/media/{mediaId}',
      { path: { mediaId } },
      path,
    );
  }
  return path;
}
