import type { Schemas } from './types';

export type ErrorBody = Schemas['ErrorResponse'];

const RETRYABLE_STATUSES = [401, 408, 429];

/** An error response that the API itself wrote. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(`${status} ${body.code}: ${body.message}`);
  }
}

/** No response from the API: no connection, a timeout, or a page from a proxy or captive portal. */
export class NetworkError extends Error {}

export function createResponseError(
  status: number,
  body: unknown,
  retryAfterHeader?: unknown,
): Error {
  return isErrorBody(body)
    ? new ApiError(status, body, Number(retryAfterHeader) || undefined)
    : new NetworkError(`response with status ${status} is not from the API`);
}

/** Whether the API has refused the request, so that repeating it would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

export function hasErrorCode(
  error: unknown,
  code: Schemas['ErrorCode'],
): boolean {
  return error instanceof ApiError && error.body.code === code;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'message' in body &&
    'code' in body &&
    typeof body.code === 'string'
  );
}
