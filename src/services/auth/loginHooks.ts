import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import { loggedIn } from '../../redux/authSlice';
import { MINUTE_MS } from '../../utils/time';
import { createApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { TokenManager } from './TokenManager';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

function usePublicApi() {
  const { apiUrl } = useDevice().config;
  return useMemo(() => createApiClient(apiUrl), [apiUrl]);
}

/** True until the server says that it has no SMS sender. */
export function useIsSmsAvailable(): boolean {
  const publicApi = usePublicApi();
  const { data } = useQuery({
    queryKey: ['capabilities'],
    queryFn: () => publicApi.get('/capabilities'),
  });
  return data?.isSmsAvailable ?? true;
}

export function useSendCode() {
  const publicApi = usePublicApi();
  return useMutation({
    mutationFn: (contact: string) =>
      publicApi.post('/auth/code', { body: { contact } }),
  });
}

/** Like `useSendCode`, but a rate limit is no error while a code that this hook sent is unexpired. */
export function useEnsureCodeSent() {
  const { clock } = useDevice();
  const sendCode = useSendCode();
  const [expiryByContact] = useState(() => new Map<string, number>());
  return useMutation({
    async mutationFn(contact: string) {
      try {
        await sendCode.mutateAsync(contact);
        expiryByContact.set(contact, clock.now() + CODE_LIFETIME_MS);
      } catch (error) {
        const hasUnexpiredCode =
          clock.now() < (expiryByContact.get(contact) ?? 0);
        if (!hasUnexpiredCode || !hasErrorCode(error, 'rate_limited')) {
          throw error;
        }
      }
    },
  });
}

export function useLogIn() {
  const { secureStorage, clock } = useDevice();
  const publicApi = usePublicApi();
  const dispatch = useDispatch();
  return useMutation({
    async mutationFn(body: Schemas['VerifyCodeRequest']) {
      const { user, tokens } = await publicApi.post('/auth/verify', { body });
      await new TokenManager({
        userId: user.id,
        secureStorage,
        clock,
        publicApi,
      }).saveTokens(tokens);
      dispatch(loggedIn(user.id));
    },
  });
}
