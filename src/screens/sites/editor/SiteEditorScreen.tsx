import { useTranslation } from 'react-i18next';
import { ListCard, ScreenHeader } from '../../../components';
import { useDeleteSite } from '../../../services/sites/siteMutations';
import { QrCard } from '../code/QrCard';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../../common/withManagedSite';
import { ArchiveSiteRow } from './ArchiveSiteRow';
import { DeleteSiteRow } from './DeleteSiteRow';
import { EditConflictSheet } from './EditConflictSheet';
import { SiteFields } from './SiteFields';
import { SiteFormScreen } from './SiteFormScreen';
import { useSiteEditorForm } from './useSiteEditorForm';

export const SiteEditorScreen = withManagedSite(SiteEditor);

function SiteEditor({ site }: ManagedSiteScreenProps<'SiteEditor'>) {
  const { t } = useTranslation();
  const { formProps, conflictProps } = useSiteEditorForm(
    site,
    t('sites.editor.saved'),
  );
  const deleteSite = useDeleteSite();
  return (
    <SiteFormScreen
      {...formProps}
      isSaved={formProps.isSaved || deleteSite.isSuccess}
      header={
        <ScreenHeader title={t('sites.editor.title')} subtitle={site.name} />
      }
      submitLabel={t('common.save')}
    >
      <SiteFields form={formProps.form} />
      {site.status === 'active' && <QrCard site={site} />}
      <ListCard>
        <ArchiveSiteRow site={site} />
        <DeleteSiteRow site={site} mutation={deleteSite} />
      </ListCard>
      <EditConflictSheet {...conflictProps} />
    </SiteFormScreen>
  );
}
