import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Divider,
  ListRow,
  SegmentedControl,
  Sheet,
  Typography,
  VirtualList,
} from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { createRange } from '../../../services/register/dateRanges';
import {
  getPersonKey,
  type HistoryFilter,
} from '../../../services/register/historyFilter';
import type {
  HistoryFilterState,
  HistorySummary,
} from '../../../services/register/historyHooks';
import {
  formatCompactDuration,
  formatDateRange,
  type CalendarDate,
} from '../../../utils/time';
import { formatDayTitle } from './formatDayTitle';

const groupings = ['day', 'person', 'company'] as const;

type Grouping = (typeof groupings)[number];

interface Group {
  key: string;
  title: string;
  subtitle?: string;
  totals: Schemas['AttendanceTotals'];
  /** Narrows History to this group. */
  filterChanges: Partial<HistoryFilter>;
}

interface TotalsSheetProps extends HistoryFilterState {
  isOpen: boolean;
  onClose(): void;
  summary: HistorySummary | undefined;
}

export function TotalsSheet({
  isOpen,
  onClose,
  summary,
  today,
  filter,
  changeFilter,
}: TotalsSheetProps) {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<Grouping>('person');

  function selectGroup({ filterChanges }: Group) {
    changeFilter(filterChanges);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isScrollable={false}
      title={t('register.totals.title')}
      subtitle={formatDateRange(filter.range.startDate, filter.range.endDate)}
    >
      <SegmentedControl
        options={groupings.map(value => ({
          value,
          label: t(`register.totals.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      {summary && (
        <GroupList
          key={grouping}
          summary={summary}
          grouping={grouping}
          today={today}
          onSelect={selectGroup}
        />
      )}
    </Sheet>
  );
}

interface GroupListProps {
  summary: HistorySummary;
  grouping: Grouping;
  today: CalendarDate;
  onSelect(group: Group): void;
}

function GroupList({ summary, grouping, today, onSelect }: GroupListProps) {
  return (
    <VirtualList
      data={listGroups(summary, grouping, today)}
      keyExtractor={group => group.key}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: group }) => (
        <GroupRow group={group} onPress={() => onSelect(group)} />
      )}
    />
  );
}

function GroupRow({
  group: { title, subtitle, totals },
  onPress,
}: {
  group: Group;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const { attendanceCount, durationMs, autoClosedCount } = totals;
  const figures = (
    <Column align="flex-end">
      <Typography variant="bodyStrong">
        {formatCompactDuration(durationMs)}
      </Typography>
      <Typography variant="secondary" color="textSecondary">
        {t('register.visitCount', { count: attendanceCount })}
      </Typography>
    </Column>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={figures}
      onPress={onPress}
    >
      {autoClosedCount > 0 && (
        <Typography variant="captionStrong" color="warning">
          {t('register.totals.autoClosed', { autoClosedCount })}
        </Typography>
      )}
    </ListRow>
  );
}

function listGroups(
  summary: HistorySummary,
  grouping: Grouping,
  today: CalendarDate,
): Group[] {
  switch (grouping) {
    case 'day':
      return summary.days.map(({ date, totals }) => ({
        key: date,
        title: formatDayTitle(date, today),
        totals,
        filterChanges: { range: createRange(date) },
      }));
    case 'person':
      return summary.people.map(({ totals, ...person }) => ({
        key: getPersonKey(person),
        title: person.fullName,
        subtitle: person.company,
        totals,
        filterChanges: { person },
      }));
    case 'company':
      return summary.companies.map(({ company, totals }) => ({
        key: company,
        title: company,
        totals,
        filterChanges: { company },
      }));
  }
}
