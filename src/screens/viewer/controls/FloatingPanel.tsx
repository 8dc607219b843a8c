import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../../themes';

/** A card over the document: full width in portrait, and beside the page indicator in landscape. */
export function FloatingPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.panel}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
