import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  LinkButton,
  ListCard,
  ListRow,
  SectionTitle,
  SwitchRow,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { useDocumentStorage } from '../../../services/documents/useDocumentStorage';
import { useSiteDownload } from '../../../services/documents/useSiteDownload';
import { spacing } from '../../../themes';
import { formatFileSize, joinDetails } from '../../../utils/text';
import { ConfirmMutationSheet } from '../../common/ConfirmMutationSheet';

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
      <ConfirmMutationSheet
        disclosure={confirmation}
        isDestructive
        title={t('documents.storage.clearTitle')}
        message={t('documents.storage.clearMessage')}
        confirmLabel={t('documents.storage.clearConfirm')}
        mutation={clearStorage}
        variables={undefined}
        onDone={() => showToast(t('documents.storage.cleared'))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
