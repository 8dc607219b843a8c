import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardList } from '../../components';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import type { InductionPagesQuery } from '../../services/reports/reportHooks';
import type { Site } from '../../services/sites/siteQueries';
import { spacing } from '../../themes';
import { FailedReportsBanner } from './FailedReportsBanner';
import { InductionRow } from './InductionRow';

interface InductionListProps {
  site: Site;
  items: Schemas['InductionListItem'][];
  query: InductionPagesQuery;
}

export function InductionList({ site, items, query }: InductionListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const failedCount = query.data?.pages[0]?.failedReportCount ?? 0;

  const header = (
    <View style={styles.header}>
      <FailedReportsBanner
        siteId={site.id}
        count={failedCount}
        message={t('reports.list.failedBanner', { count: failedCount })}
      />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        size="medium"
        label={t('reports.list.showOlder')}
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </View>
  );
  return (
    <CardList
      items={items}
      keyExtractor={item => item.id}
      renderRow={item => <InductionRow site={site} item={item} now={now} />}
      keyboardDismissMode="on-drag"
      onRefresh={query.refetch}
      onEndReachedThreshold={1}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()
      }
      ListHeaderComponent={failedCount > 0 ? header : null}
      ListFooterComponent={query.hasNextPage ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
