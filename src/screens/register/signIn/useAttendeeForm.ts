import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { createMobileInput } from '../../../services/auth/contacts';
import { showFormError } from '../../../services/forms/showFormError';
import {
  attendeeSchema,
  toAttendee,
  type AttendeeValues,
} from '../../../services/register/attendeeSchema';
import { buildBoardQuery } from '../../../services/register/boardQueries';
import { useSession } from '../../../services/session/SessionContext';
import { createRecordId } from '../../../utils/ids';
import { toIsoString } from '../../../utils/time';

export function useAttendeeForm(siteId: string) {
  const { api, device, queryClient } = useSession();
  // One id for the form makes a retry after a lost response a replay.
  const [id] = useState(createRecordId);
  const form = useForm<AttendeeValues>({
    resolver: yupResolver(attendeeSchema),
    defaultValues: {
      kind: 'visitor',
      fullName: '',
      company: '',
      mobile: createMobileInput(null, device.locale.getRegion()),
      userId: '',
      reason: '',
    },
  });
  const signIn = useMutation({
    mutationFn(values: AttendeeValues) {
      const now = toIsoString(device.clock.now());
      return api.post('/attendance', {
        body: {
          id,
          siteId,
          reason: values.reason,
          attendee: toAttendee(values),
          arrivedAt: now,
          sentAt: now,
        },
      });
    },
    onSuccess: () =>
      void queryClient.invalidateQueries(buildBoardQuery(api, siteId)),
    onError: error => showFormError(form, error),
  });
  return {
    form,
    signIn,
    submit: form.handleSubmit(values => signIn.mutate(values)),
  };
}
