import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';
import { Banner, PageTitle, ScreenHeader } from '../../../components';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { EditConflictSheet } from './EditConflictSheet';
import { ReportEmailField } from './ReportEmailField';
import { SiteFormScreen } from './SiteFormScreen';
import { useSiteEditorForm } from './useSiteEditorForm';

export const ReportAddressScreen = withManagedSite(ReportAddress);

function ReportAddress({ site }: ManagedSiteScreenProps<'ReportAddress'>) {
  const { t } = useTranslation();
  const { formProps, conflictProps } = useSiteEditorForm(
    site,
    t('sites.reportAddress.saved'),
  );
  return (
    <SiteFormScreen
      {...formProps}
      header={<ScreenHeader title={site.name} />}
      submitLabel={t('common.save')}
    >
      <PageTitle
        title={t('sites.reportAddress.title')}
        description={t('sites.reportAddress.description')}
      />
      {site.settings.reportEmail === null && (
        <Banner
          tone="warning"
          icon={MailWarning}
          message={t('sites.reportAddress.missing')}
        />
      )}
      <ReportEmailField control={formProps.form.control} />
      <EditConflictSheet {...conflictProps} />
    </SiteFormScreen>
  );
}
