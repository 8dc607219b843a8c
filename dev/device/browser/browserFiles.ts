import type { FileSystem } from '../../../src/device';

/** Files live in the browser's Cache Storage, keyed by path. */
const openCache = () => caches.open('files');

const toCacheKey = (path: string) => `/file?path=${encodeURIComponent(path)}`;

export async function readBlob(path: string): Promise<Blob> {
  const response = await (await openCache()).match(toCacheKey(path));
  if (!response) {
    throw new Error(`no file at ${path}`);
  }
  return response.blob();
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(toCacheKey(path), new Response(blob));
}

async function listPathsUnder(directory: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(request => new URL(request.url).searchParams.get('path') ?? '')
    .filter(path => path.startsWith(`${directory}/`));
}

export const browserFiles: FileSystem = {
  getUri: async path => URL.createObjectURL(await readBlob(path)),
  exists: async path =>
    Boolean(await (await openCache()).match(toCacheKey(path))),
  writeBase64: (path, base64) =>
    writeBlob(
      path,
      new Blob([
        Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
      ]),
    ),
  copy: async (sourcePath, targetPath) =>
    writeBlob(targetPath, await readBlob(sourcePath)),
  async move(sourcePath, targetPath) {
    await browserFiles.copy(sourcePath, targetPath);
    await browserFiles.remove(sourcePath);
  },
  async remove(path) {
    const cache = await openCache();
    const paths = [path, ...(await listPathsUnder(path))];
    await Promise.all(
      paths.map(removedPath => cache.delete(toCacheKey(removedPath))),
    );
  },
  async listFiles(directory) {
    const files = (await listPathsUnder(directory))
      .map(path => ({ path, name: path.slice(directory.length + 1) }))
      .filter(({ name }) => !name.includes('/'));
    return Promise.all(
      files.map(async file => ({
        ...file,
        sizeBytes: (await readBlob(file.path)).size,
      })),
    );
  },
};
