import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Keyboard } from 'react-native';
import { useDevice, type DateTimePickerProps } from '../../device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useActiveColorScheme } from '../../themes';
import { formatDate, formatTime } from '../../utils/time';
import { Column } from '../layout/Flex';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

type Mode = DateTimePickerProps['mode'];

interface DateTimeFieldProps extends FieldProps {
  mode: Mode;
  /** Wall-clock text: `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  value: string | null;
  /** What the picker shows while `value` is null. */
  initialValue: string;
  /** Replaces the formatted `value`. */
  valueLabel?: string;
  placeholder?: string;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  valueLabel,
  onChange,
  ...selectProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDevice().components;
  const colorScheme = useActiveColorScheme();
  const picker = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  // An inline picker reports no change while it still shows `initialValue`.
  function acceptInlineValue() {
    picker.close();
    if (value === null) {
      onChange(initialValue);
    }
  }

  return (
    <Column gap="sm">
      <SelectField
        icon={mode === 'date' ? Calendar : Clock}
        value={value && (valueLabel ?? formatValue(mode, value))}
        isOpen={picker.isOpen}
        onPress={picker.isOpen ? acceptInlineValue : openPicker}
        {...selectProps}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? initialValue}
          accessibilityLabel={selectProps.label}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </Column>
  );
}

function formatValue(mode: Mode, value: string): string {
  return mode === 'date'
    ? formatDate(value)
    : formatTime(`1970-01-01T${value}:00Z`, 'UTC');
}
