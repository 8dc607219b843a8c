import { fireEvent, screen } from '@testing-library/react-native';
import { buildOwnAttendancePage } from '../../dev/builders/attendance';
import { buildSite } from '../../dev/builders/sites';
import { ApiError } from '../../src/services/api/errors';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

const SHEET_ANIMATION_MS = 500;

/** Opens Home for a worker who has `records`. Every write fails as it would offline, until given a response. */
export async function renderAttendance({
  records = [],
  sites = [buildSite()],
  device = undefined,
} = {}) {
  const phone = await createLoggedInPhone({ sites, device });
  phone.api.respondTo('get', '/attendance', () =>
    buildOwnAttendancePage(records),
  );
  await launchApp(phone.device);
  return phone;
}

/** Resolves once Home has loaded its data. */
export async function launchApp(device) {
  await renderApp(device);
  await screen.findByRole('tab', { name: 'Home' });
  await advanceTime(10);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SHEET_ANIMATION_MS);
}

export function getSwipeButton() {
  return screen.getByRole('button', { name: 'Confirm sign-in' });
}

export function activateControl(control) {
  fireEvent(control, 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

export async function signInForDelivery() {
  await pressControl('Sign in to site');
  await pressControl('Delivery', 'radio');
  activateControl(getSwipeButton());
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function signOffNow() {
  await pressControl('Sign off site');
  await pressControl('Confirm');
  await advanceTime(SHEET_ANIMATION_MS);
}

export function refuseWith(status, code) {
  return () => {
    throw new ApiError(status, { code, message: code });
  };
}
