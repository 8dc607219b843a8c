import type { FlashListRef } from '@shopify/flash-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  CardList,
  Column,
  IconButton,
  ListRow,
  NoMatches,
  Row,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../components';
import { useDocumentsQuery } from '../../../services/documents/documentHooks';
import { ALL_CATEGORIES } from '../../../services/documents/documentKinds';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { useSiteUploads } from '../../../services/documents/uploads/uploadHooks';
import { spacing } from '../../../themes';
import { QueryContent } from '../../common/QueryContent';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { CategoryTabs } from '../CategoryTabs';
import { DocumentThumbnail } from '../DocumentThumbnail';
import { EmptyCategory } from '../EmptyCategory';
import { useDocumentFilter } from '../useDocumentFilter';
import { describeVersion } from './describeVersion';
import { UploadFilesButton } from './UploadFilesButton';
import { UploadList } from './UploadList';

export const DocumentManagerScreen = withManagedSite(DocumentManager);

function DocumentManager({
  site,
  route,
  navigation,
}: ManagedSiteScreenProps<'DocumentManager'>) {
  const { t } = useTranslation();
  const query = useDocumentsQuery(site.id);
  const uploads = useSiteUploads(site.id);
  const filter = useDocumentFilter(
    query.data,
    ALL_CATEGORIES,
    route.params.category,
  );
  const listRef = useRef<FlashListRef<SiteDocument>>(null);

  const libraryRoute =
    filter.category === 'safety' ? 'SafetyDocuments' : 'Plans';
  const header = (
    <ScreenHeader
      title={t('documents.manager.title')}
      subtitle={site.name}
      action={
        <IconButton
          icon={LayoutGrid}
          accessibilityLabel={t('documents.manager.openLibrary')}
          onPress={() =>
            navigation.navigate(
              libraryRoute,
              { siteId: site.id },
              { pop: true },
            )
          }
        />
      }
    />
  );

  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <UploadList uploads={uploads} />
      <SearchField
        label={t('documents.search')}
        value={filter.searchText}
        onChangeText={filter.changeSearchText}
      />
      <CategoryTabs
        categories={ALL_CATEGORIES}
        countedDocuments={filter.matches}
        value={filter.category}
        onChange={filter.setCategory}
      />
    </Column>
  );

  const footer = query.data && (
    <UploadFilesButton
      siteId={site.id}
      documents={query.data}
      category={filter.category}
      onCategoryChange={filter.setCategory}
      onQueued={() => listRef.current?.scrollToTop()}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <QueryContent
        query={query}
        errorTitle={t('documents.manager.loadFailed')}
        timeZone={site.timeZone}
      >
        {() => (
          <CardList
            ref={listRef}
            items={filter.visibleDocuments}
            keyExtractor={document => document.id}
            renderRow={document => (
              <ListRow
                leading={<DocumentThumbnail document={document} size="row" />}
                title={document.title}
                subtitle={describeVersion(document, site.timeZone)}
                onPress={() =>
                  navigation.navigate('DocumentEditor', {
                    siteId: site.id,
                    documentId: document.id,
                  })
                }
              >
                {document.required && (
                  <Row>
                    <Badge tone="warning" label={t('documents.required')} />
                  </Row>
                )}
              </ListRow>
            )}
            keyboardDismissMode="on-drag"
            onRefresh={query.refetch}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={
              filter.isSearching ? (
                <NoMatches query={filter.searchText} />
              ) : (
                <EmptyCategory category={filter.category} isManager />
              )
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
});
