import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  textVariants,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../themes';
import { MaxFontScaleContext } from './FontScaleLimit';

/** Text that is already large grows less with the system's text size, so that it still fits. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.4,
  heading: 1.6,
};

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useColors();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    maxFontScales[variant] ?? Infinity,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
