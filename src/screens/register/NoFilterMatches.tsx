import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';

export function NoFilterMatches({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('register.noMatches.title')}
      message={t('register.noMatches.message')}
    >
      <Button
        variant="secondary"
        size="medium"
        label={t('register.noMatches.action')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
