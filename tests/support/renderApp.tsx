import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildTokens, buildUser } from '../../dev/builders/accounts';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { installFakeApi } from '../../dev/testing/fakeApi';
import { App } from '../../src/App';
import { loggedIn } from '../../src/redux/authSlice';
import { openReduxStore } from '../../src/redux/store';
import { createApiClient } from '../../src/services/api/client';
import { TokenManager } from '../../src/services/auth/TokenManager';
import { openSession } from '../../src/services/session/openSession';

export const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Prepares a phone on which `user` is logged in, and an API that answers for them and `sites`. */
export async function createLoggedInPhone({
  user = buildUser(),
  sites = [],
  device = createFakeDevice(),
} = {}) {
  const api = installFakeApi();
  api.respondTo('get', '/me', () => user);
  api.respondTo('get', '/sites', () => sites);
  api.respondTo('post', '/auth/refresh', () => buildTokens(2));

  const publicApi = createApiClient(device.config.apiUrl);
  await new TokenManager({ ...device, userId: user.id, publicApi }).saveTokens(
    buildTokens(),
  );
  (await openReduxStore(device.keyValueStorage)).dispatch(loggedIn(user.id));
  await advanceTime(10);
  return { api, device, user };
}

/** Opens a session with no screens, for tests of services. */
export async function startSession(options?) {
  const phone = await createLoggedInPhone(options);
  const onLoggedOut = jest.fn();
  const session = await openSession(phone.device, phone.user.id, onLoggedOut);
  return { ...phone, session, onLoggedOut, stopSession: session.start() };
}

/** Renders the whole app. Unmounting and rendering again on the same `device` is a restart. */
export async function renderApp(device) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App device={device} />
    </SafeAreaProvider>,
  );
  await advanceTime(10);
}

/** Renders the app of a logged-in user, and resolves once Home has loaded its data. */
export async function launchApp(device) {
  await renderApp(device);
  await screen.findByRole('tab', { name: 'Home' });
  await advanceTime(10);
}

/** Runs the timers and promises of the next `durationMs`. It does not move the device's clock. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
