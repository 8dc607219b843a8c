import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { hasErrorCode } from '../../../services/api/errors';
import { showFormError } from '../../../services/forms/showFormError';
import { useSession } from '../../../services/session/SessionContext';
import { fetchManagedSite } from '../../../services/sites/siteCache';
import {
  listSiteChanges,
  mergeSiteValues,
  siteSchema,
  toSiteValues,
  type SiteChange,
  type SiteValues,
} from '../../../services/sites/siteForm';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { useUpdateSite } from '../../../services/sites/siteMutations';
import { useLeaveWhenSaved } from '../../common/useLeaveWhenSaved';

/** Edits `site`, then leaves the screen. Another manager's concurrent edit is merged in and shown. */
export function useSiteEditorForm(site: ManagedSite, toastMessage: string) {
  const session = useSession();
  const updateSite = useUpdateSite(site.id);
  const [baseSite, setBaseSite] = useState(site);
  const [remoteChanges, setRemoteChanges] = useState<SiteChange[]>([]);
  const conflictSheet = useDisclosure();
  const form = useForm<SiteValues>({
    resolver: yupResolver(siteSchema),
    defaultValues: toSiteValues(site),
  });
  useLeaveWhenSaved(updateSite.isSuccess, toastMessage);

  function rebaseEdits(latestSite: ManagedSite) {
    const base = toSiteValues(baseSite);
    const remote = toSiteValues(latestSite);
    const merged = mergeSiteValues(base, form.getValues(), remote);
    form.reset(remote);
    form.reset(merged, { keepDefaultValues: true });
    setBaseSite(latestSite);
    setRemoteChanges(listSiteChanges(base, remote));
    conflictSheet.open();
  }

  function handleError(error: Error) {
    const showError = (cause: Error) => showFormError(form, cause);
    if (hasErrorCode(error, 'edit_conflict')) {
      fetchManagedSite(session, site.id).then(rebaseEdits, showError);
    } else {
      showError(error);
    }
  }

  function onSave(values: SiteValues) {
    const { editVersion } = baseSite.settings;
    updateSite.mutate({ ...values, editVersion }, { onError: handleError });
  }

  return {
    formProps: {
      form,
      onSave,
      isSaving: updateSite.isPending,
      isSaved: updateSite.isSuccess,
    },
    conflictProps: {
      changes: remoteChanges,
      isOpen: conflictSheet.isOpen,
      onClose: conflictSheet.close,
    },
  };
}
