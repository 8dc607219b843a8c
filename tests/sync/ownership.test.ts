import { buildUser } from '../../dev/builders/accounts';
import { buildSite } from '../../dev/builders/sites';
import { signInToSite } from '../../src/services/attendance/attendanceWrites';
import { advanceTime, startSession } from '../support/renderApp';

async function logOutWithUnsentSignIn() {
  const { device, session, user, stopSession } = await startSession();
  signInToSite(session, {
    site: buildSite(),
    profile: user,
    reason: 'Delivery',
  });
  session.logOut();
  await advanceTime(2000);
  stopSession();
  return device;
}

it("sends an unsent item at its user's next log-in", async () => {
  const device = await logOutWithUnsentSignIn();

  const { api } = await startSession({ device });
  await advanceTime(10);

  expect(api.listRequests('post', '/attendance')).toHaveLength(1);
});

it("neither shows nor sends another user's item", async () => {
  const device = await logOutWithUnsentSignIn();

  const { api, session } = await startSession({
    device,
    user: buildUser({ id: 'user-jack' }),
  });
  await advanceTime(10);

  expect(session.outbox.getItems()).toEqual([]);
  expect(api.listRequests('post', '/attendance')).toEqual([]);
});
