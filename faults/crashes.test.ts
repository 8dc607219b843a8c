import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { ProductionServer } from './support/ProductionServer';
import {
  assertDataIsIntact,
  createManagedSite,
  startWorkload,
} from './support/workload';

const KILL_COUNT = 50;
/** A report's first attempt is one minute after its induction. */
const FIRST_REPORT_DELAY_MS = 61_000;

test('every acknowledged write survives 50 kills', async context => {
  const server = await ProductionServer.create(context);
  const workload = startWorkload(await createManagedSite(server));
  await setTimeout(FIRST_REPORT_DELAY_MS);
  const emailCountBeforeKills = server.emails.length;

  for (let index = 0; index < KILL_COUNT; index++) {
    await setTimeout(100 + index * 13);
    await server.kill();
    await server.start();
  }

  const acknowledged = await workload.stop();
  const reportCount = server.emails.length - emailCountBeforeKills;
  context.diagnostic(
    `${acknowledged.visitorNames.length} sign-ins, ${acknowledged.inductionIds.length} inductions, ${reportCount} reports`,
  );
  assert.ok(reportCount > 0, 'no report was sent between the kills');
  assertDataIsIntact(server, acknowledged);
});

test('a backup taken under load restores into an empty directory', async context => {
  const server = await ProductionServer.create(context);
  const workload = startWorkload(await createManagedSite(server));
  await setTimeout(3000);
  const acknowledgedBeforeBackup = workload.copyAcknowledged();
  const backupDirectory = path.join(server.rootDirectory, 'backup');
  await server.runCommand('backup', backupDirectory);
  await workload.stop();
  await server.kill();

  server.dataDirectory = path.join(server.rootDirectory, 'restored');
  await server.runCommand('restore', backupDirectory);
  await server.start();

  assert.ok(acknowledgedBeforeBackup.inductionIds.length > 0);
  assertDataIsIntact(server, acknowledgedBeforeBackup);
});
