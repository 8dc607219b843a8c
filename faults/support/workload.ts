import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { createUserFromLogin } from '../../dev/actions/accounts';
import { completeInduction } from '../../dev/actions/inductions';
import { createSite } from '../../dev/actions/sites';
import { testLogins } from '../../dev/testLogins';
import { createApiClient } from '../../src/services/api/client';
import { ApiError } from '../../src/services/api/errors';
import { createRecordId } from '../../src/utils/ids';

const RETRY_DELAY_MS = 10;
const INDUCTION_INTERVAL_MS = 200;

/** Logs in with a code from a real e-mail, and creates a site. */
export async function createManagedSite(server) {
  const api = createApiClient(server.url);
  const contact = 'sam@example.com';
  await api.post('/auth/code', { body: { contact } });
  const [, code] = server.emails.at(-1).match(/^Subject: (\d{6})/m);
  const login = await api.post('/auth/verify', { body: { contact, code } });
  const manager = await createUserFromLogin(server.url, login, {
    ...testLogins.manager,
    email: contact,
  });
  return { manager, site: await createSite(manager) };
}

export function buildVisitorSignIn(site) {
  const id = createRecordId();
  const now = new Date().toISOString();
  const attendee = {
    kind: 'visitor',
    fullName: `Visitor ${id}`,
    company: 'Metro Timber',
  };
  return {
    id,
    siteId: site.id,
    reason: 'Delivery',
    arrivedAt: now,
    sentAt: now,
    attendee,
  };
}

/** Sends sign-ins and inductions until it is stopped. `stop` resolves to the acknowledged ones. */
export function startWorkload({ manager, site }) {
  const acknowledged = { visitorNames: [], inductionIds: [] };
  let isRunning = true;

  async function sendSignIns() {
    while (isRunning) {
      const body = buildVisitorSignIn(site);
      const attendance = await retryUntilAnswered(() =>
        manager.api.post('/attendance', { body }),
      );
      acknowledged.visitorNames.push(attendance.fullName);
    }
  }

  async function sendInductions() {
    while (isRunning) {
      const induction = await retryUntilAnswered(() =>
        inductAtNewSite(manager),
      );
      acknowledged.inductionIds.push(induction.id);
      await setTimeout(INDUCTION_INTERVAL_MS);
    }
  }

  const senders = Promise.all([sendSignIns(), sendSignIns(), sendInductions()]);
  return {
    async stop() {
      isRunning = false;
      await senders;
      return acknowledged;
    },
    copyAcknowledged: () => structuredClone(acknowledged),
  };
}

/** Each site has its own address, because a killed attempt counts against its address's limit. */
async function inductAtNewSite(manager) {
  const site = await createSite(manager, {
    reportEmail: `${createRecordId()}@example.com`,
  });
  return completeInduction(manager, site, { now: Date.now() });
}

async function retryUntilAnswered(send) {
  for (;;) {
    try {
      return await send();
    } catch (error) {
      if (error instanceof ApiError) {
        throw error;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

const removeHyphens = id => id.replaceAll('-', '');

export function assertDataIsIntact(server, { visitorNames, inductionIds }) {
  assert.deepEqual(server.queryColumn('PRAGMA integrity_check'), ['ok']);
  assert.deepEqual(server.queryColumn('PRAGMA foreign_key_check'), []);

  const storedNames = server.queryColumn(
    'SELECT full_name FROM attendance JOIN attendance_events ON attendance_id = attendance.id',
  );
  assert.equal(
    new Set(storedNames).size,
    storedNames.length,
    'a sign-in is stored twice',
  );
  assertIncludesAll(storedNames, visitorNames);

  const reportedIds = server.queryColumn(
    'SELECT lower(hex(induction_id)) FROM reports',
  );
  assertIncludesAll(reportedIds, inductionIds.map(removeHyphens));

  const mediaIds = server.queryColumn(
    'SELECT lower(hex(id)) FROM media WHERE stored_at IS NOT NULL',
  );
  assertIncludesAll(server.listFiles('media').map(removeHyphens), mediaIds);
}

function assertIncludesAll(actualValues, expectedValues) {
  const actualSet = new Set(actualValues);
  assert.deepEqual(
    expectedValues.filter(value => !actualSet.has(value)),
    [],
  );
}
