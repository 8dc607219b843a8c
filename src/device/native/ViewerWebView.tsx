import {
  copyFile,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { ViewerWebViewProps } from '../components';
import { memoizeAsync } from './memoizeAsync';
import { FILES_DIRECTORY, prepareTargetPath, toFileUri } from './paths';

/**
 * Copies the packaged page beside the documents, because iOS grants a WebView one readable
 * directory, and resolves to its URI. It runs once a launch, so an app update replaces the copy.
 */
const installViewerPage = memoizeAsync(async () => {
  await copyPackagedFile('pdfium.wasm');
  return toFileUri(await copyPackagedFile('viewer.html'));
});

async function copyPackagedFile(fileName: string): Promise<string> {
  const targetPath = await prepareTargetPath(fileName);
  if (Platform.OS === 'android') {
    await copyFileAssets(fileName, targetPath);
  } else {
    await copyFile(`${MainBundlePath}/${fileName}`, targetPath);
  }
  return targetPath;
}

export function ViewerWebView({
  ref,
  onMessage,
  directFileUri,
}: ViewerWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const pageUri = useAsyncValue(installViewerPage);
  // The system kills the web process under memory pressure, and Android cannot reuse its WebView.
  const [terminationCount, setTerminationCount] = useState(0);
  const remountWebView = () => setTerminationCount(count => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  const uri = directFileUri ?? pageUri;
  if (!uri) {
    return null;
  }
  return (
    <WebView
      key={`${uri}:${terminationCount}`}
      ref={webViewRef}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowingReadAccessToURL={toFileUri(FILES_DIRECTORY)}
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme while the page loads.
  webView: { backgroundColor: 'transparent' },
});
