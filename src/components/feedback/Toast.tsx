import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { Typography } from '../text/Typography';

const TOAST_DURATION_MS = 2500;

const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');

/** `useShowToast` returns a function that acknowledges a success. Failures belong inline. */
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          role="status"
          style={[
            styles.overlay,
            { top: Math.max(insets.top, spacing.md) + spacing.xs },
          ]}
        >
          <Row gap="sm" style={styles.toast}>
            <Icon icon={CircleCheck} color="onPrimary" />
            <Typography variant="secondaryStrong" color="onPrimary">
              {toast.message}
            </Typography>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.statusCard,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
}));
