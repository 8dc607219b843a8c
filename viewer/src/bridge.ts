import type {
  ViewerCommand,
  ViewerEvent,
} from '../../src/services/viewer/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: ViewerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(
  listener: (command: ViewerCommand) => void,
): void {
  // Android dispatches messages on `document` and iOS on `window`. The capture phase sees both.
  window.addEventListener(
    'message',
    event => listener(JSON.parse(event.data) as ViewerCommand),
    { capture: true },
  );
}
