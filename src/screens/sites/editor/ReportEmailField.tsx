import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailInputProps, FormTextField } from '../../../components';
import type { SiteValues } from '../../../services/sites/siteForm';

export function ReportEmailField({
  control,
}: {
  control: Control<SiteValues>;
}) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="reportEmail"
      label={t('sites.fields.reportEmail.label')}
      hint={t('sites.fields.reportEmail.hint')}
      enterKeyHint="done"
      {...emailInputProps}
    />
  );
}
