import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a search. */
export function NoMatches({ query }: { query: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches', { query: query.trim() })}
      message={t('common.noMatchesHint')}
    />
  );
}
