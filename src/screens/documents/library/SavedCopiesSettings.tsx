import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  ConfirmSheet,
  LinkButton,
  ListCard,
  ListRow,
  SectionTitle,
  SwitchRow,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { describeError } from '../../../services/api/describeError';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { useDocumentStorage } from '../../../services/documents/useDocumentStorage';
import { useSiteDownload } from '../../../services/documents/useSiteDownload';
import { spacing } from '../../../themes';
import { formatFileSize, joinDetails } from '../../../utils/text';

export function SavedCopiesSettings({
  siteId,
  documents,
}: {
  siteId: string;
  documents: SiteDocument[];
}) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const confirmation = useDisclosure();
  const { isSynced, setIsSynced } = useSiteDownload(siteId, documents);
  const { fileCount, sizeBytes, clearStorage } = useDocumentStorage(siteId);

  function handleCleared() {
    confirmation.close();
    showToast(t('documents.storage.cleared'));
  }

  return (
    <Column gap="md" style={styles.section}>
      <SectionTitle title={t('documents.storage.title')} />
      <ListCard>
        <SwitchRow
          title={t('documents.storage.sync')}
          subtitle={t('documents.storage.syncHint')}
          isOn={isSynced}
          onChange={setIsSynced}
        />
        <ListRow
          title={t('documents.storage.spaceUsed')}
          subtitle={joinDetails(
            formatFileSize(sizeBytes),
            t('documents.fileCount', { count: fileCount }),
          )}
          action={
            fileCount > 0 && (
              <LinkButton
                color="danger"
                label={t('documents.storage.clear')}
                onPress={confirmation.open}
              />
            )
          }
        />
      </ListCard>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        isDestructive
        title={t('documents.storage.clearTitle')}
        message={t('documents.storage.clearMessage')}
        confirmLabel={t('documents.storage.clearConfirm')}
        isLoading={clearStorage.isPending}
        error={describeError(clearStorage.error)}
        onConfirm={() =>
          clearStorage.mutate(undefined, { onSuccess: handleCleared })
        }
        onClose={confirmation.close}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
