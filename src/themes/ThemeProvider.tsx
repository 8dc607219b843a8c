import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useStoreSelector } from '../redux/store';
import { ColorSchemeContext } from './ColorSchemeContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useStoreSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext
      value={appearance === 'system' ? systemScheme : appearance}
    >
      {children}
    </ColorSchemeContext>
  );
}
