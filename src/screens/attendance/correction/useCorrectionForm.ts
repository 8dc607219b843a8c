import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { Attendance } from '../../../services/attendance/attendanceQueries';
import {
  buildCorrectionValues,
  correctionSchema,
  getCorrectionChanges,
} from '../../../services/attendance/correctionForm';
import { useCorrectAttendance } from '../../../services/attendance/detailHooks';
import { showFormError } from '../../../services/forms/showFormError';

export function useCorrectionForm(attendance: Attendance) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { mutate, isPending, isSuccess } = useCorrectAttendance(attendance.id);
  const [initialValues] = useState(() => buildCorrectionValues(attendance));
  const form = useForm({
    resolver: yupResolver(correctionSchema),
    defaultValues: initialValues,
  });

  // Leaving waits for the render that turns `hasUnsavedEdits` off, or the discard guard would block it.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  const submit = form.handleSubmit(values => {
    const changes = getCorrectionChanges(
      values,
      initialValues,
      attendance.timeZone,
    );
    if (!Object.values(changes).some(Boolean)) {
      form.setError('root', { message: t('attendance.correction.unchanged') });
      return;
    }
    mutate(
      { ...changes, note: values.note },
      {
        onSuccess: () => showToast(t('attendance.correction.done')),
        onError: error => showFormError(form, error),
      },
    );
  });

  return {
    form,
    submit,
    isSaving: isPending,
    hasUnsavedEdits: form.formState.isDirty && !isSuccess,
  };
}
