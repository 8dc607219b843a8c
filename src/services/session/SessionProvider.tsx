import { QueryClientProvider } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { loggedOut } from '../../redux/authSlice';
import { useStoreSelector } from '../../redux/store';
import { openSession } from './openSession';
import { createQueryClient } from './queryClient';
import { SessionContext } from './SessionContext';
import { useQueryManagers } from './useQueryManagers';

/** Provides a query client and, while a user is logged in, that user's session. */
export function SessionProvider({ children }: PropsWithChildren) {
  const userId = useStoreSelector(state => state.auth.userId);
  const [anonymousQueryClient] = useState(createQueryClient);
  useQueryManagers();
  return userId === null ? (
    <QueryClientProvider client={anonymousQueryClient}>
      {children}
    </QueryClientProvider>
  ) : (
    <UserSessionProvider key={userId} userId={userId}>
      {children}
    </UserSessionProvider>
  );
}

function UserSessionProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>) {
  const device = useDevice();
  const dispatch = useDispatch();
  const session = useAsyncValue(
    useCallback(
      () => openSession(device, userId, () => dispatch(loggedOut())),
      [device, userId, dispatch],
    ),
  );
  useEffect(() => session?.start(), [session]);

  return (
    session && (
      <SessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    )
  );
}
