import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components';
import { useUpdateDocument } from '../../../services/documents/documentHooks';
import { normalizeKind } from '../../../services/documents/documentKinds';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { documentDetailsSchema } from '../../../services/documents/documentSchemas';
import { showFormError } from '../../../services/forms/showFormError';

/** A field that the user has not edited follows `document`, so another manager's change to it is kept. */
export function useDocumentForm(document: SiteDocument) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateDocument = useUpdateDocument(document);
  const form = useForm({
    resolver: yupResolver(documentDetailsSchema),
    values: getDetails(document),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const {
    control,
    formState: { dirtyFields, errors },
  } = form;

  const submit = form.handleSubmit(details =>
    updateDocument.mutate(
      { title: details.title, ...normalizeKind(details) },
      {
        onSuccess(savedDocument) {
          form.reset(getDetails(savedDocument), {
            keepDirtyValues: false,
            keepDirty: false,
          });
          showToast(t('documents.editor.saved'));
        },
        onError: error => showFormError(form, error),
      },
    ),
  );

  return {
    control,
    categoryField: useController({ control, name: 'category' }).field,
    requiredField: useController({ control, name: 'required' }).field,
    isDirty: Object.values(dirtyFields).some(Boolean),
    errorMessage: errors.root?.message,
    isSaving: updateDocument.isPending,
    submit: () => submit(),
  };
}

function getDetails({ title, category, required }: SiteDocument) {
  return { title, category, required };
}
