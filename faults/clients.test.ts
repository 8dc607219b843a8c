import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import WebSocket from 'ws';
import { ProductionServer } from './support/ProductionServer';
import { buildVisitorSignIn, createManagedSite } from './support/workload';

/** Longer than the socket's heartbeat interval and its pong timeout together. */
const STALL_SECONDS = 70;

async function waitUntil(isConditionMet) {
  const signal = AbortSignal.timeout(20_000);
  while (!isConditionMet()) {
    await setTimeout(20, undefined, { signal });
  }
}

test('an upload that is cut off leaves no row and no file', async context => {
  const server = await ProductionServer.create(context);
  const { manager } = await createManagedSite(server);
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await manager.tokens.getAccessToken()}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': 4_000_000,
    },
  }).on('error', () => undefined);
  upload.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\n%PDF-1.7',
  );
  upload.write(Buffer.alloc(2_000_000));
  await waitUntil(() => server.listFiles('tmp').length === 1);

  upload.destroy();

  await waitUntil(() => server.listFiles('tmp').length === 0);
  assert.deepEqual(server.listFiles('media'), []);
  assert.deepEqual(server.queryColumn('SELECT hex(id) FROM media'), []);
});

test('a WebSocket client that stops reading is dropped while sign-ins go on', async context => {
  const server = await ProductionServer.create(context);
  const { manager, site } = await createManagedSite(server);
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/sites/${site.id}/board/socket`,
  );
  await once(socket, 'open');
  socket.send(await manager.tokens.getAccessToken());
  await once(socket, 'message');

  socket.pause();
  for (let second = 0; second < STALL_SECONDS; second++) {
    await manager.api.post('/attendance', { body: buildVisitorSignIn(site) });
    await setTimeout(1000);
  }
  socket.resume();

  await assert.doesNotReject(
    once(socket, 'close', { signal: AbortSignal.timeout(5000) }),
  );
});
