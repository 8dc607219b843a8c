import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, useColors } from '../../themes';
import { Icon } from '../graphics/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon icon={icon} size={22} color={isDisabled ? 'outline' : 'text'} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
