import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import type { AttendeeValues } from '../../../services/register/attendeeSchema';
import { FormMobileField } from '../../common/FormMobileField';

/** Autofill would offer the manager's own details. */
const nameInputProps = {
  autoComplete: 'off',
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function VisitorFields({
  form,
}: {
  form: UseFormReturn<AttendeeValues>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        {...nameInputProps}
        control={form.control}
        name="fullName"
        label={t('register.signIn.fullName')}
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        {...nameInputProps}
        control={form.control}
        name="company"
        label={t('register.signIn.company')}
        onSubmitEditing={() => form.setFocus('mobile')}
      />
      <FormMobileField
        control={form.control}
        name="mobile"
        label={t('register.signIn.mobile')}
        autoComplete="off"
      />
    </>
  );
}
