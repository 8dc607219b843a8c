import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { createThemedStyles, sizes, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Defaults to a tick while the chip is selected. */
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon = isSelected ? Check : undefined,
  trailing,
}: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Typography variant="secondaryStrong" color={foreground}>
        {label}
      </Typography>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
