import { installFakeWebSocket } from '../../dev/testing/fakeWebSocket';
import { BoardSocket } from '../../src/services/register/BoardSocket';

async function connectSocket() {
  const sockets = installFakeWebSocket();
  const listeners = { onBoardChange: jest.fn(), onStatusChange: jest.fn() };
  const boardSocket = new BoardSocket({
    ...listeners,
    apiUrl: 'https://api.test',
    siteId: 'site-1',
    tokens: {
      getAccessToken: async () => 'token-1',
      replaceAccessToken: async () => 'token-2',
    },
  });
  await boardSocket.connect();
  return { ...listeners, sockets, boardSocket };
}

it('sends the token as the first message, and not in the URL', async () => {
  const { sockets } = await connectSocket();

  sockets[0].onopen();

  expect(sockets[0]).toMatchObject({
    url: 'wss://api.test/sites/site-1/board/socket',
    sentMessages: ['token-1'],
  });
});

it('reports no change for a heartbeat', async () => {
  const { sockets, onBoardChange } = await connectSocket();

  sockets[0].onmessage({ data: 'heartbeat' });

  expect(onBoardChange).not.toHaveBeenCalled();
});

it('reconnects with a new token when the old one is refused', async () => {
  const { sockets } = await connectSocket();

  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();

  expect(sockets[1].sentMessages).toEqual(['token-2']);
});

it('doubles the delay after a second failure', async () => {
  const { sockets } = await connectSocket();
  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  sockets[1].onclose({ code: 1006 });

  await jest.advanceTimersByTimeAsync(1999);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(1);
  expect(sockets).toHaveLength(3);
});

it('replaces a socket that has gone silent', async () => {
  const { sockets } = await connectSocket();

  await jest.advanceTimersByTimeAsync(36_000);

  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

it('stops when the user no longer manages the site', async () => {
  const { sockets } = await connectSocket();

  sockets[0].onclose({ code: 4403 });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});

it('does not reconnect once it is closed', async () => {
  const { sockets, boardSocket } = await connectSocket();
  sockets[0].onclose({ code: 1006 });

  boardSocket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
