import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { createMobileInput } from '../../../services/auth/contacts';
import {
  attendeeSchema,
  getAttendee,
  type AttendeeValues,
} from '../../../services/register/attendeeSchema';
import { signInAttendee } from '../../../services/register/attendeeSignIns';
import { useSession } from '../../../services/session/SessionContext';
import type { Site } from '../../../services/sites/siteQueries';

export function useAttendeeForm(site: Site) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const form = useForm<AttendeeValues>({
    resolver: yupResolver(attendeeSchema),
    defaultValues: {
      kind: 'visitor',
      fullName: '',
      company: '',
      mobile: createMobileInput(null, session.device.locale.getRegion()),
      member: null,
      reason: '',
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  // The screen can be left only after its guard has rendered with no unsaved edits.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const submit = form.handleSubmit(values => {
    const attendee = getAttendee(values);
    signInAttendee(session, site, attendee, values.reason);
    showToast(t('register.signIn.done', { name: attendee.fullName }));
  });

  return {
    form,
    submit,
    isSaving: isSubmitting || isSubmitSuccessful,
    hasUnsavedEdits: isDirty && !isSubmitSuccessful,
  };
}
