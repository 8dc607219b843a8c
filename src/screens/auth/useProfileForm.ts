import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../device';
import { createMobileInput, toE164 } from '../../services/auth/contacts';
import { showFormError } from '../../services/forms/showFormError';
import {
  useProfile,
  useUpdateProfile,
} from '../../services/profile/profileHooks';
import { profileSchema } from '../../services/profile/profileSchema';

export function useProfileForm() {
  const { locale } = useDevice();
  const { fullName, company, trade, mobile, email } = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    defaultValues: {
      fullName,
      company,
      trade,
      mobile: createMobileInput(mobile, locale.getRegion()),
      email: email ?? '',
    },
  });

  const submit = form.handleSubmit(values =>
    updateProfile.mutate(
      { ...values, mobile: toE164(values.mobile) },
      { onError: error => showFormError(form, error) },
    ),
  );

  return {
    form,
    isSaving: updateProfile.isPending,
    isSaved: updateProfile.isSuccess,
    submit: () => submit(),
  };
}
