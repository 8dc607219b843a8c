import { buildAttendance } from '../../dev/builders/attendance';
import { buildSite } from '../../dev/builders/sites';
import {
  buildOwnAttendanceQuery,
  listLoadedAttendance,
} from '../../src/services/attendance/attendanceQueries';
import { signInToSite } from '../../src/services/attendance/attendanceWrites';
import { openSession } from '../../src/services/session/openSession';
import { buildSitesQuery } from '../../src/services/sites/siteQueries';
import { advanceTime, startSession } from '../support/renderApp';

const RESPONSE_DELAY_MS = 100;

/** Loading the sites first starts the one second in which the cache's next save is throttled. */
async function startSignIn(responseDelayMs = RESPONSE_DELAY_MS) {
  const site = buildSite();
  const phone = await startSession({ sites: [site] });
  const { api, session, user } = phone;
  await session.queryClient.prefetchQuery(buildSitesQuery(session.api));
  api.respondTo('post', '/attendance', async ({ body }) => {
    await new Promise(resolve => setTimeout(resolve, responseDelayMs));
    return buildAttendance(body);
  });
  signInToSite(session, { site, profile: user, reason: 'Delivery' });
  return phone;
}

async function readAfterRestart({ device, user }, buildQuery) {
  const { api, queryClient } = await openSession(device, user.id, jest.fn());
  return queryClient.getQueryData(buildQuery(api).queryKey);
}

it('has saved a sign-in by the time that it leaves the outbox', async () => {
  const phone = await startSignIn();

  await advanceTime(RESPONSE_DELAY_MS);

  const savedPages = await readAfterRestart(phone, buildOwnAttendanceQuery);
  expect(phone.session.outbox.getItems()).toEqual([]);
  expect(listLoadedAttendance(savedPages)).toMatchObject([
    { status: 'on_site', reason: 'Delivery' },
  ]);
});

it('keeps the saved cache when a response arrives after the session has stopped', async () => {
  const phone = await startSignIn(5000);
  await advanceTime(2000);

  phone.stopSession();
  await advanceTime(5000);

  expect(await readAfterRestart(phone, buildSitesQuery)).toEqual([buildSite()]);
});
