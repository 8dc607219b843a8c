import { i18n } from '../../i18n';
import { formatDuration, MINUTE_MS } from '../../utils/time';
import { ApiError, NetworkError, type ErrorBody } from './errors';

const DEFAULT_RETRY_AFTER_SECONDS = 3600;

/** Puts any thrown value into users' words. No error gives undefined. */
export function describeError(error: Error): string;
export function describeError(error: unknown): string | undefined;
export function describeError(error: unknown): string | undefined {
  if (!error) {
    return undefined;
  }
  if (error instanceof ApiError) {
    return describeErrorBody(error.body, error.retryAfterSeconds);
  }
  return i18n.t(
    error instanceof NetworkError ? 'errors.offline' : 'errors.unexpected',
  );
}

export function describeErrorBody(
  { code, limit }: ErrorBody,
  retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS,
): string {
  return i18n.t(`errors.api.${code}`, {
    limit: limit?.toLocaleString(i18n.language) ?? '',
    delay: formatDelay(retryAfterSeconds),
    // A newer server may send a code that this version of the app does not know.
    defaultValue: i18n.t('errors.unexpected'),
  });
}

function formatDelay(seconds: number): string {
  return seconds < 60
    ? i18n.t('errors.seconds', { count: seconds })
    : formatDuration(Math.ceil(seconds / 60) * MINUTE_MS);
}
