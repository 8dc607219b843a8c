import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Typography } from '../text/Typography';
import { Field, useInputBoxStyle, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  isOpen?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function SelectField({
  value,
  placeholder = '',
  icon = ChevronDown,
  isOpen = false,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const boxStyle = useInputBoxStyle({
    isFocused: isOpen,
    hasError: Boolean(fieldProps.error),
  });
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text}`}
        aria-expanded={isOpen}
        onPress={() => onPress()}
        style={boxStyle}
      >
        <Typography
          color={value === null ? 'textSecondary' : 'text'}
          style={styles.value}
        >
          {text}
        </Typography>
        <Icon icon={icon} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
