import CloudOff from 'lucide-react-native/icons/cloud-off';
import DownloadIcon from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../../components';
import { i18n } from '../../../i18n';
import { describeError } from '../../../services/api/describeError';
import { NetworkError } from '../../../services/api/errors';
import { savedFilesKey } from '../../../services/documents/documentFiles';
import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { useSession } from '../../../services/session/SessionContext';
import { useStoredValue } from '../../../services/storage/useStoredValue';
import type { Download } from '../../../services/viewer/useViewerFiles';
import { formatFileSize } from '../../../utils/text';
import { useViewer } from '../ViewerContext';
import { DownloadProgress } from './DownloadProgress';
import { LoadingPreview } from './LoadingPreview';
import { StatusMessage } from './StatusMessage';

/** The download of the viewed version. If it stops, an earlier version on the phone is offered. */
export function VersionDownloadStatus({ download }: { download: Download }) {
  const { t } = useTranslation();
  const { version, versions, openVersion } = useViewer();
  const isSaved = useIsSaved();
  const savedVersion = versions.find(
    candidate => candidate.version < version.version && isSaved(candidate),
  );
  return (
    <DownloadStatus
      version={version}
      download={download}
      onCancel={download.cancel}
    >
      {savedVersion && (
        <LinkButton
          color="warning"
          label={t('viewer.download.openSavedVersion', {
            name: formatVersionName(savedVersion),
          })}
          onPress={() => openVersion(savedVersion)}
        />
      )}
    </DownloadStatus>
  );
}

interface ComparisonDownloadStatusProps {
  counterpart: DocumentVersion;
  download: Download;
  onStop(): void;
}

export function ComparisonDownloadStatus({
  counterpart,
  download,
  onStop,
}: ComparisonDownloadStatusProps) {
  const { t } = useTranslation();
  return (
    <DownloadStatus version={counterpart} download={download} onCancel={onStop}>
      <LinkButton label={t('viewer.compare.stop')} onPress={onStop} />
    </DownloadStatus>
  );
}

interface DownloadStatusProps {
  version: DocumentVersion;
  download: Download;
  onCancel(): void;
  /** Another action to offer once the download has stopped. */
  children: ReactNode;
}

function DownloadStatus({
  version,
  download,
  onCancel,
  children,
}: DownloadStatusProps) {
  const { t } = useTranslation();
  const isSaved = useIsSaved();
  if (download.isCancelled || download.error) {
    return (
      <StatusMessage {...describeStoppedDownload(version, download)}>
        <Button
          variant="secondary"
          size="medium"
          label={t(
            download.isCancelled ? 'viewer.download.start' : 'common.tryAgain',
          )}
          onPress={download.retry}
        />
        {children}
      </StatusMessage>
    );
  }
  return isSaved(version) ? (
    <LoadingPreview thumbnailMediaId={version.thumbnailMediaId} />
  ) : (
    <DownloadProgress
      version={version}
      fraction={download.progress}
      onCancel={onCancel}
    />
  );
}

function useIsSaved() {
  const savedFiles = useStoredValue(useSession().cacheStore, savedFilesKey);
  return (version: DocumentVersion) => version.mediaId in savedFiles;
}

function describeStoppedDownload(
  version: DocumentVersion,
  { isCancelled, error }: Download,
) {
  const name = formatVersionName(version);
  if (isCancelled) {
    const size = formatFileSize(version.sizeBytes);
    return {
      icon: DownloadIcon,
      tone: 'neutral',
      title: i18n.t('viewer.download.cancelledTitle'),
      message: i18n.t('viewer.download.cancelledMessage', { size }),
    } as const;
  }
  if (error instanceof NetworkError) {
    return {
      icon: CloudOff,
      tone: 'info',
      title: i18n.t('viewer.download.notSavedTitle', { name }),
      message: i18n.t('viewer.download.notSavedMessage'),
    } as const;
  }
  return {
    icon: TriangleAlert,
    tone: 'danger',
    title: i18n.t('viewer.download.failedTitle', { name }),
    message: describeError(error),
  } as const;
}
