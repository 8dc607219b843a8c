import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { createRecordId } from '../../utils/ids';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { useSession } from '../session/SessionContext';
import type { UserServices } from '../session/UserServices';
import { useOutboxItems } from '../sync/useOutboxItems';
import { applyUnsentSignIns } from './attendeeSignIns';
import { buildBoardQuery, type Board } from './boardQueries';
import { BoardSocket, type SocketStatus } from './BoardSocket';

/** Keeps the saved list's time current while nothing changes, for when the signal goes. */
const CONNECTED_POLL_INTERVAL_MS = MINUTE_MS;
/** Some networks pass HTTP and block WebSockets. */
const DISCONNECTED_POLL_INTERVAL_MS = 15 * SECOND_MS;

export type LiveBoard = ReturnType<typeof useLiveBoard>;

/** The site's board, with the sign-ins that are waiting in this phone's outbox. */
export function useBoardQuery(
  siteId: string,
  refetchInterval: number | false = false,
) {
  const outboxItems = useOutboxItems();
  return useQuery({
    ...buildBoardQuery(useSession().api, siteId),
    select: useCallback(
      (board: Board) => applyUnsentSignIns(board, siteId, outboxItems),
      [siteId, outboxItems],
    ),
    refetchInterval,
  });
}

/** The site's board, updated over a socket for as long as the screen is visible. */
export function useLiveBoard(siteId: string) {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const socketStatus = useBoardSocket(siteId, isOnline && isVisible);
  const pollIntervalMs =
    socketStatus === 'connected'
      ? CONNECTED_POLL_INTERVAL_MS
      : DISCONNECTED_POLL_INTERVAL_MS;
  const query = useBoardQuery(siteId, isVisible && pollIntervalMs);
  const status: SocketStatus =
    isOnline && !query.error ? socketStatus : 'disconnected';
  return { query, status };
}

export function useSendReminder(siteId: string) {
  const session = useSession();
  return useMutation({
    mutationFn: (attendanceId: string) =>
      session.api.post('/attendance/{attendanceId}/sms', {
        path: { attendanceId },
        body: { id: createRecordId() },
      }),
    // Not awaited: offline, a refetch waits for signal and would hide the error until then.
    onSettled: () => void refetchBoard(session, siteId),
  });
}

function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return isFocused && isInForeground;
}

function useBoardSocket(siteId: string, isEnabled: boolean): SocketStatus {
  const session = useSession();
  const [status, setStatus] = useState<SocketStatus>('connecting');

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const socket = new BoardSocket({
      apiUrl: session.device.config.apiUrl,
      siteId,
      tokens: session.tokens,
      // Restarting the request on each message would starve a slow connection at the morning rush.
      onBoardChange: coalesceCalls(() => refetchBoard(session, siteId)),
      onStatusChange: setStatus,
    });
    socket.connect();
    return () => {
      socket.close();
      setStatus('connecting');
    };
  }, [session, siteId, isEnabled]);

  return status;
}

async function refetchBoard(
  { api, queryClient }: UserServices,
  siteId: string,
): Promise<void> {
  const { queryKey } = buildBoardQuery(api, siteId);
  // A request that is already in flight may predate the change, so a new one follows it.
  await queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ queryKey });
}
