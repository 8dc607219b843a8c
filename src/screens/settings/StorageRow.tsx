import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  IconTile,
  ListRow,
  useShowToast,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { describeError } from '../../services/api/describeError';
import { useDocumentStorage } from '../../services/documents/useDocumentStorage';
import { formatFileSize } from '../../utils/text';

export function StorageRow() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sheet = useDisclosure();
  const { fileCount, sizeBytes, clearStorage } = useDocumentStorage();
  const size = formatFileSize(sizeBytes);

  function handleCleared() {
    sheet.close();
    showToast(t('settings.storage.cleared'));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={HardDrive} />}
        title={t('settings.storage.title')}
        subtitle={
          fileCount > 0
            ? t('settings.storage.used', { size })
            : t('settings.storage.empty')
        }
        action={
          fileCount > 0 && (
            <Button
              variant="secondary"
              size="medium"
              label={t('settings.storage.clear')}
              onPress={sheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isDestructive
        title={t('settings.storage.confirmTitle')}
        message={t('settings.storage.confirmMessage')}
        confirmLabel={t('settings.storage.confirm', { size })}
        isLoading={clearStorage.isPending}
        error={describeError(clearStorage.error)}
        onConfirm={() =>
          clearStorage.mutate(undefined, { onSuccess: handleCleared })
        }
      />
    </>
  );
}
