import { View } from 'react-native';
import { MAX_REGULAR_FONT_SCALE } from '../../hooks/useHasLargeText';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Typography
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedPill: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
}));
