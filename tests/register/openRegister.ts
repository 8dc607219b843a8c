import { screen, userEvent } from '@testing-library/react-native';
import {
  buildBoard,
  buildHistoryItem,
  buildHistorySummary,
} from '../../dev/builders/register';
import { buildManagedSite } from '../../dev/builders/sites';
import { installFakeWebSocket } from '../../dev/testing/fakeWebSocket';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

const SHEET_ANIMATION_MS = 500;

/** Presses a control, then lets any sheet finish opening or closing. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function openBoard(entries, { isSmsAvailable = true } = {}) {
  const sockets = installFakeWebSocket();
  const phone = await createLoggedInPhone({ sites: [buildManagedSite()] });
  phone.api.respondTo('get', '/capabilities', () => ({ isSmsAvailable }));
  phone.api.respondTo('get', '/sites/{siteId}/board', () =>
    buildBoard(entries),
  );
  await renderApp(phone.device);
  await pressControl('button', /Lot 4 Build/);
  await pressControl('button', 'Open board');
  return { ...phone, sockets };
}

export async function openHistory(
  items = [buildHistoryItem()],
  summary = buildHistorySummary(),
) {
  const phone = await openBoard([]);
  phone.api.respondTo('get', '/history', () => ({ items, nextCursor: null }));
  phone.api.respondTo('get', '/history/summary', () => summary);
  await pressControl('tab', 'History');
  return {
    ...phone,
    getLastQuery: () => phone.api.listRequests('get', '/history').at(-1).query,
  };
}
