import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../../device';
import { showFormError } from '../../../services/forms/showFormError';
import { useProfile } from '../../../services/profile/profileHooks';
import {
  mergeSiteValues,
  siteSchema,
  toSiteValues,
  type SiteValues,
} from '../../../services/sites/siteForm';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { useCreateSite } from '../../../services/sites/siteMutations';
import { createRecordId } from '../../../utils/ids';

export function useNewSiteForm() {
  const { locale } = useDevice();
  const { email } = useProfile();
  const createSite = useCreateSite();
  const [siteId] = useState(createRecordId);
  const [template, setTemplate] = useState<ManagedSite>();

  function getInitialValues(source: ManagedSite | undefined): SiteValues {
    return {
      reportEmail: email ?? '',
      timeZone: locale.getTimeZone(),
      requiredLicenceTypes: [],
      reasonPresets: [],
      ...(source && toSiteValues(source)),
      name: '',
      addressText: '',
    };
  }

  const form = useForm<SiteValues>({
    resolver: yupResolver(siteSchema),
    defaultValues: getInitialValues(undefined),
  });

  /** Keeps whatever the manager has already entered. */
  function selectTemplate(newTemplate: ManagedSite | undefined) {
    const values = mergeSiteValues(
      getInitialValues(template),
      form.getValues(),
      getInitialValues(newTemplate),
    );
    form.reset(values, { keepDefaultValues: true });
    setTemplate(newTemplate);
  }

  function onSave(values: SiteValues) {
    createSite.mutate(
      { ...values, id: siteId, templateSiteId: template?.id },
      { onError: error => showFormError(form, error) },
    );
  }

  return {
    siteId,
    template,
    selectTemplate,
    form,
    onSave,
    isSaving: createSite.isPending,
    isSaved: createSite.isSuccess,
  };
}
