import type { DateTimePickerProps } from '../../../src/device';
import { colorsByScheme, fonts, radii, sizes } from '../../../src/themes';

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  const colors = colorsByScheme[colorScheme];
  return (
    <input
      autoFocus
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme,
        height: sizes.input,
        padding: '0 14px',
        border: 0,
        outline: 0,
        borderRadius: radii.input,
        background: colors.surfaceMuted,
        color: colors.text,
        font: `18px ${fonts.semiBold}`,
      }}
    />
  );
}
