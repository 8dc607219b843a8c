import { yupResolver } from '@hookform/resolvers/yup';
import Ban from 'lucide-react-native/icons/ban';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  FormTextField,
  LinkButton,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { limits } from '../../../services/api/limits.generated';
import type { Attendance } from '../../../services/attendance/attendanceQueries';
import { noteSchema } from '../../../services/attendance/correctionForm';
import { useVoidAttendance } from '../../../services/attendance/detailHooks';
import { showFormError } from '../../../services/forms/showFormError';

export function VoidAttendanceButton({
  attendance,
}: {
  attendance: Attendance;
}) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const showToast = useShowToast();
  const voidAttendance = useVoidAttendance(attendance.id);
  const form = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { note: '' },
  });

  const submit = form.handleSubmit(({ note }) =>
    voidAttendance.mutate(note, {
      onSuccess() {
        showToast(t('attendance.voiding.done'));
        sheet.close();
      },
      onError: error => showFormError(form, error),
    }),
  );

  return (
    <>
      {!attendance.isVoided && (
        <LinkButton
          icon={Ban}
          color="danger"
          label={t('attendance.voiding.action')}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        isDestructive
        isLoading={voidAttendance.isPending}
        title={t('attendance.voiding.title')}
        subtitle={attendance.fullName}
        message={t('attendance.voiding.message')}
        confirmLabel={t('attendance.voiding.confirm')}
        error={form.formState.errors.root?.message}
        onConfirm={submit}
        onClose={sheet.close}
      >
        <FormTextField
          control={form.control}
          name="note"
          label={t('attendance.voiding.note')}
          characterLimit={limits.reasonLength}
          enterKeyHint="done"
        />
      </ConfirmSheet>
    </>
  );
}
