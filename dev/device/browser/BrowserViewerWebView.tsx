import { useEffect, useImperativeHandle, useRef } from 'react';
import type { ViewerWebViewProps } from '../../../src/device';

export function BrowserViewerWebView({
  ref,
  onMessage,
  directFileUri,
}: ViewerWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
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
    <iframe
      ref={frameRef}
      title="Document"
      src={directFileUri}
      style={{ flex: 1, border: 0 }}
    />
  );
}
