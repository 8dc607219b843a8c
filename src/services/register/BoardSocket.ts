import { SECOND_MS } from '../../utils/time';
import type { TokenManager } from '../auth/TokenManager';

/** The server sends a message at least every 15 seconds. */
const SILENCE_TIMEOUT_MS = 35 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FORBIDDEN_CLOSE_CODE = 4403;

export type SocketStatus = 'connecting' | 'connected' | 'disconnected';

interface BoardSocketOptions {
  apiUrl: string;
  siteId: string;
  tokens: Pick<TokenManager, 'getAccessToken' | 'replaceAccessToken'>;
  /** Called on each connection too, since the board may have changed before it. */
  onBoardChange(): void;
  onStatusChange(status: SocketStatus): void;
}

/** Listens for changes to a site's board, and reconnects with back-off until it is closed. */
export class BoardSocket {
  private socket: WebSocket | null = null;
  /** The silence timeout while there is a socket, and the reconnect delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private refusedToken: string | null = null;
  private isClosed = false;

  constructor(private readonly options: BoardSocketOptions) {}

  async connect(): Promise<void> {
    const { tokens } = this.options;
    try {
      const accessToken = await (this.refusedToken
        ? tokens.replaceAccessToken(this.refusedToken)
        : tokens.getAccessToken());
      this.refusedToken = null;
      if (!this.isClosed) {
        this.openSocket(accessToken);
      }
    } catch {
      this.scheduleReconnect();
    }
  }

  close(): void {
    this.isClosed = true;
    this.discardSocket();
  }

  private openSocket(accessToken: string): void {
    const { apiUrl, siteId } = this.options;
    const socket = new WebSocket(
      `${apiUrl.replace(/^http/, 'ws')}/sites/${siteId}/board/socket`,
    );
    socket.onopen = () => socket.send(accessToken);
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = ({ code }) => this.handleClose(code, accessToken);
    this.socket = socket;
    this.restartSilenceTimer();
  }

  private handleMessage(message: unknown): void {
    this.failureCount = 0;
    this.restartSilenceTimer();
    this.options.onStatusChange('connected');
    if (message === 'changed') {
      this.options.onBoardChange();
    }
  }

  private handleClose(code: number | undefined, accessToken: string): void {
    if (code === FORBIDDEN_CLOSE_CODE) {
      this.close();
      this.options.onStatusChange('disconnected');
      // The refetch is refused too, which takes the saved list off the screen.
      this.options.onBoardChange();
      return;
    }
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.refusedToken = accessToken;
    }
    this.scheduleReconnect();
  }

  /** A phone that loses signal gets no close event, so silence is the only sign. */
  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.discardSocket();
    if (this.isClosed) {
      return;
    }
    // Each token expiry closes the socket once, so only a second failure counts as disconnected.
    this.options.onStatusChange(
      this.failureCount === 0 ? 'connecting' : 'disconnected',
    );
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), delayMs);
  }

  private discardSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }
}
