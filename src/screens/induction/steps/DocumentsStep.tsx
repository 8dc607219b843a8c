import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
} from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { joinDetails } from '../../../utils/text';
import { useInduction } from '../InductionContext';
import { useOpenRevisionDocument } from '../useOpenRevisionDocument';
import { StepScreen } from './StepScreen';

export function DocumentsStep() {
  const { t } = useTranslation();
  const documents = useInduction().answers.revision.safetyDocuments;
  if (documents.length === 0) {
    return (
      <StepScreen title={t('induction.documents.title')}>
        <EmptyState
          icon={FileText}
          tone="neutral"
          title={t('induction.documents.emptyTitle')}
          message={t('induction.documents.emptyMessage')}
        />
      </StepScreen>
    );
  }
  const hasRequiredDocument = documents.some(document => document.required);
  return (
    <StepScreen
      title={t('induction.documents.title')}
      description={t(
        hasRequiredDocument
          ? 'induction.documents.description'
          : 'induction.documents.optionalDescription',
      )}
    >
      <ListCard>
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </ListCard>
    </StepScreen>
  );
}

function DocumentRow({ document }: { document: Schemas['RevisionDocument'] }) {
  const { t } = useTranslation();
  const { site, answers } = useInduction();
  const openDocument = useOpenRevisionDocument(site.id);
  const { id: documentId, required } = document;
  const isPdf = document.mimeType === 'application/pdf';
  const rowProps = {
    title: document.title,
    subtitle: joinDetails(
      isPdf
        ? t('induction.documents.pdf', { count: document.pageCount })
        : t('induction.documents.image'),
      !required && t('induction.documents.optional'),
    ),
    onPress: () => openDocument(document),
  };

  if (answers.openedDocumentIds.includes(documentId)) {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={Check} tone="success" />}
        badge={<Badge tone="success" label={t('induction.documents.opened')} />}
        hasChevron={false}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={isPdf ? FileText : ImageIcon} />}
      badge={
        required && (
          <Badge tone="warning" label={t('induction.documents.required')} />
        )
      }
      hasChevron={!required}
    />
  );
}
