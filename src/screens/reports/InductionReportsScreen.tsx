import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useInductionPagesQuery } from '../../services/reports/reportHooks';
import {
  reportStatusFilters,
  type InductionFilter,
} from '../../services/reports/reportQueries';
import { QueryContent } from '../common/QueryContent';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { InductionList } from './InductionList';
import { NoInductions } from './NoInductions';

export const InductionReportsScreen = withManagedSite(InductionReports);

function InductionReports({
  site,
}: ManagedSiteScreenProps<'InductionReports'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<InductionFilter['status']>('all');
  const filter = { search: useDebouncedValue(searchText.trim()), status };
  const query = useInductionPagesQuery(site.id, filter);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const showsFilters =
    query.isLoading ||
    items.length > 0 ||
    filter.search !== '' ||
    status !== 'all';

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('reports.title')} subtitle={site.name} />}
    >
      {showsFilters && (
        <>
          <SearchField
            label={t('reports.list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            options={reportStatusFilters.map(value => ({
              value,
              label: t(`reports.status.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      )}
      <QueryContent
        query={query}
        errorTitle={t('reports.list.loadFailed')}
        timeZone={site.timeZone}
      >
        {() =>
          items.length > 0 ? (
            <InductionList site={site} items={items} query={query} />
          ) : (
            <NoInductions
              site={site}
              filter={filter}
              onClearStatus={() => setStatus('all')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
