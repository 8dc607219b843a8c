import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CardList,
  Column,
  EmptyState,
  NoMatches,
  SearchField,
  SegmentedControl,
} from '../../components';
import {
  groupByResult,
  type DraftPerson,
} from '../../services/rollCalls/rollCallDraft';
import { spacing } from '../../themes';
import { matchesSearch } from '../../utils/text';
import { DraftPersonRow } from './DraftPersonRow';

const MIN_PEOPLE_FOR_SEARCH = 15;

type Tab = 'notSeen' | 'safe';

interface DraftPeopleListProps {
  people: DraftPerson[];
  header: ReactElement;
  footer: ReactElement;
  onToggleSafe(person: DraftPerson): void;
}

export function DraftPeopleList({
  people,
  header,
  footer,
  onToggleSafe,
}: DraftPeopleListProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('notSeen');
  const [query, setQuery] = useState('');
  const peopleByTab = groupByResult(people);
  const tabOptions = (['notSeen', 'safe'] as const).map(value => ({
    value,
    label: t(`rollCalls.active.${value}Tab`, {
      count: peopleByTab[value].length,
    }),
  }));
  // A search covers both tabs, so that someone already marked safe is not added a second time.
  const isSearching = query.trim() !== '';
  const visiblePeople = isSearching
    ? people.filter(({ fullName, company }) =>
        matchesSearch(query, fullName, company ?? ''),
      )
    : peopleByTab[tab];

  function selectTab(newTab: Tab) {
    setTab(newTab);
    setQuery('');
  }

  function toggleSafe(person: DraftPerson) {
    onToggleSafe(person);
    // The search has found its one person, so the field is cleared for the next.
    if (visiblePeople.length === 1) {
      setQuery('');
    }
  }

  return (
    <CardList
      items={visiblePeople}
      keyExtractor={person => person.id}
      renderRow={person => (
        <DraftPersonRow
          person={person}
          onToggleSafe={() => toggleSafe(person)}
        />
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          <SegmentedControl
            options={tabOptions}
            value={tab}
            onChange={selectTab}
          />
          {people.length >= MIN_PEOPLE_FOR_SEARCH && (
            <SearchField
              label={t('rollCalls.active.search')}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        isSearching ? (
          <NoMatches query={query} />
        ) : (
          <EmptyTab tab={tab} people={people} />
        )
      }
      ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
    />
  );
}

function EmptyTab({ tab, people }: { tab: Tab; people: DraftPerson[] }) {
  const { t } = useTranslation();
  const hasListedPeople = people.some(({ kind }) => kind !== 'added');
  if (hasListedPeople && tab === 'notSeen') {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t('rollCalls.active.everyoneSeenTitle')}
        message={t('rollCalls.active.everyoneSeenMessage')}
      />
    );
  }
  const state = tab === 'safe' ? 'nobodySafe' : 'empty';
  return (
    <EmptyState
      icon={Users}
      tone="neutral"
      title={t(`rollCalls.active.${state}Title`)}
      message={t(`rollCalls.active.${state}Message`)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
