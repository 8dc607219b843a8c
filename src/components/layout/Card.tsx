import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../themes';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The dark card that states a screen's main fact. Its text uses the `textInverse` colours. */
export function StatusCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.statusCard, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  statusCard: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.statusCard,
    backgroundColor: colors.surfaceInverse,
  },
}));
