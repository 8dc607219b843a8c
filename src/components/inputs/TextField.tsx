import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles,
  sizes,
  spacing,
  textVariants,
  useActiveColorScheme,
  useColors,
} from '../../themes';
import { countCharacters } from '../../utils/text';
import { MAX_FONT_SCALE } from '../text/FontScaleLimit';
import { Typography } from '../text/Typography';
import { Field, useInputBoxStyle, type FieldProps } from './Field';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  value: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; the form refuses it. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  characterLimit,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(error) });
  const length = countCharacters(inputProps.value);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <View style={[boxStyle, inputProps.readOnly && styles.readOnlyBox]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.success}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          // Blurring before the next field takes the focus would make the keyboard close and reopen.
          submitBehavior={
            inputProps.enterKeyHint === 'next' ? 'submit' : undefined
          }
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <Typography
            variant="caption"
            color={length > characterLimit ? 'danger' : 'textSecondary'}
            maxFontSizeMultiplier={1.15}
            style={inputProps.multiline && styles.multilineCounter}
          >
            {t('common.characterCount', { length, limit: characterLimit })}
          </Typography>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  readOnlyBox: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 120,
    marginTop: spacing.md,
    marginBottom: spacing.xxl,
    textAlignVertical: 'top',
  },
  multilineCounter: { position: 'absolute', right: spacing.md, bottom: 6 },
}));
