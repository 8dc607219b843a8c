import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { hasErrorCode } from '../../services/api/errors';
import { showFormError } from '../../services/forms/showFormError';
import {
  useNoticesQuery,
  useSaveNotice,
} from '../../services/notices/noticeHooks';
import { noticeSchema } from '../../services/notices/noticeSchema';
import { createRecordId } from '../../utils/ids';

/** Edits the notice `existingId`, or a new one. */
export function useNoticeForm(siteId: string, existingId: string | undefined) {
  const [id] = useState(() => existingId ?? createRecordId());
  const latestNotice = useNoticesQuery(siteId).data?.find(
    notice => notice.id === existingId,
  );
  const [baseVersion, setBaseVersion] = useState(latestNotice?.editVersion);
  const saveNotice = useSaveNotice(siteId);
  const form = useForm({
    resolver: yupResolver(noticeSchema),
    defaultValues: {
      text: latestNotice?.text ?? '',
      pinned: latestNotice?.pinned ?? false,
    },
  });

  const hasConflict = isConflict(saveNotice.error);
  const submit = form.handleSubmit(values => {
    // The screen has shown the conflict, so this save knowingly replaces the latest version.
    const editVersion = hasConflict ? latestNotice?.editVersion : baseVersion;
    setBaseVersion(editVersion);
    saveNotice.mutate(
      { ...values, id, editVersion },
      { onError: error => !isConflict(error) && showFormError(form, error) },
    );
  });

  return {
    form,
    latestNotice,
    hasConflict,
    isSaving: saveNotice.isPending,
    isSaved: saveNotice.isSuccess,
    submit: () => submit(),
  };
}

function isConflict(error: Error | null): boolean {
  return (
    hasErrorCode(error, 'edit_conflict') || hasErrorCode(error, 'not_found')
  );
}
