import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Sheet, SwitchRow } from '../../../components';
import type { PickedFile } from '../../../device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { DocumentCategory } from '../../../services/documents/documentKinds';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import {
  buildBatch,
  buildUploadRequest,
  type BatchEntry,
} from '../../../services/documents/uploads/uploadBatch';
import { useEnqueueUploads } from '../../../services/documents/uploads/uploadHooks';
import { formatFileSize, joinDetails } from '../../../utils/text';
import { DocumentKindFields } from './DocumentKindFields';
import { PickFilesButton } from './PickFilesButton';
import { UploadSheetFooter } from './UploadSheetFooter';

interface UploadFilesButtonProps {
  siteId: string;
  documents: SiteDocument[];
  category: DocumentCategory;
  onCategoryChange(category: DocumentCategory): void;
  onQueued(): void;
}

/** Picks several files, then shows what each will become before any is uploaded. */
export function UploadFilesButton({
  siteId,
  documents,
  category,
  onCategoryChange,
  onQueued,
}: UploadFilesButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const enqueueUploads = useEnqueueUploads();
  const [entries, setEntries] = useState<BatchEntry[]>([]);
  const [required, setRequired] = useState(false);

  function reviewFiles(files: PickedFile[]) {
    setEntries(buildBatch(files, documents));
    enqueueUploads.reset();
    sheet.open();
  }

  function toggleNewVersion(toggledEntry: BatchEntry) {
    setEntries(
      entries.map(entry =>
        entry === toggledEntry
          ? { ...entry, isNewVersion: !entry.isNewVersion }
          : entry,
      ),
    );
  }

  function uploadBatch() {
    const requests = entries.map(entry =>
      buildUploadRequest(siteId, entry, { category, required }),
    );
    enqueueUploads.mutate(requests, {
      onSuccess() {
        sheet.close();
        onQueued();
      },
    });
  }

  return (
    <>
      <PickFilesButton
        allowsMultiple
        label={t('documents.upload.pick')}
        onPick={reviewFiles}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('documents.upload.title', { count: entries.length })}
        footer={
          <UploadSheetFooter
            status={enqueueUploads.status}
            onUpload={uploadBatch}
          />
        }
      >
        {entries.some(entry => !entry.isNewVersion) && (
          <DocumentKindFields
            category={category}
            required={required}
            onCategoryChange={onCategoryChange}
            onRequiredChange={setRequired}
          />
        )}
        <ListCard>
          {entries.map(entry => (
            <BatchEntryRow
              key={entry.file.path}
              entry={entry}
              onToggle={() => toggleNewVersion(entry)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

function BatchEntryRow({
  entry,
  onToggle,
}: {
  entry: BatchEntry;
  onToggle(): void;
}) {
  const { t } = useTranslation();
  const { file, revisionLabel, matchedDocument, isNewVersion } = entry;
  const title = joinDetails(
    entry.title,
    revisionLabel && t('documents.revision', { label: revisionLabel }),
  );
  const newDocumentText = joinDetails(
    t('documents.upload.newDocument'),
    formatFileSize(file.sizeBytes),
  );
  if (!matchedDocument) {
    return <ListRow title={title} subtitle={newDocumentText} />;
  }
  const newVersionText = t('documents.upload.supersedes', {
    title: matchedDocument.title,
    version: formatVersionName(matchedDocument),
  });
  return (
    <SwitchRow
      title={title}
      subtitle={isNewVersion ? newVersionText : newDocumentText}
      isOn={isNewVersion}
      onChange={onToggle}
    />
  );
}
