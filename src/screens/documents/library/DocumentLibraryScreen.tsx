import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton, Screen, ScreenHeader } from '../../../components';
import { preferencesChanged } from '../../../redux/preferencesSlice';
import { useStoreSelector } from '../../../redux/store';
import { useDocumentsQuery } from '../../../services/documents/documentHooks';
import type { DocumentGroup } from '../../../services/documents/documentKinds';
import type { Site } from '../../../services/sites/siteQueries';
import { QueryContent } from '../../common/QueryContent';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { DocumentLibrary } from './DocumentLibrary';
import { LibrarySkeleton } from './LibrarySkeleton';

export const PlansScreen = withSite(({ site }: SiteScreenProps<'Plans'>) => (
  <DocumentLibraryScreen site={site} group="plans" />
));

export const SafetyDocumentsScreen = withSite(
  ({ site }: SiteScreenProps<'SafetyDocuments'>) => (
    <DocumentLibraryScreen site={site} group="safety" />
  ),
);

function DocumentLibraryScreen({
  site,
  group,
}: {
  site: Site;
  group: DocumentGroup;
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useDocumentsQuery(site.id);
  const isGrid = useStoreSelector(
    state => state.preferences.documentLayout === 'grid',
  );

  const layoutButton = (
    <IconButton
      icon={isGrid ? List : LayoutGrid}
      accessibilityLabel={t(
        isGrid ? 'documents.showList' : 'documents.showGrid',
      )}
      onPress={() =>
        dispatch(
          preferencesChanged({ documentLayout: isGrid ? 'list' : 'grid' }),
        )
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(`documents.groups.${group}.title`)}
          subtitle={site.name}
          action={layoutButton}
        />
      }
    >
      <QueryContent
        query={query}
        errorTitle={t(`documents.groups.${group}.loadFailed`)}
        skeleton={<LibrarySkeleton isGrid={isGrid} />}
        showsDataAge={false}
      >
        {documents => (
          <DocumentLibrary
            site={site}
            group={group}
            documents={documents}
            isGrid={isGrid}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
