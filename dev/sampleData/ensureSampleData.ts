import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import moment from 'moment-timezone';
import { MINUTE_MS } from '../../src/utils/time';
import { createUser } from '../actions/accounts';
import { readInbox, setServerTime } from '../backend/control';
import { startBackend, type BackendUrls } from '../backend/startBackend';
import { testLogins } from '../testLogins';
import { createSampleAttendance } from './createSampleAttendance';
import { createSampleSite } from './createSampleSite';
import { sampleSites } from './sampleSites';

const POLL_INTERVAL_MS = 250;
const REPORT_TIMEOUT_MS = 3 * MINUTE_MS;

/** Creates `dataDirectory` with the sample data, through the real API, unless it exists. */
export async function ensureSampleData(dataDirectory: string): Promise<void> {
  if (existsSync(dataDirectory)) {
    return;
  }
  console.log(
    'Creating the sample data. This happens once, and takes about a minute.',
  );
  const incompleteDirectory = `${dataDirectory}.incomplete`;
  await rm(incompleteDirectory, { recursive: true, force: true });
  const backend = await startBackend({
    dataDirectory: incompleteDirectory,
    logFilter: 'error',
  });
  await createSampleData(backend, Date.now());
  await backend.stop();
  await rename(incompleteDirectory, dataDirectory);
}

async function createSampleData(
  backend: BackendUrls,
  now: number,
): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const openedAt = moment
    .tz(now, timeZone)
    .subtract(6, 'weeks')
    .startOf('isoWeek')
    .hour(8)
    .valueOf();
  await setServerTime(backend, openedAt);
  await createUser(backend, testLogins.newWorker);
  const manager = await createUser(backend, testLogins.manager);
  const context = { backend, manager, timeZone, openedAt, now };

  const workers = [];
  for (const sampleSite of sampleSites) {
    workers.push(...(await createSampleSite(context, sampleSite)));
  }
  await setServerTime(backend, openedAt + 2 * MINUTE_MS);
  await waitForReports(backend, workers.length + sampleSites.length);

  for (const worker of workers) {
    await createSampleAttendance(context, worker);
  }
}

async function waitForReports(
  backend: BackendUrls,
  expectedCount: number,
): Promise<void> {
  const signal = AbortSignal.timeout(REPORT_TIMEOUT_MS);
  while ((await readInbox(backend)).emails.length < expectedCount) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
