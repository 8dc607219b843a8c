import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../components';

type Mode = DateTimePickerProps['mode'];

export const DateTimePicker =
  Platform.OS === 'android' ? DialogPicker : InlinePicker;

function InlinePicker({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  return (
    <NativePicker
      display="spinner"
      mode={mode}
      value={parseValue(value, mode)}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatValue(date, mode))}
      style={styles.inlinePicker}
    />
  );
}

/** Opens the dialog once. The library's own component resets it whenever a callback prop changes. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const closeDialog = useEffectEvent((pickedDate?: Date) => {
    if (pickedDate) {
      onChange(formatValue(pickedDate, mode));
    }
    onClose();
  });
  const getInitialDate = useEffectEvent(() => parseValue(value, mode));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * The pickers take a `Date` in the phone's zone. A date is set at noon, and a time on a day with
 * no daylight saving change, so that every wall-clock value exists.
 */
function parseValue(value: string, mode: Mode): Date {
  return moment(
    mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`,
  ).toDate();
}

function formatValue(date: Date, mode: Mode): string {
  return moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
