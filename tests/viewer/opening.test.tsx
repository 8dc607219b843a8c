import { screen } from '@testing-library/react-native';
import { buildDocument } from '../../dev/builders/documents';
import { pressControl } from '../support/interactions';
import { advanceTime } from '../support/renderApp';
import {
  completePageLoad,
  createViewerDevice,
  postPageEvents,
  renderViewer,
} from './renderViewer';

const READY_EVENT = { type: 'ready', hasWebAssembly: true };

function listRecordedViews(api) {
  return api
    .listRequests('post', '/sites/{siteId}/document-views')
    .map(request => request.body.versionId);
}

async function replaceDocuments({ api, session }, documents) {
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  session.queryClient.invalidateQueries();
  await advanceTime(10);
}

it('records a document as opened once it has rendered', async () => {
  const { api } = await renderViewer();

  await completePageLoad();

  expect(listRecordedViews(api)).toEqual(['document-1-v1']);
});

it('does not record a damaged file as opened', async () => {
  const { api } = await renderViewer();

  await postPageEvents(READY_EVENT, { type: 'openFailed' });

  expect(screen.getByText('This file is damaged')).toBeOnTheScreen();
  expect(listRecordedViews(api)).toEqual([]);
});

it('downloads a damaged file again on request', async () => {
  const { device } = await renderViewer();
  await postPageEvents(READY_EVENT, { type: 'openFailed' });

  await pressControl('Download again');

  expect(device.transfers.download).toHaveBeenCalledTimes(2);
});

it('names a damaged page and keeps the rest readable', async () => {
  await renderViewer();
  await completePageLoad({ pageCount: 3 });

  await postPageEvents({ type: 'pageFailed', pageIndex: 0 });

  expect(
    screen.getByText('Page 1 is damaged and can’t be shown'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

it('reopens at the same position when the page reloads', async () => {
  const position = {
    pageIndex: 2,
    center: { x: 0.2, y: 0.7 },
    zoom: 8,
    quarterTurns: 1,
  };
  const { commands } = await renderViewer();
  await completePageLoad({ pageCount: 3 });

  await postPageEvents({ type: 'positionChanged', position }, READY_EVENT);

  expect(commands.at(-1)).toMatchObject({ type: 'open', position });
});

it('stops reloading a file that kills the page every time', async () => {
  await renderViewer();

  await postPageEvents(...Array(4).fill(READY_EVENT));

  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
});

it('hands the file to the WebView itself when there is no WebAssembly', async () => {
  await renderViewer();

  await postPageEvents({ type: 'ready', hasWebAssembly: false });

  expect(screen.getByTestId('web-view').props.directFileUri).toMatch(
    /media-of-document-1-v1\.pdf$/,
  );
});

it('aborts a cancelled download', async () => {
  const device = createViewerDevice();
  device.transfers.download.mockReturnValue(new Promise(() => undefined));
  await renderViewer({ device });

  await pressControl('Cancel');

  expect(screen.getByText('Download cancelled')).toBeOnTheScreen();
  expect(device.transfers.download.mock.lastCall[0].signal.aborted).toBe(true);
});

it('says that a file is not saved when there is no signal', async () => {
  const device = createViewerDevice();
  device.transfers.download.mockRejectedValue(new Error('no connection'));

  await renderViewer({ device });

  expect(
    screen.getByText('Version 1 isn’t saved on this phone'),
  ).toBeOnTheScreen();
});

it('marks the open version as superseded when a later one is uploaded', async () => {
  const viewer = await renderViewer();
  await completePageLoad();

  await replaceDocuments(viewer, [buildDocument({ version: 2 })]);

  expect(screen.getByText('This version is superseded')).toBeOnTheScreen();
});

it('says so when the open document is deleted', async () => {
  const viewer = await renderViewer();
  await completePageLoad();

  await replaceDocuments(viewer, []);

  expect(
    screen.getByText('This document is no longer available'),
  ).toBeOnTheScreen();
});

it('steps to the next drawing in natural order, past other categories', async () => {
  await renderViewer({
    documents: [
      buildDocument({ id: 'first', title: 'A-1 Site' }),
      buildDocument({ id: 'roof', title: 'A-10 Roof' }),
      buildDocument({
        id: 'schedule',
        title: 'A-2 Schedule',
        category: 'spec',
      }),
      buildDocument({ id: 'slab', title: 'A-3 Slab' }),
    ],
  });
  await completePageLoad();

  await pressControl('Next drawing');

  expect(screen.getByText('A-3 Slab')).toBeOnTheScreen();
});

it('saves a copy under its title and revision', async () => {
  const { device } = await renderViewer({
    documents: [
      buildDocument({ title: 'A-101 Ground/first', revisionLabel: 'C' }),
    ],
  });
  device.sharing.shareFile = jest.fn();

  await pressControl('Save a copy');

  expect(device.sharing.shareFile.mock.lastCall[0].fileName).toBe(
    'A-101 Ground-first (Rev C).pdf',
  );
});
