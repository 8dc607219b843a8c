import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing, useColors, type ColorName } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface ButtonColors {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const colorsByVariant = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'outline' },
  danger: { background: 'dangerBackground', foreground: 'danger' },
  // These two are for a StatusCard.
  inversePrimary: { background: 'paper', foreground: 'ink' },
  inverseSecondary: {
    background: 'surfaceInverseMuted',
    foreground: 'textInverse',
  },
} satisfies Record<string, ButtonColors>;

const disabledColors: ButtonColors = {
  background: 'surfaceMuted',
  foreground: 'outline',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof colorsByVariant;
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fillsRow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  fillsRow = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useColors();
  const {
    background,
    foreground,
    border = background,
  }: ButtonColors = isDisabled ? disabledColors : colorsByVariant[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fillsRow && styles.fill,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon icon={icon} color={foreground} />}
      <Typography
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  large: { minHeight: sizes.button },
  medium: { minHeight: sizes.touchTarget },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
});
