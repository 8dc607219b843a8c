import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type {
  TransferRequest,
  TransferResponse,
  Transfers,
  UploadRequest,
} from '../files';
import { prepareTargetPath, toAbsolutePath, toFileUri } from './paths';

const PROGRESS_INTERVAL_MS = 100;

/** Only frees an abandoned connection. The caller's `signal` decides when a transfer has stalled. */
const SOCKET_TIMEOUT_MS = 120_000;

export const transfers: Transfers = {
  download: downloadToFile,
  upload: uploadFromFile,
};

async function downloadToFile({
  url,
  headers,
  path,
  signal,
  onProgress,
}: TransferRequest): Promise<TransferResponse> {
  const toFile = await prepareTargetPath(path);
  assertNotAborted(signal, url);

  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      // iOS would otherwise keep a second copy in its URL cache, which log-out does not clear.
      cacheable: false,
      connectionTimeout: SOCKET_TIMEOUT_MS,
      readTimeout: SOCKET_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(getCompletedFraction(bytesWritten, contentLength)),
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: () => reject(new Error(`download of ${url} was interrupted`)),
    });
    promise.then(
      ({ statusCode, body }) =>
        resolve({ status: statusCode, body: body ?? '' }),
      reject,
    );
    signal.addEventListener('abort', () => {
      stopDownload(jobId);
      // Android notices the stop only when more bytes arrive, so do not wait for `promise`.
      reject(createAbortError(url));
    });
  });
}

/** Uses XMLHttpRequest, because the Android uploader of react-native-fs ignores `stopUpload`. */
async function uploadFromFile({
  url,
  headers,
  path,
  fileName,
  mimeType,
  signal,
  onProgress,
}: UploadRequest): Promise<TransferResponse> {
  assertNotAborted(signal, url);
  const form = new FormData();
  form.append('file', {
    uri: toFileUri(toAbsolutePath(path)),
    name: fileName,
    type: mimeType,
  });

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress(getCompletedFraction(loaded, total));
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = request.ontimeout = () =>
      reject(new Error(`upload of ${path} to ${url} failed`));
    signal.addEventListener('abort', () => {
      request.abort();
      reject(createAbortError(url));
    });
    request.send(form);
  });
}

/** `totalBytes` is -1 when there is no Content-Length. The fraction then stays at 0. */
function getCompletedFraction(
  transferredBytes: number,
  totalBytes: number,
): number {
  return totalBytes > 0 ? Math.min(transferredBytes / totalBytes, 1) : 0;
}

function assertNotAborted(signal: AbortSignal, url: string): void {
  if (signal.aborted) {
    throw createAbortError(url);
  }
}

function createAbortError(url: string): Error {
  return new Error(`request to ${url} was aborted`);
}
