import { useTranslation } from 'react-i18next';
import { Chip, DateTimeField, Row } from '../../components';
import {
  combineDateAndTime,
  toWallClockTime,
} from '../../services/attendance/attendanceTimes';
import {
  listDepartureDates,
  resolveDepartureTime,
} from '../../services/attendance/departureRules';
import {
  formatDuration,
  formatRecentTime,
  formatRelativeDate,
  formatTime,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
} from '../../utils/time';
import type { DepartureInput } from './useDepartureInput';

const SHORTCUT_OFFSETS_MS = [15 * MINUTE_MS, HOUR_MS];
const TYPICAL_DURATION_MS = 8 * HOUR_MS;

/** The time, and a choice of date when the departure could be on more than one. */
export function DepartureFields({
  input,
  isOwn,
}: {
  input: DepartureInput;
  isOwn: boolean;
}) {
  const { t } = useTranslation();
  const { bounds, departedAt, error, setSelection } = input;
  const { arrivedAt, now, timeZone } = bounds;
  const today = toCalendarDate(now, timeZone);
  const dates = listDepartureDates(bounds);
  const selectedDate = toCalendarDate(departedAt ?? arrivedAt, timeZone);
  const pickerInstant =
    departedAt ?? Math.min(now, arrivedAt + TYPICAL_DURATION_MS);
  const pickerTime = toWallClockTime(pickerInstant, timeZone);
  const errorMessage = error
    ? t(`attendance.signOff.errors.${error}`, {
        context: isOwn ? 'own' : undefined,
        time: formatRecentTime(arrivedAt, timeZone, now),
      })
    : undefined;
  return (
    <>
      <DateTimeField
        mode="time"
        label={t('attendance.departureTime')}
        placeholder={t('attendance.chooseTime')}
        value={departedAt === null ? null : pickerTime}
        initialValue={pickerTime}
        valueLabel={t('time.dayAndTime', {
          day: formatRelativeDate(selectedDate, today),
          time: formatTime(pickerInstant, timeZone),
        })}
        error={errorMessage}
        onChange={time =>
          setSelection(resolveDepartureTime(time, selectedDate, bounds))
        }
      />
      {departedAt !== null && dates.length > 1 && (
        <Row
          role="radiogroup"
          aria-label={t('attendance.departureDate')}
          gap="sm"
          wraps
        >
          {dates.map(date => (
            <Chip
              key={date}
              role="radio"
              label={formatRelativeDate(date, today)}
              isSelected={date === selectedDate}
              onPress={() =>
                setSelection(combineDateAndTime(date, pickerTime, timeZone))
              }
            />
          ))}
        </Row>
      )}
    </>
  );
}

export function DepartureShortcuts({ input }: { input: DepartureInput }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wraps>
      <Chip
        label={t('attendance.signOff.now')}
        onPress={() => input.setSelection('now')}
      />
      {SHORTCUT_OFFSETS_MS.map(offsetMs => (
        <Chip
          key={offsetMs}
          label={t('attendance.signOff.ago', {
            duration: formatDuration(offsetMs),
          })}
          onPress={() => input.setSelection(input.bounds.now - offsetMs)}
        />
      ))}
    </Row>
  );
}
