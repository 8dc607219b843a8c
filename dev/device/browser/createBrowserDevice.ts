import { version } from '../../../app.json';
import type { Device, KeyValueStore, Network } from '../../../src/device';
import { createSecureStorage } from '../createSecureStorage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserCamera,
  browserFilePicker,
  browserSharing,
} from './browserDialogs';
import { browserFiles } from './browserFiles';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { browserTransfers } from './browserTransfers';
import { BrowserViewerWebView } from './BrowserViewerWebView';
import { installBrowserClock } from './installBrowserClock';
import {
  isSwitchOn,
  setSwitch,
  SETTINGS_CHANGE_EVENT,
} from './previewSettings';

/** A `Device` built from browser APIs. What a browser cannot do is recorded in `localStorage`. */
export function createBrowserDevice(): Device {
  const notifications = createLocalStore('notifications');
  return {
    config: { apiUrl: `${window.location.origin}/api`, appVersion: version },
    clock: installBrowserClock(),
    locale: {
      getRegion: () => 'AU',
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network: browserNetwork,
    secureStorage: createSecureStorage(createLocalStore('keychain')),
    keyValueStorage: { openStore: async storeId => createLocalStore(storeId) },
    files: browserFiles,
    transfers: browserTransfers,
    filePicker: browserFilePicker,
    sharing: browserSharing,
    camera: browserCamera,
    notifications: {
      requestPermission: async () => true,
      schedule: async notification =>
        notifications.setItem(notification.id, JSON.stringify(notification)),
      cancel: async id => notifications.removeItem(id),
      cancelAll: async () => notifications.clear(),
    },
    links: {
      subscribe(listener) {
        const launchUrl = new URLSearchParams(window.location.search).get(
          'link',
        );
        if (launchUrl) {
          listener(launchUrl);
        }
        return () => undefined;
      },
      openDialer: async phoneNumber =>
        localStorage.setItem('dialedNumber', phoneNumber),
      openAppSettings: async () => setSwitch('cameraDenied', false),
    },
    haptics: { playSuccess: () => undefined },
    splash: { hide: async () => undefined },
    components: {
      ViewerWebView: BrowserViewerWebView,
      SignaturePad: BrowserSignaturePad,
      DateTimePicker: BrowserDateTimePicker,
    },
  };
}

const browserNetwork: Network = {
  subscribe(listener) {
    const notifyListener = () =>
      listener(navigator.onLine && !isSwitchOn('offline'));
    const controller = new AbortController();
    // In the desktop frame, the switches are in the parent window.
    for (const eventName of ['online', 'offline', SETTINGS_CHANGE_EVENT]) {
      window.parent.addEventListener(eventName, notifyListener, {
        signal: controller.signal,
      });
    }
    notifyListener();
    return () => controller.abort();
  },
};

function createLocalStore(storeId: string): KeyValueStore {
  const prefix = `${storeId}/`;
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    clear: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}
