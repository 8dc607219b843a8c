import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, SkeletonList } from '../../components';
import { useDevice } from '../../device';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/api/describeError';
import { isRefusal, NetworkError } from '../../services/api/errors';
import { formatRecentTime } from '../../utils/time';

type QueryState<Data> = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'failureReason' | 'isPaused'
> & {
  data: Data | undefined;
  refetch(): unknown;
};

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Such as "Can’t load reports". */
  errorTitle: string;
  skeleton?: ReactNode;
  /** Pass false when the screen states the age of its data in its own way. */
  showsDataAge?: boolean;
  /** The zone in which the age is stated. Defaults to the phone's. */
  timeZone?: string;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, error and offline states. Only a refusal hides saved data. */
export function QueryContent<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonList />,
  showsDataAge = true,
  timeZone,
  children,
}: QueryContentProps<Data>) {
  // Offline, a query waits between attempts instead of failing.
  const error = query.isPaused ? query.failureReason : query.error;
  if (query.data === undefined || isRefusal(error)) {
    return error ? (
      <LoadError title={errorTitle} error={error} onRetry={query.refetch} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {showsDataAge && <DataAgeBanner query={query} timeZone={timeZone} />}
      {children(query.data)}
    </>
  );
}

function LoadError({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: Error;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const presentation =
    error instanceof NetworkError
      ? ({
          icon: CloudOff,
          tone: 'info',
          message: t('common.offlineNothingSaved'),
        } as const)
      : ({
          icon: TriangleAlert,
          tone: 'danger',
          message: describeError(error),
        } as const);
  return (
    <EmptyState title={title} {...presentation}>
      <Button
        variant="secondary"
        size="medium"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}

/** States how old the saved data is, while it cannot be refreshed. */
export function DataAgeBanner({
  query,
  timeZone,
}: {
  query: QueryState<unknown>;
  timeZone?: string;
}) {
  const { t } = useTranslation();
  const { clock, locale } = useDevice();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) {
    return null;
  }
  const time = formatRecentTime(
    query.dataUpdatedAt,
    timeZone ?? locale.getTimeZone(),
    clock.now(),
  );
  return (
    <Banner
      tone="info"
      icon={CloudOff}
      message={t(
        isOnline ? 'common.refreshFailedSince' : 'common.offlineSince',
        { time },
      )}
    />
  );
}
