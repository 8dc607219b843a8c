import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMediaId } from '../src/utils/ids';
import { ProductionServer } from './support/ProductionServer';
import {
  assertDataIsIntact,
  buildVisitorSignIn,
  createManagedSite,
} from './support/workload';

/** More than enough to fill a write-ahead log of 2 MiB. */
const SIGN_IN_COUNT = 300;

async function createServerWithSmallDisk(context) {
  const server = await ProductionServer.create(context);
  const managedSite = await createManagedSite(server);
  await server.kill();
  await server.start({ maxFileKibibytes: '2048' });
  return { server, ...managedSite };
}

test('an upload that cannot be written is refused and leaves nothing behind', async context => {
  const { server, manager } = await createServerWithSmallDisk(context);

  const upload = manager.uploadMedia(
    createMediaId(),
    new Uint8Array(2 * 1024 * 1024 + 1),
  );

  await assert.rejects(upload, { status: 500 });
  assert.deepEqual(server.queryColumn('SELECT hex(id) FROM media'), []);
  assert.deepEqual(server.listFiles('tmp'), []);
});

test('only the sign-ins that were written are acknowledged', async context => {
  const { server, manager, site } = await createServerWithSmallDisk(context);

  const results = await Promise.allSettled(
    Array.from({ length: SIGN_IN_COUNT }, () =>
      manager.api.post('/attendance', { body: buildVisitorSignIn(site) }),
    ),
  );
  await server.kill();
  await server.start();

  const visitorNames = results.flatMap(result => result.value?.fullName ?? []);
  assert.deepEqual(
    new Set(results.map(result => result.reason?.status ?? 200)),
    new Set([200, 500]),
  );
  assertDataIsIntact(server, { visitorNames, inductionIds: [] });
});
