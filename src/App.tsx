import { useCallback, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { CrashBoundary, ToastProvider } from './components';
import { DeviceContext, useDevice, type Device } from './device';
import { useAsyncValue } from './hooks/useAsyncValue';
import { i18n } from './i18n';
import { SiteLinkListener } from './navigation/deepLinks';
import { RootNavigator } from './navigation/RootNavigator';
import { openReduxStore } from './redux/store';
import { SessionProvider } from './services/session/SessionProvider';
import { ThemeProvider } from './themes/ThemeProvider';

/** The entry point provides `device`, and the safe area above this component. */
export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <CrashBoundary onCrash={() => device.splash.hide()}>
          <DeviceContext value={device}>
            <ReduxProvider>
              <SiteLinkListener />
              <ThemeProvider>
                <ToastProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ToastProvider>
              </ThemeProvider>
            </ReduxProvider>
          </DeviceContext>
        </CrashBoundary>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

function ReduxProvider({ children }: PropsWithChildren) {
  const { keyValueStorage } = useDevice();
  const store = useAsyncValue(
    useCallback(() => openReduxStore(keyValueStorage), [keyValueStorage]),
  );
  return store && <Provider store={store}>{children}</Provider>;
}
