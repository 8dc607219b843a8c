import { useQuery } from '@tanstack/react-query';
import { transientQueryOptions } from '../session/queryClient';
import { useSession } from '../session/SessionContext';
import { cacheImage } from './imageCache';

/** An image on the server, or a file on this phone. */
export type ImageSource = { mediaId: string } | { path: string };

/** Resolves `source` to a URI that `Image` can load. A downloaded image stays available offline. */
export function useImageUri(source: ImageSource) {
  const session = useSession();
  return useQuery({
    ...transientQueryOptions,
    queryKey: ['imageUri', source],
    staleTime: Infinity,
    async queryFn() {
      const path =
        'path' in source
          ? source.path
          : await cacheImage(session, source.mediaId);
      return session.device.files.getUri(path);
    },
  });
}
