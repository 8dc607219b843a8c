import { useTranslation } from 'react-i18next';
import { SkeletonBlock, SkeletonList } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useDisclosure } from '../../../hooks/useDisclosure';
import {
  useHistoryPagesQuery,
  useHistorySummaryQuery,
  type HistoryFilterState,
} from '../../../services/register/historyHooks';
import { useSite } from '../../../services/sites/siteHooks';
import { QueryContent } from '../../common/QueryContent';
import { DateRangeSheet } from '../calendar/DateRangeSheet';
import { HistoryList } from './HistoryList';
import { HistoryToolbar } from './HistoryToolbar';
import { TotalsSheet } from './TotalsSheet';

const SUMMARY_SKELETON_HEIGHT = 196;

const skeleton = (
  <>
    <SkeletonBlock height={SUMMARY_SKELETON_HEIGHT} />
    <SkeletonList />
  </>
);

export function HistoryView(filterState: HistoryFilterState) {
  const { t } = useTranslation();
  const { today, filter, changeFilter } = filterState;
  const dateSheet = useDisclosure();
  const totalsSheet = useDisclosure();
  const timeZone = useSite(filter.siteId ?? undefined)?.timeZone;
  const appliedFilter = { ...filter, search: useDebouncedValue(filter.search) };
  const pagesQuery = useHistoryPagesQuery(appliedFilter);
  const summaryQuery = useHistorySummaryQuery(appliedFilter);
  const contentProps = {
    skeleton,
    errorTitle: t('register.history.loadFailed'),
  };
  return (
    <>
      <HistoryToolbar {...filterState} onChooseDates={dateSheet.open} />
      <QueryContent {...contentProps} query={summaryQuery} showsDataAge={false}>
        {summary => (
          <QueryContent
            {...contentProps}
            query={pagesQuery}
            timeZone={timeZone}
            showsDataAge={!pagesQuery.isFetchNextPageError}
          >
            {() => (
              <HistoryList
                // A new filter starts at the top of its list.
                key={JSON.stringify(appliedFilter)}
                {...filterState}
                filter={appliedFilter}
                summary={summary}
                pagesQuery={pagesQuery}
                onRefresh={() =>
                  Promise.all([summaryQuery.refetch(), pagesQuery.refetch()])
                }
                onChooseDates={dateSheet.open}
                onOpenTotals={totalsSheet.open}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
      <TotalsSheet
        {...filterState}
        isOpen={totalsSheet.isOpen}
        onClose={totalsSheet.close}
        summary={summaryQuery.data}
      />
      <DateRangeSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        today={today}
        range={filter.range}
        onSelect={range => changeFilter({ range })}
      />
    </>
  );
}
