import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner, ProgressBar } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { sumFileSizes } from '../../../services/documents/documentFiles';
import { useDocumentsQuery } from '../../../services/documents/documentHooks';
import {
  categoriesByGroup,
  filterByCategory,
  type DocumentGroup,
} from '../../../services/documents/documentKinds';
import { useSiteDownload } from '../../../services/documents/useSiteDownload';
import type { Site } from '../../../services/sites/siteQueries';
import { formatFileSize, joinDetails } from '../../../utils/text';
import { formatRecentTime } from '../../../utils/time';

/** States how much of `group` opens offline, and when the server last confirmed that it is current. */
export function SavedCopiesBanner({
  site,
  group,
}: {
  site: Site;
  group: DocumentGroup;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const {
    data: documents = [],
    dataUpdatedAt,
    error,
    refetch,
  } = useDocumentsQuery(site.id);
  const download = useSiteDownload(site.id, documents);
  const time = formatRecentTime(dataUpdatedAt, site.timeZone, useNow());

  const categories = categoriesByGroup[group];
  const count = filterByCategory(documents, ...categories).length;
  const savedCount =
    count - filterByCategory(download.unsavedDocuments, ...categories).length;
  const unsavedBytes = sumFileSizes(download.unsavedDocuments);
  const status =
    savedCount === count
      ? t('documents.saved.all', { count })
      : t('documents.saved.some', { savedCount, count });

  if (!isOnline || error) {
    return (
      <Banner
        tone="info"
        icon={CloudOff}
        message={t(
          isOnline ? 'documents.saved.checkFailed' : 'documents.saved.offline',
          { status, time },
        )}
      />
    );
  }
  if (savedCount === count) {
    return (
      <Banner
        tone="success"
        icon={CircleCheck}
        message={status}
        action={{
          label: t('documents.saved.checkedAt', { time }),
          onPress: refetch,
        }}
      />
    );
  }
  if (!download.isSynced) {
    return (
      <Banner
        tone="info"
        icon={CloudDownload}
        message={joinDetails(
          status,
          t('documents.saved.remaining', {
            size: formatFileSize(unsavedBytes),
          }),
        )}
        action={{
          label: t('documents.saved.saveAll'),
          onPress: () => download.setIsSynced(true),
        }}
      />
    );
  }
  if (download.hasEnded) {
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('documents.saved.failed', { status })}
        action={{ label: t('common.tryAgain'), onPress: download.retry }}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon={CloudDownload}
      message={joinDetails(t('documents.saved.saving'), status)}
      action={{
        label: t('documents.saved.stop'),
        onPress: () => download.setIsSynced(false),
      }}
    >
      <ProgressBar
        fraction={1 - unsavedBytes / sumFileSizes(documents)}
        accessibilityLabel={t('documents.saved.saving')}
        trackColor="surface"
      />
    </Banner>
  );
}
