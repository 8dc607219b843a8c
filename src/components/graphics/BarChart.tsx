import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../themes';
import { Typography } from '../text/Typography';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;

export interface Bar {
  key: string;
  value: number;
  /** Shown above the bar, unless `value` is 0. */
  valueLabel: string;
  axisLabel: string;
  accessibilityLabel: string;
  isHighlighted: boolean;
}

interface BarChartProps {
  bars: Bar[];
  /** The smallest value that may fill the chart's height. */
  minFullScaleValue?: number;
}

/** A chart of up to about twelve bars. */
export function BarChart({ bars, minFullScaleValue = 1 }: BarChartProps) {
  const styles = useStyles();
  const maxValue = Math.max(minFullScaleValue, ...bars.map(bar => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(bar => (
        <View
          key={bar.key}
          accessible
          role="img"
          aria-label={bar.accessibilityLabel}
          style={styles.column}
        >
          {bar.value > 0 && (
            <BarLabel text={bar.valueLabel} variant="captionStrong" />
          )}
          <View
            style={[
              styles.bar,
              bar.isHighlighted && styles.highlightedBar,
              bar.value === 0 && styles.emptyBar,
              {
                height: Math.max(
                  MIN_BAR_HEIGHT,
                  (bar.value / maxValue) * MAX_BAR_HEIGHT,
                ),
              },
            ]}
          />
          <BarLabel text={bar.axisLabel} variant="caption" />
        </View>
      ))}
    </View>
  );
}

function BarLabel({
  text,
  variant,
}: {
  text: string;
  variant: 'caption' | 'captionStrong';
}) {
  return (
    <Typography
      variant={variant}
      color="textSecondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Typography>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MAX_BAR_HEIGHT + 40,
    marginHorizontal: -spacing.xs,
  },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    marginHorizontal: spacing.xs,
    borderRadius: 8,
    backgroundColor: colors.primaryMuted,
  },
  highlightedBar: { backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfaceMuted },
}));
