import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, Screen } from '../../../components';
import { useConfirmSheet } from '../../../hooks/useConfirmSheet';
import { useProfile } from '../../../services/profile/profileHooks';
import type { SiteValues } from '../../../services/sites/siteForm';
import { DiscardEditsGuard } from '../../common/DiscardEditsGuard';
import { ConfirmAddressSheet } from './ConfirmAddressSheet';

interface SiteFormScreenProps {
  form: UseFormReturn<SiteValues>;
  header: ReactNode;
  submitLabel: string;
  isSaving: boolean;
  isSaved: boolean;
  onSave(values: SiteValues): void;
  children: ReactNode;
}

/** The frame of each site form. It shows a new report address back, unless it is the user's own. */
export function SiteFormScreen({
  form,
  header,
  submitLabel,
  isSaving,
  isSaved,
  onSave,
  children,
}: SiteFormScreenProps) {
  const { t } = useTranslation();
  const { email } = useProfile();
  const { errors, isDirty, defaultValues } = useFormState({
    control: form.control,
  });
  const confirmSheet = useConfirmSheet(
    form.handleSubmit(values => onSave(values)),
  );
  const submit = form.handleSubmit(values => {
    const isKnownAddress = [email, defaultValues?.reportEmail].includes(
      values.reportEmail,
    );
    return isKnownAddress ? onSave(values) : confirmSheet.open();
  });

  // The field that was refused may have scrolled out of view.
  const fieldErrorSummary =
    Object.keys(errors).length > 0 ? t('sites.editor.invalid') : undefined;
  const footer = (
    <>
      <InlineError message={errors.root?.message ?? fieldErrorSummary} />
      <Button label={submitLabel} isLoading={isSaving} onPress={submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <ConfirmAddressSheet
        address={form.getValues('reportEmail')}
        {...confirmSheet.sheetProps}
      />
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !isSaved} />
    </Screen>
  );
}
