import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { CODE_LENGTH } from '../../../components';
import { NetworkError } from '../../../services/api/errors';
import { useSession } from '../../../services/session/SessionContext';
import {
  buildSiteLookupQuery,
  pendingSiteCodeKey,
} from '../../../services/sites/siteLookup';

/** Looks the code up once it is complete. Offline, the code is stored and Home goes on retrying it. */
export function useSiteLookup(initialCode: string | undefined) {
  const session = useSession();
  const { durableStore } = session;
  const [code, setCode] = useState(
    initialCode ?? durableStore.get(pendingSiteCodeKey) ?? '',
  );
  const isComplete = code.length === CODE_LENGTH;
  const query = useQuery({
    ...buildSiteLookupQuery(session, code),
    enabled: isComplete,
  });

  const pendingCode = isComplete && query.isPending ? code : null;
  useEffect(
    () => durableStore.set(pendingSiteCodeKey, pendingCode),
    [durableStore, pendingCode],
  );

  return {
    code,
    setCode,
    isComplete,
    site: query.data,
    error: query.error,
    isOffline: query.failureReason instanceof NetworkError,
    isLoading: query.isFetching,
    retry: query.refetch,
  };
}
