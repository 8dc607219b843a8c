import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { ManagedSite } from '../../../services/sites/siteGroups';

export function MissingReportAddressBanner({ site }: { site: ManagedSite }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (site.settings.reportEmail !== null) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={MailWarning}
      message={t('sites.detail.missingReportAddress')}
      action={{
        label: t('sites.detail.addReportAddress'),
        onPress: () =>
          navigation.navigate('ReportAddress', { siteId: site.id }),
      }}
    />
  );
}
