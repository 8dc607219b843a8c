import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatVersionName } from '../../services/documents/documentTitles';
import { useViewerFiles } from '../../services/viewer/useViewerFiles';
import { DocumentView } from './DocumentView';
import {
  ComparisonDownloadStatus,
  VersionDownloadStatus,
} from './status/DownloadStatus';
import { VersionsSheet } from './versions/VersionsSheet';
import { useViewer, type ActiveTool } from './ViewerContext';
import { ViewerHeader } from './ViewerHeader';

/** One version of a document, from its download to its display. */
export function VersionViewer() {
  const { t } = useTranslation();
  const { site, version, currentVersion, openVersion } = useViewer();
  const versionsSheet = useDisclosure();
  const [activeTool, setActiveTool] = useState<ActiveTool | null>(null);
  const counterpart =
    activeTool?.name === 'compare' ? activeTool.counterpart : undefined;
  const { files, download, counterpartDownload } = useViewerFiles(
    site.id,
    version,
    counterpart,
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ViewerHeader
          filePath={download.path}
          onShowVersions={versionsSheet.open}
        />
      }
    >
      {version.versionId !== currentVersion.versionId && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('viewer.superseded')}
          action={{
            label: t('viewer.openVersion', {
              name: formatVersionName(currentVersion),
            }),
            onPress: () => openVersion(currentVersion),
          }}
        />
      )}
      {!download.uri && <VersionDownloadStatus download={download} />}
      {download.uri && counterpart && !files ? (
        <ComparisonDownloadStatus
          counterpart={counterpart}
          download={counterpartDownload}
          onStop={() => setActiveTool(null)}
        />
      ) : null}
      {files && (
        <DocumentView
          key={counterpart?.versionId}
          files={files}
          activeTool={activeTool}
          onChangeTool={setActiveTool}
        />
      )}
      <VersionsSheet
        isOpen={versionsSheet.isOpen}
        onClose={versionsSheet.close}
        onCompare={otherVersion =>
          setActiveTool({ name: 'compare', counterpart: otherVersion })
        }
      />
    </Screen>
  );
}
