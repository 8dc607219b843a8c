import { act, screen, userEvent } from '@testing-library/react-native';
import { buildDocument } from '../../dev/builders/documents';
import { buildMembership, buildSite } from '../../dev/builders/sites';
import { installFakeDownloads } from '../../dev/testing/fakeDownloads';
import { pressControl } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import { renderDocuments, restartApp } from './renderDocuments';

const plan = buildDocument({ id: 'plan', revisionLabel: 'C' });
const spec = buildDocument({
  id: 'spec',
  title: 'Building specification',
  category: 'spec',
});

function renderPlans(documents = [plan, spec]) {
  return renderDocuments({
    site: buildSite(),
    rowName: /^Plans & specs/,
    documents,
  });
}

it('marks an unopened version as new', async () => {
  await renderPlans();

  expect(screen.getByText('New · Rev C')).toBeOnTheScreen();
});

it('does not mark a version that was opened on another phone', async () => {
  await renderPlans([{ ...plan, isOpened: true }]);

  expect(screen.getByText('Rev C')).toBeOnTheScreen();
});

it('moves to the tab that has the matches of a search', async () => {
  await renderPlans();

  await userEvent.paste(screen.getByLabelText('Search titles'), 'building');

  expect(screen.getByRole('tab', { name: 'Specs · 1' })).toBeSelected();
});

it('says offline when the list was last checked', async () => {
  jest.setSystemTime(Date.parse('2027-01-14T03:41:00Z'));
  const { device } = await renderPlans();
  await pressControl('Save all');

  device.setTime('2027-01-15T20:00:00Z');
  act(() => device.setOnline(false));
  await advanceTime(15_000);

  expect(
    screen.getByText(
      'No signal. All 2 saved. Last checked 14 January, 2:41 pm.',
    ),
  ).toBeOnTheScreen();
});

it('downloads only the new version at the next launch after Save all', async () => {
  const { api, device } = await renderPlans();
  await pressControl('Save all');
  const documents = [buildDocument({ id: 'plan', version: 2 }), spec];
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  const requestedMediaIds = installFakeDownloads(device, documents);

  await restartApp(device);

  expect(requestedMediaIds).toEqual([documents[0].mediaId]);
});

it('saves the other files when the server refuses one', async () => {
  const { device } = await renderPlans();
  jest.spyOn(device.transfers, 'download').mockResolvedValueOnce({
    status: 404,
    body: JSON.stringify({ code: 'not_found', message: '' }),
  });

  await pressControl('Save all');

  expect(screen.getByText(/^1 of 2 saved\. Check/)).toBeOnTheScreen();
});

it('aborts the download in progress on Stop', async () => {
  const { device } = await renderPlans();
  device.transfers.download = jest.fn(() => new Promise(() => {}));
  await pressControl('Save all');

  await pressControl('Stop');

  expect(device.transfers.download.mock.calls[0][0].signal.aborted).toBe(true);
});

it('clears the saved copies without downloading them again', async () => {
  const { device } = await renderPlans();
  await pressControl('Save all');

  await pressControl('Clear');
  await pressControl('Clear saved copies');
  await restartApp(device);

  expect(device.fileContentsByPath.size).toBe(0);
});

it('removes the saved copies of a site from which the user is blocked', async () => {
  const { api, device } = await renderPlans();
  await pressControl('Save all');
  const membership = buildMembership({ isBlocked: true });
  api.respondTo('get', '/sites', () => [buildSite({ membership })]);

  await restartApp(device);

  expect(device.fileContentsByPath.size).toBe(0);
});

describe('at launch', () => {
  /** Restarts the app while the API serves `documents`, which Save all then downloads. */
  async function syncDocuments({ api, device }, documents) {
    api.respondTo('get', '/sites/{siteId}/documents', () => documents);
    installFakeDownloads(device, documents);
    await restartApp(device);
  }

  function listFileNames({ fileContentsByPath }) {
    return [...fileContentsByPath.keys()].map(path => path.split('/').at(-1));
  }

  it('removes the saved copy of a deleted document', async () => {
    const phone = await renderPlans();
    await pressControl('Save all');
    await syncDocuments(phone, [spec]);

    await restartApp(phone.device);

    expect(listFileNames(phone.device)).toEqual(['media-of-spec-v1.pdf']);
  });

  it('keeps only the two newest saved versions of a document', async () => {
    const phone = await renderPlans([plan]);
    await pressControl('Save all');
    await syncDocuments(phone, [buildDocument({ id: 'plan', version: 2 })]);
    await syncDocuments(phone, [buildDocument({ id: 'plan', version: 3 })]);

    await restartApp(phone.device);

    expect(listFileNames(phone.device)).toEqual([
      'media-of-plan-v2.pdf',
      'media-of-plan-v3.pdf',
    ]);
  });

  it('keeps a superseded copy while no later version is saved', async () => {
    const { api, device } = await renderPlans([plan]);
    await pressControl('Save all');
    api.respondTo('get', '/sites/{siteId}/documents', () => [
      buildDocument({ id: 'plan', version: 5 }),
    ]);
    await restartApp(device);

    await restartApp(device);

    expect(listFileNames(device)).toEqual(['media-of-plan-v1.pdf']);
  });
});
