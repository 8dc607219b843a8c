import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import type { SiteValues } from '../../../services/sites/siteForm';
import { ChoiceListField } from './ChoiceListField';
import { ReportEmailField } from './ReportEmailField';
import { TimeZoneField } from './TimeZoneField';

export function SiteFields({ form }: { form: UseFormReturn<SiteValues> }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('sites.fields.name.label')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('addressText')}
      />
      <FormTextField
        control={control}
        name="addressText"
        label={t('sites.fields.addressText.label')}
        placeholder={t('sites.fields.addressText.placeholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('reportEmail')}
      />
      <ReportEmailField control={control} />
      <TimeZoneField control={control} />
      <ChoiceListField control={control} name="requiredLicenceTypes" />
      <ChoiceListField control={control} name="reasonPresets" />
    </>
  );
}
