import type { Clock, SecureStorage } from '../../device';
import type { Authorize } from '../api/client';
import { ApiError, hasErrorCode } from '../api/errors';
import type { ApiClient, Schemas } from '../api/types';

/** A minute short of the token's lifetime, so that a large upload rarely has to be sent twice. */
const MAX_ACCESS_TOKEN_AGE_MS = 14 * 60_000;

type StoredTokens = Schemas['Tokens'] & { receivedAt: number };

interface TokenManagerOptions {
  userId: string;
  secureStorage: SecureStorage;
  clock: Clock;
  publicApi: ApiClient;
  /** Called when the tokens are gone or refused. A network failure never causes this. */
  onRevoked?(): void;
}

/** Keeps one user's tokens in the keychain, and refreshes them. */
export class TokenManager {
  private readonly storageKey: string;
  private tokens: StoredTokens | null = null;
  private activeRefresh: Promise<string> | null = null;

  constructor(private readonly options: TokenManagerOptions) {
    this.storageKey = `tokens.${options.userId}`;
  }

  authorize: Authorize = async send => {
    const accessToken = await this.getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      return send({
        Authorization: `Bearer ${await this.replaceAccessToken(accessToken)}`,
      });
    }
  };

  async getAccessToken(): Promise<string> {
    const { accessToken, receivedAt } = await this.loadTokens();
    const isFresh =
      Math.abs(this.options.clock.now() - receivedAt) < MAX_ACCESS_TOKEN_AGE_MS;
    return isFresh ? accessToken : this.replaceAccessToken(accessToken);
  }

  /** Resolves to a token other than `staleToken`. Concurrent callers share one refresh. */
  async replaceAccessToken(staleToken: string): Promise<string> {
    const { accessToken, refreshToken } = await this.loadTokens();
    if (accessToken !== staleToken) {
      return accessToken;
    }
    this.activeRefresh ??= this.refreshTokens(refreshToken).finally(() => {
      this.activeRefresh = null;
    });
    return this.activeRefresh;
  }

  async saveTokens(tokens: Schemas['Tokens']): Promise<void> {
    const storedTokens = { ...tokens, receivedAt: this.options.clock.now() };
    await this.options.secureStorage.setItem(
      this.storageKey,
      JSON.stringify(storedTokens),
    );
    this.tokens = storedTokens;
  }

  /** Removes the tokens from the phone and asks the server to revoke them, without waiting. */
  async revokeTokens(): Promise<void> {
    const tokens = await this.readStoredTokens();
    await this.options.secureStorage.removeItem(this.storageKey);
    this.tokens = null;
    if (tokens) {
      const body = { refreshToken: tokens.refreshToken };
      // Offline, the server keeps tokens of which no copy is left, until they expire.
      this.options.publicApi
        .post('/auth/logout', { body })
        .catch(() => undefined);
    }
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    try {
      const tokens = await this.options.publicApi.post('/auth/refresh', {
        body: { refreshToken },
      });
      await this.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        this.options.onRevoked?.();
      }
      throw error;
    }
  }

  private async loadTokens(): Promise<StoredTokens> {
    this.tokens ??= await this.readStoredTokens();
    if (!this.tokens) {
      this.options.onRevoked?.();
      throw new ApiError(401, {
        code: 'unauthenticated',
        message: `the keychain has no ${this.storageKey}`,
      });
    }
    return this.tokens;
  }

  private async readStoredTokens(): Promise<StoredTokens | null> {
    const json = await this.options.secureStorage.getItem(this.storageKey);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  }
}
