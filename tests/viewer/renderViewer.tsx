import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { buildDocument } from '../../dev/builders/documents';
import { buildSite } from '../../dev/builders/sites';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';
import { ToastProvider } from '../../src/components';
import { DeviceContext } from '../../src/device';
import { viewerScreens } from '../../src/navigation/groups/viewerScreens';
import { Stack } from '../../src/navigation/Stack';
import { openReduxStore } from '../../src/redux/store';
import { SessionContext } from '../../src/services/session/SessionContext';
import {
  advanceTime,
  SCREEN_METRICS,
  startSession,
} from '../support/renderApp';

/** A phone whose downloads have the size that the document builders declare. */
export function createViewerDevice() {
  const device = createFakeDevice();
  device.transfers.download = jest.fn(async ({ path }) => {
    device.fileContentsByPath.set(path, 'x'.repeat(buildDocument().sizeBytes));
    return { status: 200, body: '' };
  });
  return device;
}

/** Returns a list that collects the commands that the app sends to the viewer page. */
export function installFakeViewerPage(device) {
  const commands = [];
  device.components.ViewerWebView = function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: message => commands.push(JSON.parse(message)),
    }));
    return <View testID="web-view" {...props} />;
  };
  return commands;
}

/** Opens the first of `documents` in the viewer screen. The test plays the part of the viewer page. */
export async function renderViewer({
  documents = [buildDocument()],
  earlierVersions = [],
  device = createViewerDevice(),
} = {}) {
  const commands = installFakeViewerPage(device);
  const { api, session } = await startSession({ device, sites: [buildSite()] });
  api.respondTo('get', '/sites/{siteId}/documents', () => documents);
  api.respondTo(
    'get',
    '/sites/{siteId}/documents/{documentId}/versions',
    ({ pathname }) =>
      [...documents, ...earlierVersions].filter(({ id }) =>
        pathname.includes(id),
      ),
  );
  api.respondTo('post', '/sites/{siteId}/document-views', () => undefined);

  const params = { siteId: 'site-1', documentId: documents[0].id };
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <DeviceContext value={device}>
        <Provider store={await openReduxStore(device.keyValueStorage)}>
          <SessionContext value={session}>
            <QueryClientProvider client={session.queryClient}>
              <ToastProvider>
                <NavigationContainer
                  initialState={{
                    routes: [{ name: 'DocumentViewer', params }],
                  }}
                >
                  <Stack.Navigator>{viewerScreens}</Stack.Navigator>
                </NavigationContainer>
              </ToastProvider>
            </QueryClientProvider>
          </SessionContext>
        </Provider>
      </DeviceContext>
    </SafeAreaProvider>,
  );
  await screen.findByText(documents[0].title);
  await advanceTime(10);
  return { api, device, session, commands };
}

export async function postPageEvents(...events) {
  for (const event of events) {
    const webView = await screen.findByTestId('web-view');
    act(() => webView.props.onMessage(JSON.stringify(event)));
  }
  await advanceTime(10);
}

/** Posts what the page posts from its load until the document is on the screen. */
export function completePageLoad({ pageCount = 1, bookmarks = [] } = {}) {
  return postPageEvents(
    { type: 'ready', hasWebAssembly: true },
    { type: 'opened', pageCount, bookmarks },
    { type: 'firstPageRendered' },
  );
}
