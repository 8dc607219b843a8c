import { useCallback, useReducer, useRef } from 'react';
import type { ViewerWebViewHandle } from '../../device';
import { useSession } from '../session/SessionContext';
import type { OpenCommand, ViewerCommand, ViewerEvent } from './messages';
import { initialPageState, reducePageState } from './pageState';
import { getPositionKey } from './storageKeys';

export interface ViewerFiles extends Pick<OpenCommand, 'file' | 'olderFile'> {
  /** The URI of the version that the title names. In a comparison, it can be either file. */
  viewedUri: string;
}

export type ViewerPage = ReturnType<typeof useViewerPage>;

/**
 * The app's end of the viewer page. The page reloads when the system kills its process, so the
 * files are opened on every `ready` event, at the last position that was reported.
 */
export function useViewerPage(
  documentId: string,
  { file, olderFile }: ViewerFiles,
) {
  const { cacheStore } = useSession();
  const webViewRef = useRef<ViewerWebViewHandle>(null);
  const [state, dispatch] = useReducer(reducePageState, initialPageState);

  const sendCommand = useCallback((command: ViewerCommand) => {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  function handleMessage(message: string) {
    const event = JSON.parse(message) as ViewerEvent;
    const positionKey = getPositionKey(documentId);
    if (event.type === 'ready' && event.hasWebAssembly) {
      sendCommand({
        type: 'open',
        file,
        olderFile,
        position: cacheStore.get(positionKey),
      });
    }
    if (event.type === 'positionChanged') {
      cacheStore.set(positionKey, event.position);
    }
    dispatch(event);
  }

  return { ...state, webViewRef, handleMessage, sendCommand };
}
