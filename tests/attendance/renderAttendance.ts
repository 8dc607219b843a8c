import { fireEvent, screen } from '@testing-library/react-native';
import { buildOwnAttendancePage } from '../../dev/builders/attendance';
import { buildSite } from '../../dev/builders/sites';
import { pressControl, waitForSheetAnimation } from '../support/interactions';
import { createLoggedInPhone, launchApp } from '../support/renderApp';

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
  await waitForSheetAnimation();
}

export async function signOffNow() {
  await pressControl('Sign off site');
  await pressControl('Confirm');
  await waitForSheetAnimation();
}
