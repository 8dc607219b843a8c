/** Replaces the global `WebSocket`. Returns the list to which each new socket is added. */
export function installFakeWebSocket() {
  const sockets: FakeWebSocket[] = [];

  class FakeWebSocket {
    onopen: (() => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;
    onclose: ((event: { code: number }) => void) | null = null;
    readonly sentMessages: string[] = [];
    isClosed = false;

    constructor(readonly url: string) {
      sockets.push(this);
    }

    send(message: string) {
      this.sentMessages.push(message);
    }

    close() {
      this.isClosed = true;
    }
  }

  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  return sockets;
}
