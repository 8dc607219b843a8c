import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';

export function BlockedState() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={Ban}
      tone="danger"
      title={t('sites.access.blocked.label')}
      message={t('sites.access.blocked.message')}
    >
      <Button
        variant="secondary"
        size="medium"
        label={t('sites.detail.openMyDays')}
        onPress={() => navigation.popTo('Tabs', { screen: 'MyDays' })}
      />
    </EmptyState>
  );
}
