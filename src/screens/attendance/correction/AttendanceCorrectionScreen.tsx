import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  InlineError,
  Screen,
  ScreenHeader,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { limits } from '../../../services/api/limits.generated';
import type { Attendance } from '../../../services/attendance/attendanceQueries';
import { useAttendanceDetailQuery } from '../../../services/attendance/detailHooks';
import { DiscardEditsGuard } from '../../common/DiscardEditsGuard';
import { CorrectionTimeFields } from './CorrectionTimeFields';
import { useCorrectionForm } from './useCorrectionForm';

/** Opens from the Visit screen, which has loaded the record and keeps it cached. */
export function AttendanceCorrectionScreen({
  route,
}: ScreenProps<'AttendanceCorrection'>) {
  const detail = useAttendanceDetailQuery(route.params.attendanceId).data;
  return detail ? <CorrectionForm attendance={detail.attendance} /> : null;
}

function CorrectionForm({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation();
  const { form, submit, isSaving, hasUnsavedEdits } =
    useCorrectionForm(attendance);
  const { errors } = form.formState;
  // A time field cannot take the focus, so its error may be scrolled out of view.
  const footerError =
    errors.arrivedAt || errors.departedAt
      ? t('attendance.correction.checkTimes')
      : errors.root?.message;
  return (
    <Screen
      header={
        <ScreenHeader
          backKind="close"
          title={t('attendance.correction.title')}
          subtitle={attendance.fullName}
        />
      }
      footer={
        <>
          <InlineError message={footerError} />
          <Button
            label={t('attendance.correction.save')}
            isLoading={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <CorrectionTimeFields control={form.control} name="arrivedAt" />
      <CorrectionTimeFields control={form.control} name="departedAt" />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('attendance.correction.reason')}
        characterLimit={limits.reasonLength}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('attendance.correction.note')}
        placeholder={t('attendance.correction.notePlaceholder')}
        hint={t('attendance.correction.noteHint')}
        characterLimit={limits.reasonLength}
        enterKeyHint="done"
      />
      <DiscardEditsGuard hasUnsavedEdits={hasUnsavedEdits} />
    </Screen>
  );
}
