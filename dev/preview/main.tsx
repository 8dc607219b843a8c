import { createRoot } from 'react-dom/client';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createBrowserDevice } from '../device/browser/createBrowserDevice';
import { isSwitchOn } from '../device/browser/previewSettings';
import { DesktopFrame } from './DesktopFrame';
import './preview.css';

const MIN_DESKTOP_WIDTH = 900;

const hasNotch = window.parent !== window || isSwitchOn('notch');
const insets = {
  top: hasNotch ? 47 : 0,
  bottom: hasNotch ? 34 : 0,
  left: 0,
  right: 0,
};

const content =
  window.innerWidth >= MIN_DESKTOP_WIDTH ? (
    <DesktopFrame />
  ) : (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App device={createBrowserDevice()} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );

createRoot(document.getElementById('root') as HTMLElement).render(content);
