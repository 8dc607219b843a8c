import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, LinkButton, Row } from '../../components';
import type { Attendance } from '../../services/attendance/attendanceQueries';
import { getArrivalDate } from '../../services/attendance/attendanceTimes';
import { useMissingDeparture } from '../../services/attendance/useMissingDeparture';
import { formatDate } from '../../utils/time';
import { SignOffSheet } from './SignOffSheet';

/** Asks when the user left, after an auto-close or a refused departure. */
export function ForgottenSignOffPrompt() {
  const { t } = useTranslation();
  const { attendance, isRefused, dismissPrompt } = useMissingDeparture();
  const [selectedAttendance, setSelectedAttendance] =
    useState<Attendance | null>(null);
  return (
    <>
      {attendance && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t(
            isRefused
              ? 'attendance.forgotten.refused'
              : 'attendance.forgotten.autoClosed',
            {
              site: attendance.siteName,
              date: formatDate(getArrivalDate(attendance), 'weekdayDayMonth'),
            },
          )}
        >
          <Row gap="lg" wraps>
            <Button
              variant="secondary"
              size="medium"
              label={t('attendance.addLeavingTime')}
              onPress={() => setSelectedAttendance(attendance)}
            />
            {!isRefused && (
              <LinkButton
                color="warning"
                label={t('attendance.forgotten.dismiss')}
                onPress={() => dismissPrompt(attendance.id)}
              />
            )}
          </Row>
        </Banner>
      )}
      <SignOffSheet
        attendance={selectedAttendance}
        onClose={() => setSelectedAttendance(null)}
      />
    </>
  );
}
