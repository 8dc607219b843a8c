import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useDevice } from '../device';
import { useStoreSelector } from '../redux/store';
import { LogInCodeScreen } from '../screens/auth/LogInCodeScreen';
import { LogInScreen } from '../screens/auth/LogInScreen';
import { useActiveColorScheme, useColors } from '../themes';
import { Stack } from './Stack';
import { UserNavigator } from './UserNavigator';

export function RootNavigator() {
  const { splash } = useDevice();
  const isLoggedIn = useStoreSelector(state => state.auth.userId !== null);
  const { background } = useColors();
  const baseTheme =
    useActiveColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => splash.hide()}
    >
      {isLoggedIn ? (
        <UserNavigator />
      ) : (
        <Stack.Navigator
          screenOptions={{ headerShown: false, orientation: 'portrait' }}
        >
          <Stack.Screen name="LogIn" component={LogInScreen} />
          <Stack.Screen name="LogInCode" component={LogInCodeScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
