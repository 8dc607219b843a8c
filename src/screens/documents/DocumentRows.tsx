import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Badge, IconTile, ListRow } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import { savedFilesKey } from '../../services/documents/documentFiles';
import { useDocumentsQuery } from '../../services/documents/documentHooks';
import {
  canReadPlans,
  categoriesByGroup,
  filterByCategory,
  type DocumentGroup,
} from '../../services/documents/documentKinds';
import { useIsVersionOpened } from '../../services/documents/documentViews';
import { useSiteUploads } from '../../services/documents/uploads/uploadHooks';
import { useGetInductionStatus } from '../../services/induction/inductionStatus';
import { useSession } from '../../services/session/SessionContext';
import type { Site } from '../../services/sites/siteQueries';
import { useStoredValue } from '../../services/storage/useStoredValue';

const rowsByGroup = {
  plans: { icon: DraftingCompass, tone: 'info', routeName: 'Plans' },
  safety: { icon: ShieldCheck, tone: 'success', routeName: 'SafetyDocuments' },
} as const;

export function PlansRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const getInductionStatus = useGetInductionStatus();
  return canReadPlans(site) ? (
    <DocumentGroupRow siteId={site.id} group="plans" />
  ) : (
    <ListRow
      leading={<IconTile icon={Lock} />}
      title={t('documents.groups.plans.title')}
      subtitle={t(
        getInductionStatus(site) === 'pending_upload'
          ? 'documents.rows.lockedUntilUploaded'
          : 'documents.rows.lockedUntilInducted',
      )}
    />
  );
}

export function SafetyDocumentsRow({ site }: { site: Site }) {
  return <DocumentGroupRow siteId={site.id} group="safety" />;
}

function DocumentGroupRow({
  siteId,
  group,
}: {
  siteId: string;
  group: DocumentGroup;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data } = useDocumentsQuery(siteId);
  const isVersionOpened = useIsVersionOpened(siteId);
  const savedFiles = useStoredValue(useSession().cacheStore, savedFilesKey);
  const { icon, tone, routeName } = rowsByGroup[group];

  const documents = filterByCategory(data ?? [], ...categoriesByGroup[group]);
  const newCount = documents.filter(
    ({ versionId }) => !isVersionOpened(versionId),
  ).length;
  const isSaved = documents.every(({ mediaId }) => savedFiles[mediaId]);
  const count = documents.length;
  const summary =
    count === 0
      ? t('documents.rows.none')
      : t(isSaved ? 'documents.rows.saved' : 'documents.documentCount', {
          count,
        });

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`documents.groups.${group}.title`)}
      subtitle={data && summary}
      badge={
        newCount > 0 && (
          <Badge
            tone="info"
            label={t('documents.rows.newCount', { count: newCount })}
          />
        )
      }
      onPress={() => navigation.navigate(routeName, { siteId })}
    />
  );
}

export function DocumentManagerRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const uploads = useSiteUploads(site.id);
  const count = useDocumentsQuery(site.id).data?.length;
  const summary = count
    ? t('documents.fileCount', { count })
    : t('documents.rows.manage');
  const failedCount = uploads.filter(upload => upload.failure).length;
  const activeCount = uploads.length - failedCount;
  return (
    <ListRow
      leading={<IconTile icon={FolderUp} tone="info" />}
      title={t('documents.manager.title')}
      subtitle={
        activeCount > 0
          ? t('documents.rows.uploading', { count: activeCount })
          : summary
      }
      badge={
        failedCount > 0 && (
          <Badge
            tone="danger"
            label={t('documents.rows.failedCount', { count: failedCount })}
          />
        )
      }
      onPress={() =>
        navigation.navigate('DocumentManager', { siteId: site.id })
      }
    />
  );
}
