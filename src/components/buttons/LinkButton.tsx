import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  color = 'success',
  isDisabled = false,
  accessibilityLabel,
}: LinkButtonProps) {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Typography variant="bodyStrong" color={foreground} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
