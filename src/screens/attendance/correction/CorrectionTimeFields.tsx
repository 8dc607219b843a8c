import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components';
import type { CorrectionValues } from '../../../services/attendance/correctionForm';

const INITIAL_PICKER_TIME = '15:00';

const labelKeys = {
  arrivedAt: { date: 'attendance.arrivalDate', time: 'attendance.arrivalTime' },
  departedAt: {
    date: 'attendance.departureDate',
    time: 'attendance.departureTime',
  },
} as const;

interface CorrectionTimeFieldsProps {
  control: Control<CorrectionValues>;
  name: keyof typeof labelKeys;
}

/** The fields are stacked, because iOS shows a full-width picker under the open one. */
export function CorrectionTimeFields({
  control,
  name,
}: CorrectionTimeFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <>
      <DateTimeField
        mode="date"
        label={t(labelKeys[name].date)}
        value={field.value.date}
        initialValue={field.value.date}
        onChange={date => field.onChange({ ...field.value, date })}
      />
      <DateTimeField
        mode="time"
        label={t(labelKeys[name].time)}
        placeholder={t('attendance.chooseTime')}
        value={field.value.time}
        initialValue={INITIAL_PICKER_TIME}
        error={fieldState.error?.message}
        onChange={time => field.onChange({ ...field.value, time })}
      />
    </>
  );
}
