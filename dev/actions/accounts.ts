import axios from 'axios';
import { createApiClient } from '../../src/services/api/client';
import { createResponseError } from '../../src/services/api/errors';
import type { ApiClient, Schemas } from '../../src/services/api/types';
import { TokenManager } from '../../src/services/auth/TokenManager';
import { createLogin } from '../backend/control';
import type { BackendUrls } from '../backend/startBackend';
import { createMemoryStore } from '../device/createMemoryStore';
import { createSecureStorage } from '../device/createSecureStorage';

/** A logged-in user who acts through the real API, for sample data, tests and benchmarks. */
export interface ApiUser {
  id: string;
  fullName: string;
  mobile: string;
  api: ApiClient;
  tokens: TokenManager;
  uploadMedia(mediaId: string, content: Uint8Array): Promise<void>;
}

export async function createUser(
  backend: BackendUrls,
  profile: Schemas['UpdateProfileRequest'],
): Promise<ApiUser> {
  const login = await createLogin(backend, profile.mobile);
  return createUserFromLogin(backend.apiUrl, login, profile);
}

export async function createUserFromLogin(
  apiUrl: string,
  login: Schemas['Login'],
  profile: Schemas['UpdateProfileRequest'],
): Promise<ApiUser> {
  const tokens = new TokenManager({
    userId: login.user.id,
    secureStorage: createSecureStorage(createMemoryStore()),
    clock: Date,
    publicApi: createApiClient(apiUrl),
  });
  await tokens.saveTokens(login.tokens);
  const api = createApiClient(apiUrl, tokens.authorize);
  await api.put('/me', { body: profile });

  function uploadMedia(mediaId: string, content: Uint8Array) {
    return tokens.authorize(async headers => {
      const form = new FormData();
      form.append('file', new Blob([new Uint8Array(content)]));
      const { status, data } = await axios.post<unknown>(
        `${apiUrl}/media?id=${mediaId}`,
        form,
        { headers, validateStatus: null },
      );
      if (status !== 200) {
        throw createResponseError(status, data);
      }
    });
  }

  return {
    id: login.user.id,
    fullName: profile.fullName,
    mobile: profile.mobile,
    api,
    tokens,
    uploadMedia,
  };
}
