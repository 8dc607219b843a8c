import { useTranslation } from 'react-i18next';
import { emailInputProps, FormTextField } from '../../components';
import { FormMobileField } from '../common/FormMobileField';
import type { ContactForm } from './useContactForm';

export function ContactField({
  form,
  hint,
}: {
  form: ContactForm;
  hint: string;
}) {
  const { t } = useTranslation();
  const fieldProps = {
    control: form.control,
    hint,
    enterKeyHint: 'send',
    onSubmitEditing: form.submit,
  } as const;
  return form.kind === 'mobile' ? (
    <FormMobileField name="mobile" label={t('auth.mobile')} {...fieldProps} />
  ) : (
    <FormTextField
      name="email"
      label={t('auth.email')}
      {...emailInputProps}
      {...fieldProps}
    />
  );
}
