import { yupResolver } from '@hookform/resolvers/yup';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FormTextField,
  IconTile,
  ListCard,
  ListRow,
  Sheet,
} from '../../../components';
import type { PickedFile } from '../../../device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { versionDetailsSchema } from '../../../services/documents/documentSchemas';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { parseFileName } from '../../../services/documents/fileNames';
import { useEnqueueUploads } from '../../../services/documents/uploads/uploadHooks';
import { formatFileSize } from '../../../utils/text';
import { PickFilesButton } from './PickFilesButton';
import { UploadSheetFooter } from './UploadSheetFooter';

/** Picks a file, then asks for its revision label and note. A closed sheet keeps what was typed. */
export function NewVersionButton({ document }: { document: SiteDocument }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const enqueueUploads = useEnqueueUploads();
  const [file, setFile] = useState<PickedFile | null>(null);
  const form = useForm({
    resolver: yupResolver(versionDetailsSchema),
    defaultValues: { revisionLabel: '', note: '' },
  });
  const { id: documentId, siteId, title } = document;

  function reviewFile([pickedFile]: [PickedFile, ...PickedFile[]]) {
    const { revisionLabel } = parseFileName(pickedFile.name);
    if (revisionLabel) {
      form.setValue('revisionLabel', revisionLabel);
    }
    setFile(pickedFile);
    enqueueUploads.reset();
    sheet.open();
  }

  function handleQueued() {
    sheet.close();
    form.reset();
  }

  const uploadVersion = form.handleSubmit(details => {
    if (file) {
      const request = { siteId, documentId, title, newDocument: null, file };
      enqueueUploads.mutate([{ ...request, ...details }], {
        onSuccess: handleQueued,
      });
    }
  });

  return (
    <>
      <PickFilesButton
        label={t('documents.newVersion.pick')}
        onPick={reviewFile}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.newVersion.title')}
        subtitle={t('documents.upload.supersedes', {
          title,
          version: formatVersionName(document),
        })}
        footer={
          <UploadSheetFooter
            status={enqueueUploads.status}
            onUpload={uploadVersion}
          />
        }
      >
        {file && (
          <ListCard>
            <ListRow
              leading={<IconTile icon={FileUp} tone="info" />}
              title={file.name}
              subtitle={formatFileSize(file.sizeBytes)}
            />
          </ListCard>
        )}
        <FormTextField
          control={form.control}
          name="revisionLabel"
          label={t('documents.newVersion.label')}
          placeholder={t('documents.newVersion.labelPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('note')}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t('documents.newVersion.note')}
          enterKeyHint="done"
        />
        {document.required && (
          <Banner
            tone="info"
            icon={Info}
            message={t('documents.newVersion.requiredNotice')}
          />
        )}
      </Sheet>
    </>
  );
}
