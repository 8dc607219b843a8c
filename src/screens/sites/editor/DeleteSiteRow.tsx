import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import type { useDeleteSite } from '../../../services/sites/siteMutations';
import { ConfirmMutationSheet } from '../../common/ConfirmMutationSheet';
import { useLeaveRemovedSite } from '../useLeaveRemovedSite';

interface DeleteSiteRowProps {
  site: ManagedSite;
  mutation: ReturnType<typeof useDeleteSite>;
}

export function DeleteSiteRow({ site, mutation }: DeleteSiteRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const leaveSite = useLeaveRemovedSite(site.id, t('sites.delete.done'));
  if (site.settings.hasRecords && !sheet.isOpen) {
    return (
      <ListRow
        title={t('sites.delete.unavailable')}
        titleColor="textSecondary"
        subtitle={t('sites.delete.unavailableHint')}
        leading={<IconTile icon={Trash} />}
      />
    );
  }
  return (
    <>
      <ListRow
        title={t('sites.delete.action')}
        titleColor="danger"
        subtitle={t('sites.delete.hint')}
        leading={<IconTile icon={Trash} tone="danger" />}
        onPress={sheet.open}
      />
      <ConfirmMutationSheet
        isDestructive
        disclosure={sheet}
        title={t('sites.delete.title')}
        message={t('sites.delete.message')}
        confirmLabel={t('sites.delete.action')}
        mutation={mutation}
        variables={site.id}
        onDone={leaveSite}
      />
    </>
  );
}
