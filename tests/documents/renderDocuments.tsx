import { screen } from '@testing-library/react-native';
import { installFakeDownloads } from '../../dev/testing/fakeDownloads';
import { pressControl } from '../support/interactions';
import {
  advanceTime,
  createLoggedInPhone,
  renderApp,
} from '../support/renderApp';

/** Launches the app and presses `rowName` on the page of `site`. The API serves `documents`. */
export async function renderDocuments({ site, rowName, documents }) {
  const { api, device } = await createLoggedInPhone({ sites: [site] });
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  installFakeDownloads(device, documents);
  await renderApp(device);
  await pressControl(new RegExp(site.name));
  await pressControl(rowName);
  return { api, device };
}

/** Leaves the app on Home. */
export async function restartApp(device) {
  await advanceTime(2000);
  screen.unmount();
  await renderApp(device);
  await advanceTime(500);
}
