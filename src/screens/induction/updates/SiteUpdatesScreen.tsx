import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../../components';
import { withSite, type SiteScreenProps } from '../../common/withSite';
import { useSiteUpdates } from './useSiteUpdates';

/** It opens from `SiteUpdatesPrompt`, which has already loaded the updates. */
export const SiteUpdatesScreen = withSite(SiteUpdates);

function SiteUpdates({ site, navigation }: SiteScreenProps<'SiteUpdates'>) {
  const { t } = useTranslation();
  const updates = useSiteUpdates(site);
  const header = <ScreenHeader title={site.name} />;

  if (updates.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState icon={Check} title={t('induction.updates.upToDate')} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <PageTitle
        title={t('induction.updates.title')}
        description={t('induction.updates.description')}
      />
      <ListCard>
        {updates.map(({ id, icon, message, action }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} tone="info" />}
            title={message}
            onPress={action.onPress}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
