import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { SignaturePad } from '../../src/device/native/SignaturePad';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** Reads the signature from a pad whose page answers with `pageMessages`. */
function readSignature(pageMessages) {
  const ref = createRef();
  render(<SignaturePad ref={ref} onStrokeEnd={jest.fn()} />, {
    createNodeMock: () => ({ injectJavaScript: jest.fn() }),
  });
  const signature = ref.current.readSignature();
  const { onMessage } = screen.UNSAFE_getByType('WebView').props;
  act(() => pageMessages.forEach(data => onMessage({ nativeEvent: { data } })));
  return signature;
}

it('resolves to the strokes and the PNG without its data URL prefix', async () => {
  const pointGroups = [
    { color: 'black', points: [{ x: 1.4, y: 2.6, time: 5 }] },
  ];

  const signature = await readSignature([
    JSON.stringify(pointGroups),
    'data:image/png;base64,iVBOR',
  ]);

  expect(signature).toEqual({
    strokes: [[{ x: 1, y: 3 }]],
    pngBase64: 'iVBOR',
  });
});

it('resolves to null when nothing has been drawn', async () => {
  expect(await readSignature(['[]', 'EMPTY'])).toBeNull();
});
