import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CardList,
  Column,
  NoMatches,
  SearchField,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { savedFilesKey } from '../../../services/documents/documentFiles';
import {
  categoriesByGroup,
  filterByCategory,
  type DocumentGroup,
} from '../../../services/documents/documentKinds';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import { useIsVersionOpened } from '../../../services/documents/documentViews';
import { useSession } from '../../../services/session/SessionContext';
import type { Site } from '../../../services/sites/siteQueries';
import { useStoredValue } from '../../../services/storage/useStoredValue';
import { spacing } from '../../../themes';
import { CategoryTabs } from '../CategoryTabs';
import { EmptyCategory } from '../EmptyCategory';
import { useDocumentFilter } from '../useDocumentFilter';
import { DocumentGrid } from './DocumentGrid';
import { DocumentCard, DocumentListRow } from './DocumentItems';
import { SavedCopiesBanner } from './SavedCopiesBanner';
import { SavedCopiesSettings } from './SavedCopiesSettings';

interface DocumentLibraryProps {
  site: Site;
  group: DocumentGroup;
  /** The site's whole list, of every category. */
  documents: SiteDocument[];
  isGrid: boolean;
  onRefresh(): Promise<unknown>;
}

export function DocumentLibrary({
  site,
  group,
  documents,
  isGrid,
  onRefresh,
}: DocumentLibraryProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const categories = categoriesByGroup[group];
  const filter = useDocumentFilter(documents, categories);
  const isVersionOpened = useIsVersionOpened(site.id);
  const savedFiles = useStoredValue(useSession().cacheStore, savedFilesKey);
  const hasDocuments = filterByCategory(documents, ...categories).length > 0;
  const Item = isGrid ? DocumentCard : DocumentListRow;
  const ItemList = isGrid ? DocumentGrid : CardList<SiteDocument>;

  const header = (
    <Column gap="md" style={styles.header}>
      <SearchField
        label={t('documents.search')}
        value={filter.searchText}
        onChangeText={filter.changeSearchText}
      />
      {categories.length > 1 && (
        <CategoryTabs
          categories={categories}
          countedDocuments={filter.matches}
          value={filter.category}
          onChange={filter.setCategory}
        />
      )}
      <SavedCopiesBanner site={site} group={group} />
    </Column>
  );

  const emptyState = filter.isSearching ? (
    <NoMatches query={filter.searchText} />
  ) : (
    <EmptyCategory
      category={filter.category}
      isManager={site.settings !== null}
    >
      {site.settings && (
        <Button
          size="medium"
          label={t('documents.manager.title')}
          onPress={() =>
            navigation.navigate('DocumentManager', {
              siteId: site.id,
              category: filter.category,
            })
          }
        />
      )}
    </EmptyCategory>
  );

  return (
    <ItemList
      items={filter.visibleDocuments}
      keyExtractor={document => document.id}
      renderRow={document => (
        <Item
          document={document}
          isNew={!isVersionOpened(document.versionId)}
          isSaved={document.mediaId in savedFiles}
          onPress={() =>
            navigation.navigate('DocumentViewer', {
              siteId: site.id,
              documentId: document.id,
            })
          }
        />
      )}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      ListHeaderComponent={
        hasDocuments ? header : <View style={styles.emptyHeader} />
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        hasDocuments && !filter.isSearching ? (
          <SavedCopiesSettings siteId={site.id} documents={documents} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  emptyHeader: { height: 96 },
});
