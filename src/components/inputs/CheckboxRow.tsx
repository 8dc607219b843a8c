import Checkbox from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Typography } from '../text/Typography';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the checkbox, so that a gloved thumb cannot miss it. */
export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View aria-hidden style={styles.indicator}>
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.control : colors.outline}
          style={styles.box}
        />
      </View>
      <Typography variant="bodyStrong">{label}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  indicator: { pointerEvents: 'none' },
  box: { width: 28, height: 28, borderRadius: 4, overflow: 'hidden' },
});
