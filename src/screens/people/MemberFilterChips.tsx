import { useTranslation } from 'react-i18next';
import { Chip, ChipScrollView } from '../../components';
import {
  memberFilters,
  type MemberFilter,
} from '../../services/people/memberFilters';
import type { Member } from '../../services/people/peopleQueries';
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
    <ChipScrollView role="radiogroup">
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
    </ChipScrollView>
  );
}
