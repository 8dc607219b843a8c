import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import {
  useDeleteDocument,
  useDocumentsQuery,
} from '../../../services/documents/documentHooks';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { QueryContent } from '../../common/QueryContent';
import { ConfirmMutationSheet } from '../../common/ConfirmMutationSheet';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { DocumentEditor } from './DocumentEditor';

export const DocumentEditorScreen = withManagedSite(DocumentEditorLoader);

/** It owns the delete confirmation, which must outlive the document in order to close. */
function DocumentEditorLoader({
  site,
  route,
  navigation,
}: ManagedSiteScreenProps<'DocumentEditor'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const query = useDocumentsQuery(site.id);
  const deleteDocument = useDeleteDocument();
  const confirmation = useDisclosure();
  const [deletionTarget, setDeletionTarget] = useState<SiteDocument>();
  const document = query.data?.find(({ id }) => id === route.params.documentId);

  function requestDeletion() {
    setDeletionTarget(document);
    confirmation.open();
  }

  function handleDeleted() {
    showToast(t('documents.deletion.done'));
    navigation.goBack();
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
      {deletionTarget && (
        <ConfirmMutationSheet
          disclosure={confirmation}
          isDestructive
          title={t('documents.deletion.title')}
          subtitle={deletionTarget.title}
          message={t(
            deletionTarget.category === 'safety'
              ? 'documents.deletion.safetyMessage'
              : 'documents.deletion.message',
          )}
          confirmLabel={t('common.delete')}
          mutation={deleteDocument}
          variables={deletionTarget}
          onDone={handleDeleted}
        />
      )}
    </>
  );
}
