import type { Camera } from './camera';
import type { DeviceComponents } from './components';
import type { FilePicker, FileSystem, Sharing, Transfers } from './files';
import type { KeyValueStorage, SecureStorage } from './storage';
import type {
  AppConfig,
  Clock,
  Haptics,
  Links,
  Locale,
  Network,
  Notifications,
  Splash,
} from './system';

/** Everything that the app needs from the phone. The entry point hands it to `App`. */
export interface Device {
  config: AppConfig;
  clock: Clock;
  locale: Locale;
  network: Network;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  files: FileSystem;
  transfers: Transfers;
  filePicker: FilePicker;
  sharing: Sharing;
  camera: Camera;
  notifications: Notifications;
  links: Links;
  haptics: Haptics;
  splash: Splash;
  components: DeviceComponents;
}
