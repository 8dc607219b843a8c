import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  EmptyState,
  Screen,
  ScreenHeader,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { describeError } from '../../../services/api/describeError';
import {
  useDeleteDocument,
  useDocumentsQuery,
} from '../../../services/documents/documentHooks';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { QueryContent } from '../../common/QueryContent';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { DocumentEditor } from './DocumentEditor';

export const DocumentEditorScreen = withSite(DocumentEditorLoader);

/** It owns the delete confirmation, which must outlive the document in order to close. */
function DocumentEditorLoader({
  site,
  route,
  navigation,
}: SiteScreenProps<'DocumentEditor'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const query = useDocumentsQuery(site.id);
  const deleteDocument = useDeleteDocument();
  const confirmation = useDisclosure();
  const [deletionTarget, setDeletionTarget] = useState<SiteDocument>();
  const document = query.data?.find(({ id }) => id === route.params.documentId);

  function requestDeletion() {
    setDeletionTarget(document);
    deleteDocument.reset();
    confirmation.open();
  }

  function leaveIfDeleted() {
    if (deleteDocument.isSuccess) {
      showToast(t('documents.deletion.done'));
      navigation.goBack();
    }
  }

  return (
    <>
      {document ? (
        <DocumentEditor
          site={site}
          document={document}
          onDelete={requestDeletion}
        />
      ) : (
        <Screen header={<ScreenHeader />}>
          <QueryContent
            query={query}
            errorTitle={t('documents.manager.loadFailed')}
          >
            {() => (
              <EmptyState
                icon={FileX}
                tone="neutral"
                title={t('documents.deletion.missing')}
              />
            )}
          </QueryContent>
        </Screen>
      )}
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        isDestructive
        title={t('documents.deletion.title')}
        subtitle={deletionTarget?.title}
        message={t(
          deletionTarget?.category === 'safety'
            ? 'documents.deletion.safetyMessage'
            : 'documents.deletion.message',
        )}
        confirmLabel={t('common.delete')}
        isLoading={deleteDocument.isPending}
        error={describeError(deleteDocument.error)}
        onConfirm={() =>
          deletionTarget &&
          deleteDocument.mutate(deletionTarget, {
            onSuccess: confirmation.close,
          })
        }
        onClose={confirmation.close}
        onClosed={leaveIfDeleted}
      />
    </>
  );
}
