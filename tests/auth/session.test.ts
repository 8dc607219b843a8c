import { buildUser } from '../../dev/builders/accounts';
import { buildSite } from '../../dev/builders/sites';
import { ApiError, NetworkError } from '../../src/services/api/errors';
import { buildSitesQuery } from '../../src/services/sites/siteQueries';
import { advanceTime, startSession } from '../support/renderApp';

const UNAUTHENTICATED = new ApiError(401, {
  code: 'unauthenticated',
  message: '',
});
const DRAFT_KEY = { name: 'draft', defaultValue: null };

async function startSessionWithExpiredToken() {
  const phone = await startSession();
  phone.api.respondTo('get', '/sites', ({ authorization }) =>
    authorization === 'Bearer access-1' ? Promise.reject(UNAUTHENTICATED) : [],
  );
  return phone;
}

async function startSessionWithData() {
  const phone = await startSession({ sites: [buildSite()] });
  const { api, directories, durableStore, queryClient } = phone.session;
  await queryClient.fetchQuery(buildSitesQuery(api));
  durableStore.set(DRAFT_KEY, 'card number');
  phone.device.fileContentsByPath.set(`${directories.cache}/plan.pdf`, 'plan');
  phone.device.fileContentsByPath.set(
    `${directories.durable}/card.jpg`,
    'unsent photo',
  );
  return phone;
}

async function logOut({ session, stopSession }) {
  session.logOut();
  stopSession();
  await advanceTime(3000);
}

describe('tokens', () => {
  it('refreshes once for concurrent requests with an expired token', async () => {
    const { api, session } = await startSessionWithExpiredToken();

    await Promise.all([session.api.get('/sites'), session.api.get('/sites')]);

    expect(api.listRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it('stays logged in when the refresh fails on the network', async () => {
    const { api, session, onLoggedOut } = await startSessionWithExpiredToken();
    api.respondTo('post', '/auth/refresh', () =>
      Promise.reject(new Error('connection reset')),
    );

    await expect(session.api.get('/sites')).rejects.toBeInstanceOf(
      NetworkError,
    );

    expect(onLoggedOut).not.toHaveBeenCalled();
  });

  it('logs out when the server refuses the refresh token', async () => {
    const { api, session, onLoggedOut } = await startSessionWithExpiredToken();
    api.respondTo('post', '/auth/refresh', () =>
      Promise.reject(UNAUTHENTICATED),
    );

    await expect(session.api.get('/sites')).rejects.toBeInstanceOf(ApiError);

    expect(onLoggedOut).toHaveBeenCalledTimes(1);
  });
});

describe('saved queries', () => {
  it('restores data whose last refresh failed', async () => {
    const { api, device, session, stopSession } = await startSessionWithData();
    api.respondTo('get', '/sites', () =>
      Promise.reject(new Error('connection reset')),
    );
    session.queryClient.refetchQueries();
    await advanceTime(10_000);
    stopSession();

    const restarted = await startSession({ device });

    expect(restarted.session.queryClient.getQueryData(['sites'])).toEqual([
      buildSite(),
    ]);
  });
});

describe('log-out', () => {
  it('asks the server to revoke the tokens', async () => {
    const phone = await startSession();

    await logOut(phone);

    expect(phone.api.listRequests('post', '/auth/logout')[0].body).toEqual({
      refreshToken: 'refresh-1',
    });
  });

  it('clears saved queries, including a save that is still throttled', async () => {
    const phone = await startSessionWithData();

    await logOut(phone);

    const { session } = await startSession({ device: phone.device });
    expect(session.queryClient.getQueryData(['sites'])).toBeUndefined();
  });

  it('removes downloaded files and keeps unsent ones', async () => {
    const phone = await startSessionWithData();

    await logOut(phone);

    expect([...phone.device.fileContentsByPath.values()]).toEqual([
      'unsent photo',
    ]);
  });

  it('removes the copy of the last shared file', async () => {
    const phone = await startSessionWithData();
    await phone.device.sharing.shareFile({
      path: `${phone.session.directories.cache}/plan.pdf`,
      fileName: 'Level 1.pdf',
      mimeType: 'application/pdf',
    });

    await logOut(phone);

    expect([...phone.device.fileContentsByPath.values()]).not.toContain('plan');
  });

  it('cancels a notification of any id', async () => {
    const phone = await startSession();
    await phone.device.notifications.schedule({ id: 'card-expiry' });

    await logOut(phone);

    expect(phone.device.notificationsById.size).toBe(0);
  });

  it('keeps a draft for the same user', async () => {
    const phone = await startSessionWithData();

    await logOut(phone);

    const { session } = await startSession({ device: phone.device });
    expect(session.durableStore.get(DRAFT_KEY)).toBe('card number');
  });

  it('hides a draft from the next user', async () => {
    const phone = await startSessionWithData();

    await logOut(phone);

    const { session } = await startSession({
      device: phone.device,
      user: buildUser({ id: 'user-ben' }),
    });
    expect(session.durableStore.get(DRAFT_KEY)).toBeNull();
  });
});
