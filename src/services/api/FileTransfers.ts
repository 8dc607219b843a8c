import type { Device, TransferRequest, TransferResponse } from '../../device';
import { createRecordId } from '../../utils/ids';
import { REQUEST_TIMEOUT_MS, type Authorize } from './client';
import { createResponseError, NetworkError } from './errors';
import type { PathWith, RequestOptions } from './types';
import { buildUrl, type UrlParameters } from './urls';

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
  /** Replaces the timeout until the first progress, for a file that the server must first write. */
  startTimeoutMs?: number;
}

export interface MediaUpload {
  mediaId: string;
  path: string;
  mimeType: string;
}

/** Authenticated uploads and downloads. Each times out after 15 s without progress. */
export class FileTransfers {
  constructor(
    private readonly device: Device,
    private readonly authorize: Authorize,
    private readonly temporaryDirectory: string,
  ) {}

  /** `targetPath` is written only once the whole response has arrived. */
  async downloadFile<Path extends PathWith<'get'>>(
    apiPath: Path,
    parameters: RequestOptions<'get', Path> & UrlParameters,
    targetPath: string,
    options: TransferOptions = {},
  ): Promise<void> {
    const { files, transfers } = this.device;
    const path = `${this.temporaryDirectory}/${createRecordId()}`;
    try {
      await this.runTransfer(buildUrl(apiPath, parameters), options, request =>
        transfers.download({ ...request, path }),
      );
      await files.move(path, targetPath);
    } finally {
      await files.remove(path);
    }
  }

  async uploadMedia(
    { mediaId, path, mimeType }: MediaUpload,
    options: TransferOptions = {},
  ): Promise<void> {
    const body = await this.runTransfer(
      buildUrl('/media', { query: { id: mediaId } }),
      options,
      request =>
        this.device.transfers.upload({
          ...request,
          path,
          mimeType,
          fileName: mediaId,
        }),
    );
    if (parseJson(body) === undefined) {
      throw new NetworkError(
        `response to the upload of ${mediaId} is not from the API`,
      );
    }
  }

  private runTransfer(
    relativeUrl: string,
    options: TransferOptions,
    transfer: (
      request: Omit<TransferRequest, 'path'>,
    ) => Promise<TransferResponse>,
  ): Promise<string> {
    const url = this.device.config.apiUrl + relativeUrl;
    return this.authorize(async headers => {
      const { status, body } = await runWithStallTimeout(options, controls =>
        transfer({ url, headers, ...controls }),
      );
      if (status !== 200) {
        throw createResponseError(status, parseJson(body));
      }
      return body;
    });
  }
}

async function runWithStallTimeout(
  { signal, onProgress, startTimeoutMs = REQUEST_TIMEOUT_MS }: TransferOptions,
  transfer: (
    controls: Pick<TransferRequest, 'signal' | 'onProgress'>,
  ) => Promise<TransferResponse>,
): Promise<TransferResponse> {
  if (signal?.aborted) {
    throw new NetworkError('transfer was aborted before it started');
  }
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, startTimeoutMs);
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw new NetworkError(`transfer failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
