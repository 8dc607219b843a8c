import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, useShowToast } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSetSiteStatus } from '../../../services/sites/siteMutations';
import type { Site } from '../../../services/sites/siteQueries';
import { ConfirmMutationSheet } from '../../common/ConfirmMutationSheet';

/** Archives an active site, or restores an archived one. */
export function ArchiveSiteRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sheet = useDisclosure();
  const setStatus = useSetSiteStatus(site.id);
  // The submitted status keeps the sheet's words from changing while it closes.
  const targetStatus =
    setStatus.variables ?? (site.status === 'active' ? 'archived' : 'active');
  const action = targetStatus === 'archived' ? 'archive' : 'restore';
  return (
    <>
      <ListRow
        title={t(`sites.${action}.action`)}
        subtitle={t(`sites.${action}.hint`)}
        leading={
          <IconTile icon={action === 'archive' ? Archive : ArchiveRestore} />
        }
        onPress={sheet.open}
      />
      <ConfirmMutationSheet
        disclosure={sheet}
        title={t(`sites.${action}.title`)}
        message={t(`sites.${action}.message`)}
        confirmLabel={t(`sites.${action}.action`)}
        mutation={setStatus}
        variables={targetStatus}
        onDone={() => showToast(t(`sites.${action}.done`))}
      />
    </>
  );
}
