import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import HapticFeedback from 'react-native-haptic-feedback';
import { getCountry, getTimeZone } from 'react-native-localize';
import { version as appVersion } from '../../../app.json';
import type { Device } from '../Device';
import { parseApiUrl } from './apiUrl';
import { createCamera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { files } from './files';
import { createKeyValueStorage } from './keyValueStorage';
import { links } from './links';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { transfers } from './transfers';
import { ViewerWebView } from './ViewerWebView';

export function createNativeDevice(): Device {
  const apiUrl = parseApiUrl(Config.API_URL);
  return {
    config: { apiUrl, appVersion },
    clock: { now: Date.now },
    locale: { getRegion: getCountry, getTimeZone },
    network: createNetwork(apiUrl),
    secureStorage,
    keyValueStorage: createKeyValueStorage(secureStorage),
    files,
    transfers,
    filePicker,
    sharing,
    camera: createCamera(),
    notifications,
    links,
    haptics: {
      playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
    },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
    components: { ViewerWebView, SignaturePad, DateTimePicker },
  };
}
