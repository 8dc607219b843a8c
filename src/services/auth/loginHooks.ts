import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../device';
import { loggedIn } from '../../redux/authSlice';
import { createApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { TokenManager } from './TokenManager';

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
