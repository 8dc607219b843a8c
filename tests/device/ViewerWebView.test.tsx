import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { toAbsolutePath } from '../../src/device/native/paths';
import { ViewerWebView } from '../../src/device/native/ViewerWebView';
import { contentsByPath } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PACKAGED_FILE_NAMES = ['viewer.html', 'pdfium.wasm'];

beforeAll(() => {
  const directory = Platform.select({ android: '/assets', ios: '/bundle' });
  for (const fileName of PACKAGED_FILE_NAMES) {
    contentsByPath.set(`${directory}/${fileName}`, `content of ${fileName}`);
  }
});

async function renderWebView(props = {}) {
  render(<ViewerWebView ref={null} onMessage={jest.fn()} {...props} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function getWebView() {
  return screen.UNSAFE_getByType('WebView');
}

it.each(PACKAGED_FILE_NAMES)(
  'copies %s beside the documents',
  async fileName => {
    await renderWebView();

    expect(contentsByPath.get(toAbsolutePath(fileName))).toBe(
      `content of ${fileName}`,
    );
  },
);

it('loads the page with read access to the files directory', async () => {
  await renderWebView();

  expect(getWebView().props).toMatchObject({
    source: { uri: 'file:///app/My%20Documents/data/files/viewer.html' },
    allowingReadAccessToURL: 'file:///app/My%20Documents/data/files',
  });
});

it('loads directFileUri instead of the page', async () => {
  await renderWebView({ directFileUri: 'file:///plan.pdf' });

  expect(getWebView().props.source).toEqual({ uri: 'file:///plan.pdf' });
});

it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'remounts the WebView after %s',
  async eventName => {
    await renderWebView();
    const firstWebView = getWebView();

    act(() => firstWebView.props[eventName]());

    expect(getWebView()).not.toBe(firstWebView);
  },
);
