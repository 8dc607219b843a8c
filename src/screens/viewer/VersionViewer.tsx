import { useState } from 'react';
import { Screen } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useViewerFiles } from '../../services/viewer/useViewerFiles';
import { DocumentView } from './DocumentView';
import { OutdatedVersionBanner } from './OutdatedVersionBanner';
import {
  ComparisonDownloadStatus,
  VersionDownloadStatus,
} from './status/DownloadStatus';
import { VersionsSheet } from './versions/VersionsSheet';
import { useViewer, type ActiveTool } from './ViewerContext';
import { ViewerHeader } from './ViewerHeader';

/** One version of a document, from its download to its display. */
export function VersionViewer() {
  const { document, version } = useViewer();
  const versionsSheet = useDisclosure();
  const [activeTool, setActiveTool] = useState<ActiveTool | null>(null);
  const counterpart =
    activeTool?.name === 'compare' ? activeTool.counterpart : undefined;
  const { files, download, counterpartDownload } = useViewerFiles(
    document,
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
      <OutdatedVersionBanner />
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
