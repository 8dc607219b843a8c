import { useEffect, useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import {
  createThemedStyles,
  radii,
  textVariants,
  useColors,
} from '../../themes';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  kind: 'one_time_code' | 'site_code';
  accessibilityLabel: string;
  value: string;
  hasError: boolean;
  /** Receives up to six characters in upper case, without spaces or hyphens. */
  onChange(code: string): void;
}

export function CodeInput({
  kind,
  accessibilityLabel,
  value,
  hasError,
  onChange,
}: CodeInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<OtpInputRef>(null);
  const isNumeric = kind === 'one_time_code';

  useEffect(() => inputRef.current?.setValue(value), [value]);

  function handleChangeText(text: string) {
    const ignoredCharacters = isNumeric ? /\D/g : /[^A-Z0-9]/g;
    const code = text
      .toUpperCase()
      .replace(ignoredCharacters, '')
      .slice(0, CODE_LENGTH);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      type={isNumeric ? 'numeric' : 'alphanumeric'}
      focusColor={hasError ? colors.danger : colors.success}
      textProps={{ maxFontSizeMultiplier: 1.2 }}
      // OtpInput's own handler and length limit would drop a pasted "K7M-4QX".
      textInputProps={{
        accessibilityLabel,
        maxLength: undefined,
        onChangeText: handleChangeText,
        autoCapitalize: 'characters',
        autoCorrect: false,
        ...(!isNumeric && { autoComplete: 'off', textContentType: 'none' }),
      }}
      theme={{
        containerStyle: styles.row,
        pinCodeContainerStyle: {
          ...styles.cell,
          ...(hasError && styles.invalidCell),
        },
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.character,
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: 6 },
  cell: {
    flex: 1,
    height: 64,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2 },
  invalidCell: { borderWidth: 2, borderColor: colors.danger },
  character: { ...textVariants.title, color: colors.text },
}));
