import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  InlineError,
  ListCardCell,
  Row,
  Typography,
  VirtualList,
} from '../../../components';
import { describeError } from '../../../services/api/describeError';
import type { Schemas } from '../../../services/api/types';
import {
  emptyCriteria,
  hasCriteria,
} from '../../../services/register/historyFilter';
import type {
  HistoryFilterState,
  HistorySummary,
  useHistoryPagesQuery,
} from '../../../services/register/historyHooks';
import { buildHistoryList } from '../../../services/register/historyList';
import { spacing, useColors } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { formatCompactDuration } from '../../../utils/time';
import { NoFilterMatches } from '../NoFilterMatches';
import { formatDayTitle } from './formatDayTitle';
import { HistoryRow } from './HistoryRow';
import { SummaryCard } from './SummaryCard';

type PagesQuery = ReturnType<typeof useHistoryPagesQuery>;

interface HistoryListProps extends HistoryFilterState {
  summary: HistorySummary;
  pagesQuery: PagesQuery;
  onRefresh(): Promise<unknown>;
  onChooseDates(): void;
  onOpenTotals(): void;
}

export function HistoryList({
  today,
  filter,
  changeFilter,
  summary,
  pagesQuery,
  onRefresh,
  onChooseDates,
  onOpenTotals,
}: HistoryListProps) {
  const pages = pagesQuery.data?.pages;
  const entries = useMemo(
    () =>
      buildHistoryList(pages?.flatMap(page => page.items) ?? [], summary.days),
    [pages, summary.days],
  );
  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      keyboardDismissMode="on-drag"
      onRefresh={onRefresh}
      onEndReachedThreshold={2}
      onEndReached={() =>
        pagesQuery.hasNextPage &&
        !pagesQuery.isFetchingNextPage &&
        pagesQuery.fetchNextPage()
      }
      ListHeaderComponent={
        summary.totals.attendanceCount > 0 ? (
          <SummaryCard
            summary={summary}
            range={filter.range}
            onOpenTotals={onOpenTotals}
          />
        ) : null
      }
      ListEmptyComponent={
        hasCriteria(filter) ? (
          <NoFilterMatches onClear={() => changeFilter(emptyCriteria)} />
        ) : (
          <EmptyRange onChooseDates={onChooseDates} />
        )
      }
      ListFooterComponent={
        pagesQuery.hasNextPage ? <NextPageStatus query={pagesQuery} /> : null
      }
      renderItem={({ item: entry }) =>
        entry.kind === 'day' ? (
          <DayHeading
            title={formatDayTitle(entry.date, today)}
            totals={entry.totals}
          />
        ) : (
          <ListCardCell isFirst={entry.isFirst} isLast={entry.isLast}>
            <HistoryRow item={entry.item} showsSite={filter.siteId === null} />
          </ListCardCell>
        )
      }
    />
  );
}

function DayHeading({
  title,
  totals,
}: {
  title: string;
  totals: Schemas['AttendanceTotals'] | undefined;
}) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" wraps style={styles.dayHeading}>
      <Typography role="heading" variant="bodyStrong">
        {title}
      </Typography>
      {totals && (
        <Typography variant="secondary" color="textSecondary">
          {joinDetails(
            t('register.visitCount', { count: totals.attendanceCount }),
            totals.durationMs > 0 && formatCompactDuration(totals.durationMs),
          )}
        </Typography>
      )}
    </Row>
  );
}

function EmptyRange({ onChooseDates }: { onChooseDates(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t('register.history.empty.title')}
      message={t('register.history.empty.message')}
    >
      <Button
        variant="secondary"
        size="medium"
        label={t('register.history.empty.action')}
        onPress={onChooseDates}
      />
    </EmptyState>
  );
}

function NextPageStatus({ query }: { query: PagesQuery }) {
  const { t } = useTranslation();
  const colors = useColors();
  const error = query.isPaused ? query.failureReason : query.error;
  return (
    <Column gap="md" align="center" style={styles.nextPageStatus}>
      {error && !query.isFetching ? (
        <>
          <InlineError message={describeError(error)} />
          <Button
            variant="secondary"
            size="medium"
            label={t('register.history.loadMore')}
            onPress={query.fetchNextPage}
          />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dayHeading: {
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  nextPageStatus: { paddingVertical: spacing.lg },
});
