import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  IconButton,
  IconTile,
  InlineError,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Touchable,
  Typography,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { useDocumentsQuery } from '../../../services/documents/documentHooks';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { useSiteUploads } from '../../../services/documents/uploads/uploadHooks';
import type { Site } from '../../../services/sites/siteQueries';
import { formatFileSize, joinDetails } from '../../../utils/text';
import { DiscardEditsGuard } from '../../common/DiscardEditsGuard';
import { DataAgeBanner } from '../../common/QueryContent';
import { DocumentThumbnail } from '../DocumentThumbnail';
import { describeVersion } from './describeVersion';
import { DocumentKindFields } from './DocumentKindFields';
import { NewVersionButton } from './NewVersionButton';
import { ReadersRow } from './ReadersRow';
import { UploadList } from './UploadList';
import { useDocumentForm } from './useDocumentForm';

interface DocumentEditorProps {
  site: Site;
  document: SiteDocument;
  onDelete(): void;
}

export function DocumentEditor({
  site,
  document,
  onDelete,
}: DocumentEditorProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useDocumentsQuery(site.id);
  const form = useDocumentForm(document);
  const uploads = useSiteUploads(site.id).filter(
    upload => upload.documentId === document.id,
  );
  const openViewer = () =>
    navigation.navigate('DocumentViewer', {
      siteId: site.id,
      documentId: document.id,
    });

  const header = (
    <ScreenHeader
      title={document.title}
      subtitle={site.name}
      action={
        <IconButton
          icon={Trash}
          accessibilityLabel={t('documents.deletion.start')}
          onPress={onDelete}
        />
      }
    />
  );

  const footer = form.isDirty ? (
    <>
      <InlineError message={form.errorMessage} />
      <Button
        label={t('documents.editor.save')}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
    </>
  ) : (
    <NewVersionButton document={document} />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <DataAgeBanner query={query} timeZone={site.timeZone} />
      <UploadList uploads={uploads} />
      <Touchable aria-label={t('documents.editor.open')} onPress={openViewer}>
        <DocumentThumbnail document={document} size="full" />
      </Touchable>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Layers} tone="success" />}
          title={describeVersion(document, site.timeZone)}
          subtitle={joinDetails(
            document.uploaderName,
            formatFileSize(document.sizeBytes),
          )}
          onPress={openViewer}
        >
          {document.note && (
            <Typography variant="secondary">{document.note}</Typography>
          )}
        </ListRow>
        <ReadersRow document={document} timeZone={site.timeZone} />
      </ListCard>
      <FormTextField
        control={form.control}
        name="title"
        label={t('documents.editor.title')}
        enterKeyHint="done"
      />
      <DocumentKindFields
        category={form.categoryField.value}
        required={form.requiredField.value}
        onCategoryChange={form.categoryField.onChange}
        onRequiredChange={form.requiredField.onChange}
      />
      <DiscardEditsGuard hasUnsavedEdits={form.isDirty} />
    </Screen>
  );
}
