import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useViewedDocument } from '../../services/viewer/useViewedDocument';
import { ColorSchemeContext } from '../../themes';
import { QueryContent } from '../common/QueryContent';
import { withSite, type SiteScreenProps } from '../common/withSite';
import { LoadingPreview } from './status/LoadingPreview';
import { VersionViewer } from './VersionViewer';
import { ViewerContext } from './ViewerContext';

const SiteDocumentViewer = withSite(DocumentViewer);

/** Dark in both themes, so that the edges of a white sheet stand out. */
export function DocumentViewerScreen(props: ScreenProps<'DocumentViewer'>) {
  return (
    <ColorSchemeContext value="dark">
      <SiteDocumentViewer {...props} />
    </ColorSchemeContext>
  );
}

function DocumentViewer({
  site,
  route,
  navigation,
}: SiteScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const { viewed, query } = useViewedDocument(route.params);
  const [reloadCount, setReloadCount] = useState(0);

  if (!viewed) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryContent<unknown>
          query={query}
          errorTitle={t('viewer.loadFailed')}
          timeZone={site.timeZone}
          skeleton={<LoadingPreview thumbnailMediaId={null} />}
        >
          {() => (
            <EmptyState
              icon={FileX}
              tone="neutral"
              title={t('viewer.removed.title')}
              message={t('viewer.removed.message')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <ViewerContext
      value={{
        ...viewed,
        site,
        openVersion: version =>
          navigation.setParams({ versionId: version.versionId }),
        openDocument: ({ id }) =>
          navigation.replaceParams({ siteId: site.id, documentId: id }),
        reloadVersion: () => setReloadCount(reloadCount + 1),
      }}
    >
      <VersionViewer key={`${viewed.version.versionId}/${reloadCount}`} />
    </ViewerContext>
  );
}
