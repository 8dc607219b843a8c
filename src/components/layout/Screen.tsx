import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  spacing,
  useActiveColorScheme,
} from '../../themes';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

/** How far the tab bar's centre button rises above the bar, plus a margin. */
const TAB_BUTTON_CLEARANCE = 48;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The screen's main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when `children` scrolls by itself, as a `CardList` does. */
  isScrollable?: boolean;
  isTab?: boolean;
  onRefresh?(): Promise<unknown>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  isTab = false,
  onRefresh,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const barStyle =
    useActiveColorScheme() === 'dark' ? 'light-content' : 'dark-content';
  const refreshControl = useRefreshControl(onRefresh);
  const focusedInputScrollProps = useFocusedInputScroll();

  const bottomInset = isTab
    ? TAB_BUTTON_CLEARANCE
    : Math.max(insets.bottom + spacing.xs, spacing.lg);
  const safeArea = {
    paddingTop: Math.max(insets.top, spacing.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      {isFocused && <StatusBar barStyle={barStyle} />}
      {header}
      {isScrollable ? (
        <ScrollView
          {...focusedInputScrollProps}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.lg : bottomInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
