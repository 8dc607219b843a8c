import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { useSitesQuery } from '../../services/sites/siteHooks';

export function ReportAddressSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const managedSites = useSitesQuery().data?.filter(
    site => site.settings && site.status === 'active',
  );
  if (!managedSites?.length) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('settings.sections.reports')} />
      <ListCard>
        {managedSites.map(({ id, name, settings }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} shape="square" />}
            title={name}
            subtitle={settings?.reportEmail ?? undefined}
            badge={
              !settings?.reportEmail && (
                <Badge
                  tone="warning"
                  label={t('settings.reportAddressMissing')}
                />
              )
            }
            onPress={() => navigation.navigate('ReportAddress', { siteId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
