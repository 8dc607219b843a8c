import { useEffect, useImperativeHandle, useRef } from 'react';
import type { ViewerWebViewProps } from '../../../src/device';
import { useAsyncValue } from '../../../src/hooks/useAsyncValue';

/** What react-native-webview provides to a page before the page's own scripts run. */
const BRIDGE_HTML = `<!doctype html><script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message) };
</script>`;

/** Fetched at launch, so that documents open with no network, as they do on a phone. */
const pageUrlPromise = loadPage();

const getPageUrl = () => pageUrlPromise;

async function loadPage(): Promise<string> {
  const [html, wasm] = await Promise.all([
    fetch('/viewer.html').then(response => response.text()),
    fetch('/pdfium.wasm').then(response => response.blob()),
  ]);
  // A page at a blob URL cannot resolve a relative link.
  const linkedHtml = html.replace(
    'href="pdfium.wasm"',
    `href="${URL.createObjectURL(wasm)}"`,
  );
  return URL.createObjectURL(
    new Blob([BRIDGE_HTML, linkedHtml], { type: 'text/html' }),
  );
}

export function BrowserViewerWebView({
  ref,
  onMessage,
  directFileUri,
}: ViewerWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const pageUrl = useAsyncValue(getPageUrl);

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    pageUrl && (
      <iframe
        ref={frameRef}
        title="Document"
        src={directFileUri ?? pageUrl}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    )
  );
}
