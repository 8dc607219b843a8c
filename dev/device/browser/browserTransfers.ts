import type { TransferRequest, Transfers } from '../../../src/device';
import { readBlob, writeBlob } from './browserFiles';

export const browserTransfers: Transfers = {
  async download(request) {
    const { status, blob } = await sendRequest('GET', request);
    if (status !== 200) {
      return { status, body: await blob.text() };
    }
    await writeBlob(request.path, blob);
    return { status, body: '' };
  },
  async upload(request) {
    const form = new FormData();
    form.append(
      'file',
      new File([await readBlob(request.path)], request.fileName, {
        type: request.mimeType,
      }),
    );
    const { status, blob } = await sendRequest('POST', request, form);
    return { status, body: await blob.text() };
  },
};

function sendRequest(
  method: string,
  { url, headers, signal, onProgress }: TransferRequest,
  form?: FormData,
) {
  return new Promise<{ status: number; blob: Blob }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    (form ? request.upload : request).onprogress = ({
      loaded,
      total,
    }: ProgressEvent) => onProgress(total ? loaded / total : 0);
    request.onload = () =>
      resolve({ status: request.status, blob: request.response as Blob });
    request.onerror = request.onabort = () =>
      reject(new Error(`${method} ${url} did not complete`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
