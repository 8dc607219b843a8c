import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components';
import { useDevice } from '../../device';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useViewerPage,
  type ViewerFiles,
} from '../../services/viewer/useViewerPage';
import {
  findDefaultCounterpart,
  type ToolName,
} from '../../services/viewer/versions';
import { spacing } from '../../themes';
import { FloatingControls } from './controls/FloatingControls';
import { Toolbar } from './controls/Toolbar';
import { FindBar } from './controls/FindBar';
import { PagesSheet } from './pages/PagesSheet';
import { DamagedFile } from './status/DamagedFile';
import { LoadingPreview } from './status/LoadingPreview';
import { useRecordOpened } from './useRecordOpened';
import { useViewer, type ActiveTool } from './ViewerContext';

interface DocumentViewProps {
  files: ViewerFiles;
  activeTool: ActiveTool | null;
  onChangeTool(tool: ActiveTool | null): void;
}

/** The viewer page and its controls. The page opens `files` once, so other files need a new `key`. */
export function DocumentView({
  files,
  activeTool,
  onChangeTool,
}: DocumentViewProps) {
  const { ViewerWebView } = useDevice().components;
  const { document, version, versions } = useViewer();
  const { width, height } = useWindowDimensions();
  const page = useViewerPage(document.id, files);
  const pagesSheet = useDisclosure();
  const isLandscape = width > height;
  const isUnsupported = page.status === 'unsupported';
  const isFinding = activeTool?.name === 'find';
  useRecordOpened(page.status === 'rendered' || isUnsupported);

  function selectTool(name: ToolName) {
    const counterpart = findDefaultCounterpart(version, versions);
    if (name === activeTool?.name) {
      onChangeTool(null);
    } else if (name === 'pages') {
      pagesSheet.open();
    } else if (name === 'rotate') {
      page.sendCommand({ type: 'rotate' });
    } else if (name !== 'compare') {
      onChangeTool({ name });
    } else if (counterpart) {
      onChangeTool({ name, counterpart });
    }
  }

  if (page.status === 'failed') {
    return <DamagedFile activeTool={activeTool} />;
  }
  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <Column fills>
        {isFinding && (
          <FindBar page={page} onClose={() => onChangeTool(null)} />
        )}
        <Column fills>
          <ViewerWebView
            ref={page.webViewRef}
            onMessage={page.handleMessage}
            directFileUri={isUnsupported ? files.viewedUri : undefined}
          />
          {page.status === 'loading' && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingPreview thumbnailMediaId={version.thumbnailMediaId} />
            </View>
          )}
          {page.status === 'rendered' && (
            <FloatingControls
              page={page}
              activeTool={activeTool}
              reachesScreenBottom={isLandscape || isFinding}
              onChangeTool={onChangeTool}
              onShowPages={pagesSheet.open}
            />
          )}
        </Column>
      </Column>
      {!isUnsupported && !isFinding && (
        <Toolbar
          activeToolName={activeTool?.name}
          isVertical={isLandscape}
          isDisabled={page.status === 'loading'}
          onSelect={selectTool}
        />
      )}
      <PagesSheet
        page={page}
        isOpen={pagesSheet.isOpen}
        onClose={pagesSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the screen's, so that the document runs from edge to edge.
  container: { flex: 1, marginHorizontal: -spacing.lg },
  landscape: { flexDirection: 'row' },
});
