import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipScrollView,
  IconButton,
  Row,
  SearchField,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { limits } from '../../../services/api/limits.generated';
import type { HistoryFilterState } from '../../../services/register/historyHooks';
import { formatDateRange } from '../../../utils/time';
import { FilterChip } from '../FilterChip';
import { FilterSheets } from './FilterSheets';

export function HistoryToolbar({
  onChooseDates,
  ...filterState
}: HistoryFilterState & { onChooseDates(): void }) {
  const { t } = useTranslation();
  const { filter, changeFilter } = filterState;
  const isCompact = useIsCompactLayout();
  const filterSheet = useDisclosure();
  const [isSearching, setIsSearching] = useState(filter.search !== '');

  function toggleSearch() {
    setIsSearching(!isSearching);
    changeFilter({ search: '' });
  }

  return (
    <>
      <Row gap="sm">
        <View style={styles.dates}>
          <Chip
            isSelected
            icon={CalendarDays}
            label={formatDateRange(
              filter.range.startDate,
              filter.range.endDate,
            )}
            onPress={onChooseDates}
          />
        </View>
        {isCompact ? (
          <IconButton
            icon={SlidersHorizontal}
            accessibilityLabel={t('register.filters.title')}
            onPress={filterSheet.open}
          />
        ) : (
          <Chip
            icon={SlidersHorizontal}
            label={t('register.filters.title')}
            onPress={filterSheet.open}
          />
        )}
        <View style={styles.searchButton}>
          <IconButton
            icon={isSearching ? X : Search}
            accessibilityLabel={t(
              isSearching
                ? 'register.history.closeSearch'
                : 'register.history.openSearch',
            )}
            onPress={toggleSearch}
          />
        </View>
      </Row>
      {isSearching && (
        <SearchField
          autoFocus={filter.search === ''}
          maxLength={limits.reasonLength}
          label={t('register.history.search')}
          value={filter.search}
          onChangeText={search => changeFilter({ search })}
        />
      )}
      <AppliedFilters {...filterState} />
      <FilterSheets
        {...filterState}
        isOpen={filterSheet.isOpen}
        onClose={filterSheet.close}
      />
    </>
  );
}

function AppliedFilters({
  filter: { person, company, status },
  changeFilter,
}: HistoryFilterState) {
  const { t } = useTranslation();
  if (!person && !company && !status) {
    return null;
  }
  return (
    <ChipScrollView>
      {person && (
        <FilterChip
          label={person.fullName}
          onRemove={() => changeFilter({ person: null })}
        />
      )}
      {company !== null && (
        <FilterChip
          label={company}
          onRemove={() => changeFilter({ company: null })}
        />
      )}
      {status && (
        <FilterChip
          label={t(`register.statuses.${status}`)}
          onRemove={() => changeFilter({ status: null })}
        />
      )}
    </ChipScrollView>
  );
}

const styles = StyleSheet.create({
  dates: { flexShrink: 1 },
  searchButton: { marginLeft: 'auto' },
});
