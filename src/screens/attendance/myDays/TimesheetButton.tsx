import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton, SegmentedControl } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useOwnAttendance } from '../../../services/attendance/attendanceHooks';
import { DAYS_PER_WEEK } from '../../../services/register/dateRanges';
import { addDays, type CalendarDate } from '../../../utils/time';
import { ExportSheet } from '../../register/ExportSheet';

/** The usual pay periods. */
const WEEK_COUNTS = ['1', '2', '4'];

/** Exports the user's own records for a period that ends on `endDate`. */
export function TimesheetButton({ endDate }: { endDate: CalendarDate }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasUnsentChanges = useOwnAttendance().some(
    record => record.unsentChange,
  );
  const [weekCount, setWeekCount] = useState('1');
  const startDate = addDays(endDate, 1 - Number(weekCount) * DAYS_PER_WEEK);
  return (
    <>
      <IconButton
        icon={Share2}
        accessibilityLabel={t('attendance.myDays.export')}
        onPress={sheet.open}
      />
      <ExportSheet
        isOpen={sheet.isOpen}
        subject={{ kind: 'timesheet', range: { startDate, endDate } }}
        onClose={sheet.close}
      >
        <SegmentedControl
          options={WEEK_COUNTS.map(value => ({
            value,
            label: t('attendance.myDays.weeks', { count: Number(value) }),
          }))}
          value={weekCount}
          onChange={setWeekCount}
        />
        {hasUnsentChanges && (
          <Banner
            tone="warning"
            icon={CloudUpload}
            message={t('attendance.myDays.exportIncomplete')}
          />
        )}
      </ExportSheet>
    </>
  );
}
