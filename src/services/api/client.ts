import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { createResponseError, NetworkError } from './errors';
import type { ApiClient, Method } from './types';
import { buildUrl, type UrlParameters } from './urls';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Runs `send` with the headers that authenticate a request. It may run `send` again. */
export type Authorize = <Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

export function createApiClient(
  apiUrl: string,
  authorize: Authorize = send => send({}),
): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function bindMethod(method: Method) {
    return (path: string, options: UrlParameters & { body?: unknown } = {}) =>
      authorize(headers =>
        sendRequest(http, {
          method,
          url: buildUrl(path, options),
          headers,
          data: options.body,
        }),
      );
  }

  // The generated schema describes each body; nothing validates it at run time.
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}

async function sendRequest(
  http: AxiosInstance,
  request: AxiosRequestConfig,
): Promise<unknown> {
  const { status, data, headers } = await http
    .request<unknown>(request)
    .catch((error: unknown) => {
      throw new NetworkError(
        `${request.method} ${request.url} failed: ${String(error)}`,
      );
    });
  if (status === 204) {
    return undefined;
  }
  // A captive portal answers 200 too, with HTML that axios leaves as a string.
  if (status === 200 && typeof data === 'object') {
    return data;
  }
  throw createResponseError(status, data, headers['retry-after']);
}
