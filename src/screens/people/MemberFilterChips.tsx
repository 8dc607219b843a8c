import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components';
import {
  memberFilters,
  type MemberFilter,
} from '../../services/people/memberFilters';
import type { Member } from '../../services/people/peopleQueries';
import { spacing } from '../../themes';
import { joinDetails } from '../../utils/text';

interface MemberFilterChipsProps {
  groups: Record<MemberFilter, Member[]>;
  value: MemberFilter;
  onChange(filter: MemberFilter): void;
}

/** One chip for each filter that selects somebody. */
export function MemberFilterChips({
  groups,
  value,
  onChange,
}: MemberFilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {memberFilters
        .filter(filter => groups[filter].length > 0)
        .map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={joinDetails(
              t(`people.filters.${filter}`),
              String(groups[filter].length),
            )}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
