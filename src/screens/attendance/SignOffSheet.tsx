import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  InlineError,
  Sheet,
  useShowToast,
} from '../../components';
import { useDevice } from '../../device';
import { describeError } from '../../services/api/describeError';
import { useSignOff } from '../../services/attendance/attendanceHooks';
import type { Attendance } from '../../services/attendance/attendanceQueries';
import { useSession } from '../../services/session/SessionContext';
import { formatDuration, formatRecentTime } from '../../utils/time';
import { DepartureFields, DepartureShortcuts } from './DepartureFields';
import { useDepartureInput, type DepartureInput } from './useDepartureInput';

interface SignOffSheetProps {
  /** The user's own record or, for a manager, someone else's. Null closes the sheet. */
  attendance: Attendance | null;
  onClose(): void;
}

/** Mounts a new form each time that it opens, and keeps that form until it has slid away. */
export function SignOffSheet({ attendance, onClose }: SignOffSheetProps) {
  const [mountedAttendance, setMountedAttendance] = useState(attendance);
  if (attendance && !mountedAttendance) {
    setMountedAttendance(attendance);
  }
  return (
    mountedAttendance && (
      <SignOffForm
        attendance={mountedAttendance}
        isOpen={attendance?.id === mountedAttendance.id}
        onClose={onClose}
        onClosed={() => setMountedAttendance(null)}
      />
    )
  );
}

interface SignOffFormProps {
  attendance: Attendance;
  isOpen: boolean;
  onClose(): void;
  onClosed(): void;
}

function SignOffForm({ attendance, ...sheetProps }: SignOffFormProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const signOff = useSignOff();
  const input = useDepartureInput(attendance);
  const isOwn = attendance.userId === useSession().userId;
  const isAutoClosed = attendance.status === 'auto_closed';
  const subject = isOwn ? attendance.siteName : attendance.fullName;

  function confirmDeparture() {
    signOff.mutate(
      { attendance, departedAt: input.getFinalDeparture() },
      {
        onSuccess() {
          haptics.playSuccess();
          showToast(t('attendance.signOff.done', { subject }));
          sheetProps.onClose();
        },
      },
    );
  }

  const footer = (
    <>
      <InlineError message={describeError(signOff.error)} />
      <DurationHint input={input} />
      <Button
        label={t('common.confirm')}
        isDisabled={input.departedAt === null || input.error !== null}
        isLoading={signOff.isPending || signOff.isSuccess}
        onPress={confirmDeparture}
      />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      title={t(
        isAutoClosed
          ? 'attendance.signOff.autoClosedTitle'
          : 'attendance.signOff.title',
      )}
      subtitle={t('attendance.signOff.subtitle', {
        subject,
        time: formatRecentTime(
          attendance.arrivedAt,
          attendance.timeZone,
          input.bounds.now,
        ),
      })}
      footer={footer}
    >
      <DepartureFields input={input} isOwn={isOwn} />
      {!isAutoClosed && <DepartureShortcuts input={input} />}
    </Sheet>
  );
}

function DurationHint({
  input: { bounds, departedAt, error },
}: {
  input: DepartureInput;
}) {
  const { t } = useTranslation();
  if (departedAt === null) {
    return <FooterHint text={t('attendance.signOff.timeRequired')} />;
  }
  const duration = formatDuration(departedAt - bounds.arrivedAt);
  return error ? null : (
    <FooterHint text={t('attendance.signOff.duration', { duration })} />
  );
}
