import Building from 'lucide-react-native/icons/building';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Banner,
  Chip,
  Column,
  LinkButton,
  OptionSheet,
  Row,
  SearchField,
  Typography,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { BoardFilter } from '../../../services/register/boardFilter';
import type { BoardSummary } from '../../../services/register/boardSummary';
import { spacing } from '../../../themes';
import { FilterChip } from '../FilterChip';

interface BoardToolbarProps {
  summary: BoardSummary;
  matchCount: number;
  isSmsAvailable: boolean;
  filter: BoardFilter;
  onChange(changes: Partial<BoardFilter>): void;
}

export function BoardToolbar({
  summary,
  matchCount,
  isSmsAvailable,
  filter,
  onChange,
}: BoardToolbarProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const companySheet = useDisclosure();
  const { headcount, overdueCount, companies } = summary;
  const overdueChip = (
    <Chip
      role="checkbox"
      label={t('register.board.overdue')}
      isSelected={filter.isOverdueOnly}
      trailing={
        overdueCount > 0 && (
          <Badge tone="warning" label={String(overdueCount)} />
        )
      }
      onPress={() => onChange({ isOverdueOnly: !filter.isOverdueOnly })}
    />
  );
  const matchCountText = (
    <Typography variant="secondary" color="textSecondary">
      {matchCount === headcount
        ? t('register.personCount', { count: headcount })
        : t('register.board.matchCount', { matchCount, headcount })}
    </Typography>
  );
  return (
    <Column
      gap={isCompact || filter.company ? 'sm' : undefined}
      style={(isCompact || filter.company !== null) && styles.spaced}
    >
      {!isSmsAvailable && (
        <Column style={styles.spaced}>
          <Banner
            tone="neutral"
            icon={MessageSquareOff}
            message={t('register.reminder.unavailable')}
          />
        </Column>
      )}
      <Row gap="sm">
        <Column fills>
          <SearchField
            label={t('register.board.search')}
            value={filter.search}
            onChangeText={search => onChange({ search })}
          />
        </Column>
        {!isCompact && overdueChip}
      </Row>
      <Row justify="space-between" gap="sm" wraps>
        {isCompact ? overdueChip : matchCountText}
        {filter.company ? (
          <FilterChip
            label={filter.company}
            onRemove={() => onChange({ company: null })}
          />
        ) : (
          <LinkButton
            icon={Building}
            label={t('register.companyCount', { count: companies.length })}
            onPress={companySheet.open}
          />
        )}
      </Row>
      <OptionSheet
        isOpen={companySheet.isOpen}
        onClose={companySheet.close}
        title={t('register.board.byCompany')}
        options={companies.map(({ company, headcount: count }) => ({
          value: company,
          label: company,
          description: t('register.personCount', { count }),
        }))}
        selectedValue={filter.company}
        onSelect={company => onChange({ company })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.sm },
});
