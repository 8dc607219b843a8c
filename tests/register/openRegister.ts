import {
  buildBoard,
  buildHistoryItem,
  buildHistorySummary,
} from '../../dev/builders/register';
import { buildManagedSite } from '../../dev/builders/sites';
import { installFakeWebSocket } from '../../dev/testing/fakeWebSocket';
import { pressControl } from '../support/interactions';
import { createLoggedInPhone, renderApp } from '../support/renderApp';

export async function openBoard(entries, { isSmsAvailable = true } = {}) {
  const sockets = installFakeWebSocket();
  const phone = await createLoggedInPhone({ sites: [buildManagedSite()] });
  phone.api.respondTo('get', '/capabilities', () => ({ isSmsAvailable }));
  phone.api.respondTo('get', '/sites/{siteId}/board', () =>
    buildBoard(entries),
  );
  await renderApp(phone.device);
  await pressControl(/Lot 4 Build/);
  await pressControl('Open board');
  return { ...phone, sockets };
}

export async function openHistory(
  items = [buildHistoryItem()],
  summary = buildHistorySummary(),
) {
  const phone = await openBoard([]);
  phone.api.respondTo('get', '/history', () => ({ items, nextCursor: null }));
  phone.api.respondTo('get', '/history/summary', () => summary);
  await pressControl('History', 'tab');
  return {
    ...phone,
    getLastQuery: () => phone.api.listRequests('get', '/history').at(-1).query,
  };
}
