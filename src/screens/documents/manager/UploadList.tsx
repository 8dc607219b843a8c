import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  IconTile,
  InlineError,
  LinkButton,
  ListCard,
  ListRow,
  ProgressBar,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useUploadProgress } from '../../../services/documents/uploads/uploadProgress';
import {
  removeUpload,
  retryUpload,
  type DocumentUpload,
} from '../../../services/documents/uploads/uploadQueue';
import { useSession } from '../../../services/session/SessionContext';
import { formatFileSize, joinDetails } from '../../../utils/text';

export function UploadList({ uploads }: { uploads: DocumentUpload[] }) {
  if (uploads.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {uploads.map(upload => (
        <UploadRow key={upload.mediaId} upload={upload} />
      ))}
    </ListCard>
  );
}

function UploadRow({ upload }: { upload: DocumentUpload }) {
  const { t } = useTranslation();
  const session = useSession();
  const isCompact = useIsCompactLayout();
  const fraction = useUploadProgress(upload.mediaId);
  const {
    failure,
    file: { name, sizeBytes },
  } = upload;
  const queueState = fraction === null ? 'waiting' : 'uploading';

  const removeButton = (
    <IconButton
      icon={X}
      accessibilityLabel={t(
        failure ? 'documents.upload.dismiss' : 'documents.upload.cancel',
        { name },
      )}
      onPress={() => removeUpload(session, upload)}
    />
  );

  return (
    <ListRow
      leading={
        !isCompact && (
          <IconTile
            icon={failure ? FileX : FileUp}
            tone={failure ? 'danger' : 'info'}
          />
        )
      }
      // A failure concerns the file, so its row names the file.
      title={failure ? name : upload.title}
      subtitle={joinDetails(
        t(`documents.upload.${failure ? 'failed' : queueState}`),
        formatFileSize(sizeBytes),
      )}
      action={removeButton}
    >
      {fraction !== null && (
        <ProgressBar fraction={fraction} accessibilityLabel={name} />
      )}
      {failure && (
        <Column align="flex-start">
          <InlineError message={failure.message} />
          {failure.isRetryable && (
            <LinkButton
              icon={RotateCw}
              label={t('documents.upload.retry')}
              accessibilityLabel={t('documents.upload.retryFile', { name })}
              onPress={() => retryUpload(session, upload)}
            />
          )}
        </Column>
      )}
    </ListRow>
  );
}
