import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipScrollView,
  FooterHint,
  Sheet,
} from '../../../components';
import {
  createRange,
  getPeriodRange,
  isSameRange,
  rangePresets,
  type DateRange,
} from '../../../services/register/dateRanges';
import { formatDateRange, type CalendarDate } from '../../../utils/time';
import { Calendar } from './Calendar';

interface DateRangeSheetProps {
  isOpen: boolean;
  onClose(): void;
  today: CalendarDate;
  range: DateRange;
  onSelect(range: DateRange): void;
}

export function DateRangeSheet({
  isOpen,
  onClose,
  today,
  range,
  onSelect,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [pickedDates, setPickedDates] = useState<CalendarDate[]>([]);
  const [firstDate, secondDate] = pickedDates;
  const draftRange = firstDate ? createRange(firstDate, secondDate) : range;
  const canExtend = pickedDates.length === 1;

  function applyRange(newRange: DateRange) {
    onSelect(newRange);
    onClose();
  }

  const footer = (
    <>
      <FooterHint
        text={t(
          canExtend ? 'register.dates.pickSecond' : 'register.dates.pickFirst',
        )}
      />
      <Button
        label={t('register.dates.apply', {
          dates: formatDateRange(draftRange.startDate, draftRange.endDate),
        })}
        onPress={() => applyRange(draftRange)}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setPickedDates([])}
      title={t('register.dates.title')}
      footer={footer}
    >
      <ChipScrollView role="radiogroup">
        {rangePresets.map(({ name, period, offset }) => {
          const presetRange = getPeriodRange(today, period, offset);
          return (
            <Chip
              key={name}
              role="radio"
              label={t(`register.dates.presets.${name}`)}
              isSelected={isSameRange(presetRange, draftRange)}
              onPress={() => applyRange(presetRange)}
            />
          );
        })}
      </ChipScrollView>
      <Calendar
        today={today}
        range={draftRange}
        onPickDate={date =>
          setPickedDates(canExtend ? [...pickedDates, date] : [date])
        }
      />
    </Sheet>
  );
}
